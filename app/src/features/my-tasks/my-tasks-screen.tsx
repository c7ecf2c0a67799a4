import type { PledgedTask } from '@volunteer/core/schemas/my-tasks';
import type { MyTask } from '@volunteer/core/schemas/tasks';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Package from 'lucide-react-native/icons/package';
import { formatPledges } from '../../components/format-pledges';
import { NotificationBanner } from '../../components/notification-banner';
import { SignupCard } from '../../components/signup-card';
import { TaskCard } from '../../components/task-card';
import { TodayCard } from '../../components/today-card';
import { useMyTasks } from '../../data/tasks';
import { useTodayTasks } from '../../data/use-today-tasks';
import { useI18n } from '../../i18n/use-i18n';
import { Button } from '../../ui/button';
import { ListScreen } from '../../ui/list-screen';
import { EmptyState } from '../../ui/states';

type Entry =
  { section: 'upcoming' | 'pending' | 'past'; task: MyTask } | { section: 'pledged'; task: PledgedTask };

function PledgeCard({ task }: { task: PledgedTask }) {
  const { t } = useI18n();
  const { id, title, category, areaName, startsAt, endsAt, myPledges } = task;
  return (
    <TaskCard
      showDay
      task={{ id, title, category, areaName, startsAt, endsAt }}
      statusLine={{ text: formatPledges(t, myPledges), tone: 'success', icon: Package }}
    />
  );
}

export function MyTasksScreen() {
  const { t } = useI18n();
  const list = useMyTasks();
  const today = useTodayTasks(list.data?.today);
  const { upcoming = [], pending = [], pledged = [] } = list.data ?? {};
  const hasNoTodayCard = (task: MyTask) => !today.some(({ mySignup }) => mySignup.id === task.mySignup.id);
  const entries = [
    ...upcoming.filter(hasNoTodayCard).map((task): Entry => ({ section: 'upcoming', task })),
    ...pending.map((task): Entry => ({ section: 'pending', task })),
    ...pledged.map((task): Entry => ({ section: 'pledged', task })),
    ...list.items.filter(hasNoTodayCard).map((task): Entry => ({ section: 'past', task })),
  ];
  const calendarLink = (
    <Button variant="quiet" icon={CalendarSync} label={t('myTasks.calendar')} href="/calendar" />
  );

  return (
    <ListScreen
      title={t('common.navigation.myTasks')}
      list={{ ...list, items: entries }}
      getKey={({ section, task }) => (section === 'pledged' ? task.id : task.mySignup.id)}
      getHeading={({ section }) => t(`myTasks.sections.${section}`)}
      renderItem={({ section, task }) =>
        section === 'pledged' ? <PledgeCard task={task} /> : <SignupCard task={task} />
      }
      end={calendarLink}
      empty={
        today.length > 0 ? (
          calendarLink
        ) : (
          <EmptyState
            icon={CalendarCheck}
            title={t('myTasks.empty.title')}
            message={t('myTasks.empty.message')}
          >
            <Button variant="filled" label={t('common.findTask')} href="/" />
          </EmptyState>
        )
      }
    >
      {today.map((task) => (
        <TodayCard key={task.mySignup.id} task={task} />
      ))}
      <NotificationBanner />
    </ListScreen>
  );
}
