import type * as en from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof en.common, 'tr'> = {};
