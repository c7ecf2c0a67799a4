import { CONCERN_SUBJECT_KINDS, MAX_SUBJECT_NAME_LENGTH } from '@volunteer/core/safeguarding/concerns';
import type { ConcernSubject } from '@volunteer/core/schemas/concerns';
import { isolateText } from '@volunteer/core/text/bidi';
import { useApiQuery } from '../data/use-api-query';
import { useSession } from '../data/use-session';
import { formatList } from '../i18n/format';
import { useI18n } from '../i18n/use-i18n';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Stack } from '../ui/layout';
import { RadioGroup } from '../ui/radio-group';
import { TextField } from '../ui/text-field';

/** With more coordinators than this, their names would crowd out the other options. */
const MAX_HINT_NAME_COUNT = 5;

interface ConcernSubjectFieldProps {
  value: Partial<ConcernSubject>;
  /** Receives all three keys, so that it can be spread over the previous value. */
  onChange: (value: Partial<ConcernSubject>) => void;
  error?: string;
}

export function ConcernSubjectField({ value, onChange, error }: ConcernSubjectFieldProps) {
  const { t } = useI18n();
  const { user } = useSession();
  const { about, aboutPersonId, aboutName } = value;
  const coordinators = useApiQuery('/api/safeguarding/contacts', {}).data?.coordinators ?? [];
  const coordinatorOptions = coordinators
    .filter(({ id }) => id !== user?.id)
    .map(({ id, displayName }) => ({ value: id, label: displayName ?? t('people.unnamed') }));
  const coordinatorNames = formatList(
    t,
    coordinatorOptions.map(({ label }) => isolateText(label)),
  );

  // The reporter may not know that the person is a coordinator, so that option lists their names.
  const kindOptions = CONCERN_SUBJECT_KINDS.map((kind) => ({
    value: kind,
    label: t(`safeguarding.subject.kinds.${kind}`),
    hint: kind === 'coordinator' && coordinators.length <= MAX_HINT_NAME_COUNT ? coordinatorNames : undefined,
  }));
  const updateSubject = (change: Partial<ConcernSubject>) =>
    onChange({ about, aboutPersonId, aboutName, ...change });

  function renderPersonInput() {
    if (about !== 'coordinator' || coordinatorOptions.length === 0) {
      return (
        <TextField
          label={t('safeguarding.subject.name')}
          maxLength={MAX_SUBJECT_NAME_LENGTH}
          autoComplete="off"
          value={aboutName ?? ''}
          onChange={(name) => updateSubject({ aboutName: name })}
        />
      );
    }
    if (coordinators.length === 1) {
      return (
        <Banner message={t('safeguarding.subject.onlyCoordinator', { name: coordinatorNames })}>
          <Button label={t('safeguarding.contacts.title')} href="/safeguarding" />
        </Banner>
      );
    }
    return (
      <RadioGroup
        label={t('safeguarding.subject.coordinator')}
        options={coordinatorOptions}
        value={aboutPersonId}
        onChange={(id) => updateSubject({ aboutPersonId: id, aboutName: undefined })}
      />
    );
  }

  return (
    <Stack gap="lg">
      <RadioGroup
        label={t('safeguarding.subject.label')}
        hint={t('safeguarding.subject.hint')}
        error={error && t('errors.choice_required')}
        options={kindOptions}
        value={about}
        onChange={(kind) => updateSubject({ about: kind, aboutPersonId: undefined })}
      />
      {about && renderPersonInput()}
    </Stack>
  );
}
