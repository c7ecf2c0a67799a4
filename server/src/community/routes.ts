import type { Api } from '../http/api';

export function registerCommunityRoutes(_api: Api): void {}
