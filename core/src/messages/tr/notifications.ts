import type * as en from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof en.notifications, 'tr'> = {};

export const notificationsErrors: Translation<typeof en.notificationsErrors, 'tr'> = {};
