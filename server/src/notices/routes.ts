import type { Api } from '../http/api';

export function registerNoticeRoutes(_api: Api): void {}
