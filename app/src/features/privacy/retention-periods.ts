import { CODE_LIFETIME_MINUTES } from '@volunteer/core/accounts/codes';
import { RETENTION, SESSION_LIFETIME_DAYS } from '@volunteer/core/accounts/retention';
import type { Translator } from '@volunteer/core/messages/translator';

/** The values of the placeholders in the privacy notice and on the deletion screen. */
export function formatRetentionPeriods(t: Translator) {
  return {
    codePeriod: t('common.minutes', { count: CODE_LIFETIME_MINUTES }),
    sessionPeriod: t('privacy.days', { count: SESSION_LIFETIME_DAYS }),
    noticePeriod: t('privacy.days', { count: RETENTION.noticeDays }),
    recipientPeriod: t('privacy.days', { count: RETENTION.recipientDays }),
    guestPeriod: t('privacy.days', { count: RETENTION.guestNameDays }),
    contactHashPeriod: t('privacy.days', { count: RETENTION.contactHashDays }),
    backupPeriod: t('privacy.days', { count: RETENTION.backupDays }),
    safeguardingPeriod: t('privacy.years', { count: RETENTION.safeguardingYears }),
  };
}
