import { feedbackFormSchema } from '@volunteer/core/schemas/feedback-form';
import type { Feedback } from '@volunteer/core/schemas/signups';
import { MAX_FEEDBACK_LENGTH } from '@volunteer/core/signups/dates';
import { useController, useWatch } from 'react-hook-form';
import { MoneyNotice } from '../../components/money-notice';
import { useI18n } from '../../i18n/use-i18n';
import { Button } from '../../ui/button';
import { DiscardGuard } from '../../ui/discard-guard';
import { FocusTarget } from '../../ui/focus-target';
import { FormError } from '../../ui/form/form-error';
import { FormCheckbox, FormTextField } from '../../ui/form/form-fields';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Divider } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ConcernFields } from './concern-fields';
import { RatingField } from './rating-field';

interface FeedbackFormProps {
  taskTitle: string;
  onSubmit: (feedback: Feedback) => unknown;
}

export function FeedbackForm({ taskTitle, onSubmit }: FeedbackFormProps) {
  const { t } = useI18n();
  const { control, createSubmitHandler } = useSchemaForm(feedbackFormSchema, { text: '', issue: false });
  const {
    field: { ref: ratingRef, value: rating, onChange: setRating },
    fieldState: ratingState,
  } = useController({ control, name: 'rating' });
  const { text, issue } = useWatch({ control });

  return (
    <Screen
      title={t('myTasks.feedback.title')}
      subtitle={taskTitle}
      backHref="/my-tasks"
      end={
        <>
          <Divider />
          <MoneyNotice />
        </>
      }
      footer={
        <>
          <FormError control={control} />
          <Button variant="filled" label={t('common.send')} onPress={createSubmitHandler(onSubmit)} />
        </>
      }
    >
      <FocusTarget ref={ratingRef}>
        <RatingField value={rating} onChange={setRating} isInvalid={ratingState.invalid} />
      </FocusTarget>
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t('myTasks.feedback.text')}
        hint={t('myTasks.feedback.textHint', { length: text?.length ?? 0, maximum: MAX_FEEDBACK_LENGTH })}
      />
      <FormCheckbox
        control={control}
        name="issue"
        label={t('myTasks.feedback.issue')}
        hint={t('myTasks.feedback.issueHint')}
      />
      {issue && <ConcernFields control={control} />}
      <DiscardGuard hasChanges={Boolean(text) || Boolean(issue)} />
    </Screen>
  );
}
