import type { Api } from '../http/api';

export function registerReportRoutes(_api: Api): void {}
