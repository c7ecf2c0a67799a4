import type * as en from '../en/reports';
import type { Translation } from '../translation';

export const reports: Translation<typeof en.reports, 'ar'> = {};

export const reportsErrors: Translation<typeof en.reportsErrors, 'ar'> = {};
