import type { Api } from '../http/api';

export function registerOutreachRoutes(_api: Api): void {}
