import type { Api } from '../http/api';

export function registerMapRoutes(_api: Api): void {}
