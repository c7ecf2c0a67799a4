import { useState } from 'react';
import { toApiError } from '../data/api-error';
import { useApiMutation } from '../data/use-api-mutation';
import { useSession } from '../data/use-session';
import { useI18n } from '../i18n/use-i18n';
import { Banner, ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';

// The server records the check-out, and then rejects the finish because the signup is cancelled.
const EXPECTED_ERROR_CODES = ['signup_not_confirmed', 'account_suspended'];

/** Lets a volunteer who was removed or suspended during a home visit report that they have left. */
export function InterruptedVisitBanner() {
  const { t } = useI18n();
  const { user, refreshUser } = useSession();
  const [hasCheckedOut, setHasCheckedOut] = useState(false);
  const checkOut = useApiMutation(
    async (api, id: string) => {
      try {
        await api.POST('/api/signups/{id}/finish', { params: { path: { id } }, body: {} });
      } catch (error) {
        if (!EXPECTED_ERROR_CODES.includes(toApiError(error).code)) throw error;
      }
      await refreshUser();
    },
    { onSuccess: () => setHasCheckedOut(true) },
  );

  const signupId = user?.interruptedSignupId;
  if (!signupId)
    return hasCheckedOut && <Banner tone="success" message={t('myTasks.interrupted.recorded')} />;
  return (
    <>
      <Banner tone="danger" title={t('myTasks.interrupted.title')} message={t('myTasks.interrupted.message')}>
        <Button label={t('myTasks.interrupted.confirm')} onPress={() => checkOut.run(signupId)} />
      </Banner>
      <ErrorBanner error={checkOut.error} />
    </>
  );
}
