import { announcementInputSchema } from '@volunteer/core/schemas/outreach';
import { useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { AnnouncementList } from '../../components/announcement-list';
import { TaskSummary } from '../../components/task-summary';
import { useSendAnnouncement } from '../../data/outreach';
import { useApiQuery } from '../../data/use-api-query';
import { useI18n } from '../../i18n/use-i18n';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { DiscardGuard } from '../../ui/discard-guard';
import { FactRow } from '../../ui/fact-row';
import { FormError } from '../../ui/form/form-error';
import { FormTextField } from '../../ui/form/form-fields';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Screen } from '../../ui/screen';
import { QueryView } from '../../ui/states';

export function AnnouncementScreen() {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('/api/tasks/{id}/announcements', { path: { id } });
  const sendAnnouncement = useSendAnnouncement(id);
  const form = useSchemaForm(announcementInputSchema, { text: '' });
  const { isDirty, errors } = form.formState;
  const [hasSent, setHasSent] = useState(false);

  const submitForm = form.createSubmitHandler(async (values) => {
    const result = await sendAnnouncement.run(values);
    setHasSent(result.ok);
    if (result.ok) form.reset();
    return result;
  });

  const footer = (
    <>
      <FormError control={form.control} />
      {hasSent && !isDirty && !errors.text && <Banner tone="success" message={t('outreach.announce.sent')} />}
      <Button variant="filled" label={t('common.send')} onPress={submitForm} />
    </>
  );
  return (
    <Screen title={t('outreach.announce.title')} backHref={`/organise/${id}`} footer={query.data && footer}>
      <DiscardGuard hasChanges={isDirty} />
      <QueryView query={query}>
        {({ task, recipientCount, items }) => (
          <>
            <TaskSummary task={task} />
            {task.atHome && <Banner announced={false} message={t('outreach.announce.homeHint')} />}
            <FormTextField
              multiline
              control={form.control}
              name="text"
              label={t('outreach.announce.text')}
              hint={t('outreach.announce.hint')}
            />
            <FactRow
              icon={Users}
              text={
                recipientCount > 0
                  ? t('outreach.announce.recipients', { count: recipientCount })
                  : t('outreach.announce.noRecipients')
              }
            />
            <AnnouncementList title={t('outreach.announce.history')} announcements={items} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
