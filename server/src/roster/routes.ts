import type { Api } from '../http/api';

export function registerRosterRoutes(_api: Api): void {}
