import type { Api } from '../http/api';

export function registerEventRoutes(_api: Api): void {}
