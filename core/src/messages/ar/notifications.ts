import type * as en from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof en.notifications, 'ar'> = {};

export const notificationsErrors: Translation<typeof en.notificationsErrors, 'ar'> = {};
