import type * as en from '../en/privacy';
import type { Translation } from '../translation';

export const privacy: Translation<typeof en.privacy, 'tr'> = {};
