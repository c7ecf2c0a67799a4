import type * as en from '../en/map';
import type { Translation } from '../translation';

export const map: Translation<typeof en.map, 'tr'> = {};
