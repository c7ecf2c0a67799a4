import type { Api } from '../http/api';

export function registerDeliveryRoutes(_api: Api): void {}
