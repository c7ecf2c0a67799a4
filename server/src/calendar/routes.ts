import type { Api } from '../http/api';

export function registerCalendarRoutes(_api: Api): void {}
