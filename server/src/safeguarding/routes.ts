import type { Api } from '../http/api';

export function registerSafeguardingRoutes(_api: Api): void {}
