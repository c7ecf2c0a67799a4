import type { RosterTask } from '@volunteer/core/schemas/roster';
import { allowsGuests } from '@volunteer/core/signups/guests';
import { isTaskActive } from '@volunteer/core/tasks/status';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Search from 'lucide-react-native/icons/search';
import Share2 from 'lucide-react-native/icons/share-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useNow } from '../../../data/use-now';
import { useI18n } from '../../../i18n/use-i18n';
import { Button } from '../../../ui/button';
import { ToggleChip } from '../../../ui/chips';
import { Column, Row } from '../../../ui/layout';
import { EmptyState } from '../../../ui/states';
import { TextField } from '../../../ui/text-field';
import { hasCheckInOpened } from '../check-in';
import { GuestForm } from './guest-form';
import type { PeopleList } from './use-people-list';

const MIN_ENTRY_COUNT_FOR_FILTERS = 8;

interface PeopleToolsProps {
  task: RosterTask;
  entryCount: number;
  people: PeopleList;
}

export function PeopleTools({ task, entryCount, people }: PeopleToolsProps) {
  const { t } = useI18n();
  const now = useNow();
  const [isAddingGuest, setIsAddingGuest] = useState(false);
  const acceptsGuests = allowsGuests(task) && task.status !== 'cancelled';

  return (
    <>
      {acceptsGuests && !isAddingGuest && (
        <Button icon={UserPlus} label={t('roster.guests.open')} onPress={() => setIsAddingGuest(true)} />
      )}
      {acceptsGuests && isAddingGuest && <GuestForm task={task} onClose={() => setIsAddingGuest(false)} />}
      {entryCount >= MIN_ENTRY_COUNT_FOR_FILTERS && (
        <Row wrap align="flex-end">
          <Column>
            <TextField
              label={t('roster.search')}
              inputMode="search"
              autoCorrect={false}
              value={people.search}
              onChange={people.setSearch}
            />
          </Column>
          {hasCheckInOpened(task, now) && (
            <ToggleChip
              label={t('roster.notArrivedOnly')}
              value={people.hidesArrived}
              onChange={people.setHidesArrived}
            />
          )}
        </Row>
      )}
    </>
  );
}

export function PeopleEmptyState({ task, isFiltered }: { task: RosterTask; isFiltered: boolean }) {
  const { t } = useI18n();
  if (isFiltered)
    return (
      <EmptyState icon={Search} title={t('roster.noMatch.title')} message={t('roster.noMatch.message')} />
    );
  if (!isTaskActive(task)) return <EmptyState icon={Users} title={t('roster.empty.title')} />;
  return (
    <EmptyState icon={Users} title={t('roster.empty.title')} message={t('roster.empty.message')}>
      <Button icon={Share2} label={t('roster.manage.share')} href={`/tasks/${task.id}/share`} />
      <Button icon={HandHeart} label={t('roster.manage.ask')} href={`/organise/${task.id}/ask`} />
    </EmptyState>
  );
}
