import type { RosterTask } from '@volunteer/core/schemas/roster';
import { allowsGuests } from '@volunteer/core/signups/guests';
import { isTaskActive } from '@volunteer/core/tasks/status';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useNow } from '../../../data/use-now';
import { useI18n } from '../../../i18n/use-i18n';
import { Button } from '../../../ui/button';
import { ToggleChip } from '../../../ui/chips';
import { Row } from '../../../ui/layout';
import { EmptyState } from '../../../ui/states';
import { hasCheckInOpened } from '../check-in';
import { GuestForm } from './guest-form';
import type { PeopleList } from './use-people-list';

interface PeopleToolsProps {
  task: RosterTask;
  people: PeopleList;
  isLongList: boolean;
}

/** During a search only the results show, unless nobody matches: that person may be a walk-in. */
export function PeopleTools({ task, people, isLongList }: PeopleToolsProps) {
  const { t } = useI18n();
  const now = useNow();
  const { isAddingGuest, setIsAddingGuest } = people;
  const acceptsGuests = task.capacity > 0 && allowsGuests(task) && task.status !== 'cancelled';
  const showsGuestButton = acceptsGuests && (!people.isSearching || people.rows.length === 0);
  const showsArrivalFilter = isLongList && !people.isSearching && hasCheckInOpened(task, now);

  if (acceptsGuests && isAddingGuest)
    return <GuestForm task={task} initialName={people.search} onClose={() => setIsAddingGuest(false)} />;
  if (!showsGuestButton && !showsArrivalFilter) return null;
  return (
    <Row wrap justify="space-between">
      {showsGuestButton && (
        <Button
          variant="quiet"
          icon={UserPlus}
          label={t('roster.guests.open')}
          onPress={() => setIsAddingGuest(true)}
        />
      )}
      {showsArrivalFilter && (
        <ToggleChip
          label={t(task.status === 'done' ? 'roster.noCheckInOnly' : 'roster.notArrivedOnly')}
          value={people.hidesArrived}
          onChange={people.setHidesArrived}
        />
      )}
    </Row>
  );
}

export function PeopleEmptyState({ task, people }: { task: RosterTask; people: PeopleList }) {
  const { t } = useI18n();
  if (people.isAddingGuest) return null;
  if (people.isSearching) {
    return (
      <EmptyState icon={Search} title={t('roster.noMatch.title')} message={t('roster.noMatch.message')} />
    );
  }
  if (people.hidesArrived) return <EmptyState icon={CircleCheck} title={t('roster.allArrived')} />;
  return (
    <EmptyState
      icon={Users}
      title={t('roster.empty.title')}
      message={isTaskActive(task) ? t('roster.empty.message') : undefined}
    />
  );
}
