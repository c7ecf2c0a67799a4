import type { Api } from '../http/api';

export function registerAuthRoutes(_api: Api): void {}
