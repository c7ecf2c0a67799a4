import { PEOPLE_GROUPS, type PeopleQuery } from '@volunteer/core/schemas/people';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { SearchField } from '../../components/search-field';
import { useListSelection } from '../../components/use-list-selection';
import { useApiList } from '../../data/use-api-list';
import { useI18n } from '../../i18n/use-i18n';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { SingleSelectChips } from '../../ui/chips';
import { ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import { SplitView } from '../../ui/split-view';
import { EmptyState } from '../../ui/states';
import { useResultCountAnnouncement } from '../../ui/use-announcement';
import { PersonScreen } from './person-screen';
import { PersonTags } from './person-tags';
import { useInvitation } from './use-invitation';

const BASE_PATH = '/coordinate/people';

function PeopleList() {
  const { t } = useI18n();
  const { getRowProps } = useListSelection(BASE_PATH);
  const [search, setSearch] = useState('');
  const [group, setGroup] = useState<PeopleQuery['group']>('all');
  const people = useApiList(
    '/api/people',
    { query: { search: search.trim(), group } },
    { keepPreviousData: true },
  );
  useResultCountAnnouncement(people.data && people);
  const invitation = useInvitation();

  return (
    <ListScreen
      title={t('people.title')}
      backHref="/coordinate"
      actions={
        <Button
          variant="quiet"
          icon={UserPlus}
          label={t('safeguarding.invitation.label')}
          onPress={invitation.share}
        />
      }
      list={people}
      getKey={(person) => person.id}
      renderItem={(person) => (
        <ListRow
          {...getRowProps(person.id)}
          title={person.displayName ?? t('people.unnamed')}
          subtitle={person.areaName ?? undefined}
        >
          <PersonTags person={person} hidesDefaultRole />
        </ListRow>
      )}
      empty={
        <EmptyState
          icon={Search}
          title={t('people.emptyTitle')}
          message={search.trim() === '' ? undefined : t('people.emptyMessage')}
        />
      }
    >
      <ErrorBanner error={invitation.error} />
      {invitation.isCopied && <Banner tone="success" message={t('safeguarding.invitation.copied')} />}
      <SearchField
        label={t('people.search')}
        hint={t('people.searchHint')}
        value={search}
        onChange={setSearch}
      />
      <SingleSelectChips
        label={t('common.show')}
        options={PEOPLE_GROUPS.map((value) => ({ value, label: t(`people.groups.${value}`) }))}
        value={group}
        onChange={setGroup}
      />
    </ListScreen>
  );
}

export function PeopleScreen() {
  const { t } = useI18n();
  const { selectedId } = useListSelection(BASE_PATH);
  return (
    <SplitView
      list={<PeopleList />}
      detail={selectedId ? <PersonScreen key={selectedId} personId={selectedId} /> : null}
      placeholder={t('people.placeholder')}
    />
  );
}
