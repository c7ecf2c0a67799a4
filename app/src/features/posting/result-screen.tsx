import type { TaskFields } from '@volunteer/core/schemas/posting';
import { useRouter, type Href } from 'expo-router';
import { RecipientPhoneRow } from '../../components/private-rows';
import { TaskSummary } from '../../components/task-summary';
import { useI18n } from '../../i18n/use-i18n';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';

interface ResultScreenProps {
  title: string;
  message: string;
  task: TaskFields;
  doneHref: Href;
  /** Whether a published task was moved or cancelled. The recipient of a home task gets no notice. */
  affectsRecipient?: boolean;
}

export function ResultScreen({ title, message, task, doneHref, affectsRecipient }: ResultScreenProps) {
  const { t } = useI18n();
  const router = useRouter();
  const close = () => router.dismissTo(doneHref);
  return (
    <Screen title={title} onBack={close}>
      <TaskSummary task={task} />
      <Banner tone="success" message={message} />
      {affectsRecipient && task.atHome && (
        <Banner message={t('signups.phoneRecipient')}>
          <RecipientPhoneRow
            task={{ recipientPhonePrivate: task.recipientPhonePrivate ?? undefined, canManage: true }}
          />
        </Banner>
      )}
      <Button variant="filled" label={t('common.done')} onPress={close} />
    </Screen>
  );
}
