import {
  phoneConcernInputSchema,
  type ConcernInput,
  type ConcernSubject,
} from '@volunteer/core/schemas/concerns';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useController, useWatch } from 'react-hook-form';
import { ConcernSubjectField } from '../../../components/concern-subject-field';
import { EmergencyBanner } from '../../../components/emergency-banner';
import { TaskSummary } from '../../../components/task-summary';
import { useTask } from '../../../data/tasks';
import { useI18n } from '../../../i18n/use-i18n';
import { Button } from '../../../ui/button';
import { DiscardGuard } from '../../../ui/discard-guard';
import { FocusTarget } from '../../../ui/focus-target';
import { FormError } from '../../../ui/form/form-error';
import { FormTextField } from '../../../ui/form/form-fields';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { Screen } from '../../../ui/screen';

/** A suspended person cannot read the task, but their concern is still linked to it. */
function TaskRow({ taskId }: { taskId: string }) {
  const { data: task } = useTask(taskId);
  return task ? <TaskSummary task={task} /> : null;
}

interface ConcernFormProps {
  taskId?: string;
  isCall: boolean;
  onSubmit: (concern: ConcernInput) => unknown;
}

export function ConcernForm({ taskId, isCall, onSubmit }: ConcernFormProps) {
  const { t } = useI18n();
  const { control, setValue, createSubmitHandler } = useSchemaForm(phoneConcernInputSchema, {
    taskId,
    text: '',
    caller: '',
  });
  const { text, caller, ...subject } = useWatch({ control });
  const {
    field: { ref: aboutRef, ...aboutField },
    fieldState: aboutState,
  } = useController({ control, name: 'about' });

  function setSubject(newSubject: Partial<ConcernSubject>) {
    aboutField.onChange(newSubject.about);
    setValue('aboutPersonId', newSubject.aboutPersonId);
    setValue('aboutName', newSubject.aboutName);
  }

  const footer = (
    <>
      <FormError control={control} />
      <Button
        variant="filled"
        label={t(isCall ? 'safeguarding.raise.saveCall' : 'safeguarding.raise.send')}
        onPress={createSubmitHandler(onSubmit)}
      />
    </>
  );
  return (
    <Screen
      title={t(isCall ? 'safeguarding.raise.callTitle' : 'common.raiseConcern')}
      subtitle={t(isCall ? 'safeguarding.raise.callSubtitle' : 'safeguarding.raise.subtitle')}
      footer={footer}
    >
      <EmergencyBanner />
      {taskId ? <TaskRow taskId={taskId} /> : null}
      {isCall && (
        <FormTextField
          control={control}
          name="caller"
          label={t('safeguarding.raise.caller')}
          hint={t('safeguarding.raise.callerHint')}
          autoComplete="off"
        />
      )}
      <FocusTarget ref={aboutRef}>
        <ConcernSubjectField value={subject} onChange={setSubject} error={aboutState.error?.message} />
      </FocusTarget>
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t('safeguarding.raise.text')}
        hint={t('safeguarding.raise.textHint')}
      />
      <Button variant="quiet" icon={LifeBuoy} label={t('safeguarding.contacts.title')} href="/safeguarding" />
      <DiscardGuard hasChanges={Boolean(text || caller || subject.aboutName)} />
    </Screen>
  );
}
