import type { PersonSummary } from '@volunteer/core/schemas/people';
import { useEffect, useState } from 'react';
import { useApiList } from '../data/use-api-list';
import { useI18n } from '../i18n/use-i18n';
import { Stack } from '../ui/layout';
import { RadioGroup } from '../ui/radio-group';
import { QueryView } from '../ui/states';
import { Text } from '../ui/text';
import { useResultCountAnnouncement } from '../ui/use-announcement';
import { SearchField } from './search-field';

interface PersonPickerProps {
  searchLabel: string;
  optionsLabel: string;
  initialSearch?: string;
  isSelectable?: (person: PersonSummary) => boolean;
  value: string | undefined;
  /** Must be a stable function, such as a state setter. */
  onChange: (personId: string | undefined) => void;
}

/** Searches the community for one person. Only a coordinator may use it. */
export function PersonPicker(props: PersonPickerProps) {
  const { searchLabel, optionsLabel, initialSearch = '', isSelectable = () => true, value, onChange } = props;
  const { t } = useI18n();
  const [search, setSearch] = useState(initialSearch);
  const people = useApiList('/api/people', { query: { search: search.trim() } }, { keepPreviousData: true });
  const options = people.items.filter(isSelectable).map(({ id, displayName, role, areaName }) => ({
    value: id,
    label: displayName ?? t('people.unnamed'),
    hint: [t(`common.roles.${role}`), areaName].filter(Boolean).join(' · '),
  }));
  const hasSearch = search.trim() !== '';
  useResultCountAnnouncement(hasSearch && people.data ? { ...people, items: options } : undefined);

  // The search is lost when the picker unmounts, so its selection must not outlive it.
  useEffect(() => () => onChange(undefined), [onChange]);

  function changeSearch(text: string): void {
    setSearch(text);
    // A selection that the new results hide must not be submitted.
    onChange(undefined);
  }

  return (
    <Stack>
      <SearchField label={searchLabel} value={search} onChange={changeSearch} />
      {hasSearch && (
        <QueryView query={people}>
          {() =>
            options.length === 0 ? (
              <Text color="muted">{t('people.emptyTitle')}</Text>
            ) : (
              <RadioGroup label={optionsLabel} options={options} value={value} onChange={onChange} />
            )
          }
        </QueryView>
      )}
    </Stack>
  );
}
