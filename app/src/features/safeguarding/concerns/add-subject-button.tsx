import { createRejection } from '@volunteer/core/errors';
import type { Concern } from '@volunteer/core/schemas/concerns';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { useApiMutation } from '../../../data/use-api-mutation';
import { useApiQuery } from '../../../data/use-api-query';
import { formatList } from '../../../i18n/format';
import { useI18n } from '../../../i18n/use-i18n';
import { ConfirmButton } from '../../../ui/confirmation';
import { RadioGroup } from '../../../ui/radio-group';
import { QueryView } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';

interface PersonOptionsProps {
  search: string;
  value: string | undefined;
  onChange: (personId: string) => void;
}

function PersonOptions({ search, ...selection }: PersonOptionsProps) {
  const { t } = useI18n();
  const people = useApiQuery('/api/people', { query: { search } }, { keepPreviousData: true });
  return (
    <QueryView query={people}>
      {({ items }) => {
        if (items.length === 0) return <Text color="muted">{t('people.emptyTitle')}</Text>;
        const options = items.map(({ id, displayName, role, areaName }) => ({
          value: id,
          label: displayName ?? t('people.unnamed'),
          hint: formatList(
            t,
            [t(`common.roles.${role}`), areaName].filter((fact) => fact !== null),
          ),
        }));
        return <RadioGroup label={t('people.personTitle')} options={options} {...selection} />;
      }}
    </QueryView>
  );
}

export function AddSubjectButton({ concern }: { concern: Concern }) {
  const { t } = useI18n();
  const [{ search, personId }, setInput] = useState<{ search: string; personId?: string }>({
    search: concern.aboutName ?? '',
  });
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
      <TextField
        label={t('people.search')}
        inputMode="search"
        autoCorrect={false}
        value={search}
        onChange={(text) => setInput({ search: text })}
      />
      {search.trim() !== '' && (
        <PersonOptions
          search={search.trim()}
          value={personId}
          onChange={(id) => setInput({ search, personId: id })}
        />
      )}
    </ConfirmButton>
  );
}
