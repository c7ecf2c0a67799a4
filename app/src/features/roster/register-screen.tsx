import { isOnRegister, sortByName } from '@volunteer/core/reports/register-table';
import { getLondonDay } from '@volunteer/core/time/london';
import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { ExportBar } from '../../components/export-bar';
import { TaskSummary } from '../../components/task-summary';
import { useRoster } from '../../data/roster';
import { useCommunityName } from '../../data/use-community-name';
import { useI18n } from '../../i18n/use-i18n';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { ListScreen } from '../../ui/list-screen';
import { EmptyState } from '../../ui/states';
import { EntrySummary } from './people/entry-summary';
import { createRegisterDocument } from './register-document';

export function RegisterScreen() {
  const i18n = useI18n();
  const { t, locale } = i18n;
  const { id } = useLocalSearchParams<{ id: string }>();
  const communityName = useCommunityName();
  const list = useRoster(id);
  const { data: roster, items: entries } = list;
  const task = roster?.task;
  const rows = task ? sortByName(entries.filter(isOnRegister), locale).map((entry) => ({ task, entry })) : [];

  return (
    <ListScreen
      title={t('roster.register.title')}
      backHref={`/organise/${id}`}
      list={{ ...list, items: rows }}
      getKey={({ entry }) => entry.id}
      renderItem={(row) => (
        <Card>
          <EntrySummary {...row} />
        </Card>
      )}
      empty={
        task?.capacity !== 0 && (
          <EmptyState icon={Users} title={t('roster.empty.title')} message={t('roster.empty.message')} />
        )
      }
      footer={
        roster &&
        !list.hasMore && (
          <ExportBar
            communityName={communityName}
            createDocument={() => createRegisterDocument(i18n, roster, entries)}
            csv={{
              path: `/api/tasks/${roster.task.id}/register.csv`,
              fileName: `register-${getLondonDay(roster.task.startsAt)}.csv`,
            }}
          />
        )
      }
    >
      {task && <TaskSummary task={task} />}
      <Banner announced={false} icon={Lock} message={t('roster.register.privacy')} />
    </ListScreen>
  );
}
