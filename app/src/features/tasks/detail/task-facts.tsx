import type { Task } from '@volunteer/core/schemas/tasks';
import { occupiesCapacity } from '@volunteer/core/signups/status';
import { isTaskActive } from '@volunteer/core/tasks/status';
import { isolateText } from '@volunteer/core/text/bidi';
import { formatDayAndTimeRange, formatTimeRange, spansMidnight } from '@volunteer/core/time/format';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import { OrganiserContactRow } from '../../../components/organiser-contact-row';
import { AddressRow, PartnerRow, RecipientPhoneRow, VisitNotesRow } from '../../../components/private-rows';
import { describePlaces } from '../../../components/task-status-line';
import { listTimeParts } from '../../../components/task-time';
import { formatList } from '../../../i18n/format';
import { useI18n } from '../../../i18n/use-i18n';
import { Card } from '../../../ui/card';
import { FactRow } from '../../../ui/fact-row';
import { Text } from '../../../ui/text';

function TimeRow({ task }: { task: Task }) {
  const { t, locale } = useI18n();
  const mySlot = task.flexible && task.myStatus ? task.mySignup : null;
  const formatSlot = spansMidnight(task.startsAt, task.endsAt) ? formatDayAndTimeRange : formatTimeRange;
  return (
    <FactRow bold icon={Clock} text={listTimeParts(task, locale, true).join('\n')}>
      {mySlot && (
        <Text bold color="primary">
          {t('tasks.hours.mine', { hours: formatSlot(mySlot.slotStart, mySlot.slotEnd, locale) })}
        </Text>
      )}
    </FactRow>
  );
}

function LocationRow({ task }: { task: Task }) {
  const { t } = useI18n();
  if (task.addressPrivate) return <AddressRow task={task} />;
  const isConfirmed = task.mySignup !== null && occupiesCapacity(task.mySignup);
  const hint = t(isConfirmed ? 'tasks.facts.addressUnavailable' : 'tasks.facts.addressHidden');
  const needsAddress = task.capacity > 0 && isTaskActive(task);
  return (
    <FactRow icon={MapPin} text={task.areaName} direction="auto" hint={needsAddress ? hint : undefined} />
  );
}

function RecipientRows({ task }: { task: Task }) {
  const { t } = useI18n();
  return (
    <>
      {task.recipientNamePrivate ? (
        <FactRow
          icon={House}
          text={t('tasks.facts.visiting', { name: isolateText(task.recipientNamePrivate) })}
        />
      ) : null}
      <RecipientPhoneRow task={task} />
      {task.atHome && !task.recipientPhonePrivate && (
        <FactRow icon={Phone} text={t('tasks.facts.phone')} hint={t('tasks.facts.phoneHidden')} />
      )}
      <VisitNotesRow task={task} />
    </>
  );
}

function OrganiserRows({ task }: { task: Task }) {
  const { t } = useI18n();
  const { organiser, leadName } = task;
  const role = organiser ? t(`common.roles.${organiser.role}`) : undefined;
  const isLedByOrganiser = leadName === organiser?.displayName;
  return (
    <>
      {leadName ? (
        <FactRow
          icon={UserCheck}
          text={t('tasks.facts.ledBy', { name: isolateText(leadName) })}
          hint={isLedByOrganiser ? role : undefined}
        />
      ) : null}
      {organiser?.displayName && !isLedByOrganiser ? (
        <FactRow icon={User} text={organiser.displayName} direction="auto" hint={role} />
      ) : null}
      <OrganiserContactRow task={task} />
    </>
  );
}

export function TaskFacts({ task, onShowItems }: { task: Task; onShowItems: () => void }) {
  const { t } = useI18n();
  const pairHint = t(task.goingAhead ? 'tasks.facts.goingAhead' : 'tasks.facts.notGoingAhead');
  const languageNames = task.languages.map((language) => t(`common.languages.${language}`));
  return (
    <Card>
      <TimeRow task={task} />
      <LocationRow task={task} />
      <RecipientRows task={task} />
      {task.capacity > 0 && isTaskActive(task) && (
        <FactRow icon={Users} text={describePlaces(t, task)} hint={task.needsPair ? pairHint : undefined} />
      )}
      {task.itemsRemaining > 0 && isTaskActive(task) && (
        <FactRow
          icon={Package}
          text={t('tasks.itemsWanted', { count: task.itemsRemaining })}
          action={{ label: t('tasks.items.show'), onPress: onShowItems }}
        />
      )}
      <PartnerRow task={task} />
      <OrganiserRows task={task} />
      {languageNames.length > 0 && (
        <FactRow icon={Languages} text={formatList(t, languageNames)} hint={t('tasks.facts.languages')} />
      )}
    </Card>
  );
}
