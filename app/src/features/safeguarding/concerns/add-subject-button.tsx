import { createRejection } from '@volunteer/core/errors';
import type { Concern } from '@volunteer/core/schemas/concerns';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { PersonPicker } from '../../../components/person-picker';
import { useApiMutation } from '../../../data/use-api-mutation';
import { useI18n } from '../../../i18n/use-i18n';
import { ConfirmButton } from '../../../ui/confirmation';

export function AddSubjectButton({ concern }: { concern: Concern }) {
  const { t } = useI18n();
  const [personId, setPersonId] = useState<string>();
  const addSubject = useApiMutation((api, body: { personId: string }) =>
    api.POST('/api/concerns/{id}/subjects', { params: { path: { id: concern.id } }, body }),
  );

  return (
    <ConfirmButton
      variant="quiet"
      icon={UserSearch}
      label={t(
        concern.subjects.length > 0
          ? 'safeguarding.concerns.addAnotherSubject'
          : 'safeguarding.concerns.addSubject',
      )}
      question={t('safeguarding.subject.label')}
      message={t('safeguarding.concerns.addSubjectMessage')}
      confirmLabel={t('common.save')}
      onConfirm={() =>
        personId ? addSubject.run({ personId }) : { ok: false, error: createRejection('person_required') }
      }
    >
      <PersonPicker
        searchLabel={t('people.search')}
        optionsLabel={t('people.personTitle')}
        initialSearch={concern.aboutName ?? ''}
        value={personId}
        onChange={setPersonId}
      />
    </ConfirmButton>
  );
}
