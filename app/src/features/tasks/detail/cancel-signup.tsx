import type { MyTask } from '@volunteer/core/schemas/tasks';
import { decideCancel } from '@volunteer/core/signups/attendance';
import { useState } from 'react';
import { useCancelSignup } from '../../../data/tasks';
import { useCheckInQueue } from '../../../data/use-check-in-queue';
import { useNow } from '../../../data/use-now';
import { useI18n } from '../../../i18n/use-i18n';
import { Checkbox } from '../../../ui/checkbox';
import { ConfirmButton } from '../../../ui/confirmation';

export function CancelSignup({ signup, hasPledges }: { signup: MyTask['mySignup']; hasPledges: boolean }) {
  const { t } = useI18n();
  const [keepPledges, setKeepPledges] = useState(false);
  const cancelSignup = useCancelSignup(signup.id);
  const decision = decideCancel(useCheckInQueue().applyQueue(signup), useNow());
  if (!decision.ok) return null;
  const wording = signup.status === 'pending' ? 'request' : decision.reason;

  return (
    <ConfirmButton
      danger
      variant="outline"
      label={t(`tasks.cancel.${wording}.label`)}
      question={t(`tasks.cancel.${wording}.question`)}
      message={t(`tasks.cancel.${wording}.message`)}
      confirmLabel={t(`tasks.cancel.${wording}.confirm`)}
      onConfirm={() => cancelSignup.run({ keepPledges })}
    >
      {hasPledges && (
        <Checkbox label={t('tasks.cancel.keepPledges')} value={keepPledges} onChange={setKeepPledges} />
      )}
    </ConfirmButton>
  );
}
