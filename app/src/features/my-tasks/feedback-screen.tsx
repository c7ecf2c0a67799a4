import type { Feedback } from '@volunteer/core/schemas/signups';
import type { MyTask } from '@volunteer/core/schemas/tasks';
import { isolateText } from '@volunteer/core/text/bidi';
import { useLocalSearchParams } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { DatesCard } from '../../components/dates-card';
import { useSubmitFeedback, useTask } from '../../data/tasks';
import { useI18n } from '../../i18n/use-i18n';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { EmptyState, QueryView } from '../../ui/states';
import { Text } from '../../ui/text';
import { FeedbackForm } from './feedback-form';

function FinishedTaskFeedback({ title, signup }: { title: string; signup: MyTask['mySignup'] }) {
  const { t } = useI18n();
  const submitFeedback = useSubmitFeedback(signup.id);
  const [hasRaisedConcern, setHasRaisedConcern] = useState(false);

  function handleSubmit(feedback: Feedback) {
    setHasRaisedConcern(feedback.issue === true);
    return submitFeedback.run(feedback);
  }

  if (signup.datesAwarded === null) return <FeedbackForm taskTitle={title} onSubmit={handleSubmit} />;
  return (
    <Screen title={t('myTasks.attendance.thanks')} subtitle={title} backHref="/my-tasks">
      <Banner
        tone="success"
        message={t(hasRaisedConcern ? 'myTasks.feedback.concernSent' : 'myTasks.feedback.sent')}
      />
      <DatesCard large count={signup.datesAwarded} />
      <Text color="muted">{t('dates.explanation')}</Text>
      <Button variant="filled" label={t('myTasks.feedback.seeDates')} href="/dates" dismissTo />
    </Screen>
  );
}

export function FeedbackScreen() {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTask(id);
  if (query.data?.mySignup?.status === 'finished') {
    return <FinishedTaskFeedback title={isolateText(query.data.title)} signup={query.data.mySignup} />;
  }
  return (
    <Screen title={t('myTasks.feedback.title')} backHref="/my-tasks" onRefresh={query.refresh}>
      <QueryView query={query}>
        {() => (
          <EmptyState icon={Hourglass} message={t('errors.signup_not_finished')}>
            <Button replace variant="filled" label={t('common.openTask')} href={`/tasks/${id}`} />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
