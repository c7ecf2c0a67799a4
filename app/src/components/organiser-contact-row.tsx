import type { PrivateFields } from '@volunteer/core/schemas/tasks';
import { findPhoneNumber } from '@volunteer/core/text/find-phone-number';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useDevice } from '../device/use-device';
import { useI18n } from '../i18n/use-i18n';
import { FactRow } from '../ui/fact-row';

export function OrganiserContactRow({ task }: { task: PrivateFields }) {
  const { t } = useI18n();
  const { dialPhone } = useDevice();
  if (!task.organiserContactPrivate) return null;
  const phoneNumber = findPhoneNumber(task.organiserContactPrivate);
  return (
    <FactRow
      icon={MessageCircle}
      text={task.organiserContactPrivate}
      direction="ltr"
      hint={t('tasks.facts.organiserContact')}
      action={
        phoneNumber ? { label: t('common.call'), onPress: () => void dialPhone(phoneNumber) } : undefined
      }
    />
  );
}
