import { useState } from 'react';
import { useApiList } from '../../data/use-api-list';
import { useSession } from '../../data/use-session';
import { useI18n } from '../../i18n/use-i18n';
import { Stack } from '../../ui/layout';
import { RadioGroup } from '../../ui/radio-group';
import { QueryView } from '../../ui/states';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';

const MAX_OPTION_COUNT = 6;

interface SuccessorFieldProps {
  value: string | undefined;
  onChange: (userId: string | undefined) => void;
}

export function SuccessorField({ value, onChange }: SuccessorFieldProps) {
  const { t } = useI18n();
  const { user } = useSession();
  const [search, setSearch] = useState('');
  const people = useApiList('/api/people', { query: { search } }, { keepPreviousData: true });
  const options = people.items
    .filter((person) => person.id !== user?.id && !person.suspended && person.displayName !== null)
    .slice(0, MAX_OPTION_COUNT)
    .map((person) => ({
      value: person.id,
      label: person.displayName ?? '',
      hint: t(`common.roles.${person.role}`),
    }));

  function handleSearch(text: string) {
    setSearch(text);
    // A selection that the new results hide must not be submitted.
    onChange(undefined);
  }

  return (
    <Stack>
      <TextField
        label={t('privacy.deletion.search')}
        value={search}
        onChange={handleSearch}
        autoCorrect={false}
      />
      <QueryView query={people}>
        {() =>
          options.length === 0 ? (
            <Text color="muted">{t('privacy.deletion.nobodyFound')}</Text>
          ) : (
            <RadioGroup
              label={t('privacy.deletion.successor')}
              options={options}
              value={value}
              onChange={onChange}
            />
          )
        }
      </QueryView>
    </Stack>
  );
}
