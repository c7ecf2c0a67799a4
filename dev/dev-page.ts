import type { Api } from '@volunteer/server/http/api';

export function registerDevPage(_api: Api): void {}
