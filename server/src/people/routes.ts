import type { Api } from '../http/api';

export function registerPeopleRoutes(_api: Api): void {}
