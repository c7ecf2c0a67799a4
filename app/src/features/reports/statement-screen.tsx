import { formatPeriod } from '@volunteer/core/reports/report-rows';
import type { Statement, StatementEntry } from '@volunteer/core/schemas/reports';
import { formatDay, formatMonth } from '@volunteer/core/time/format';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { ExportBar } from '../../components/export-bar';
import { useApiQuery } from '../../data/use-api-query';
import { useCommunityName } from '../../data/use-community-name';
import { useSession } from '../../data/use-session';
import { formatDuration } from '../../i18n/format';
import { useI18n } from '../../i18n/use-i18n';
import { Card } from '../../ui/card';
import { Checkbox } from '../../ui/checkbox';
import { ListScreen } from '../../ui/list-screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { PeriodPicker, usePeriodChoice } from './period-picker';
import { createStatementDocument, formatEntryDuration } from './statement-document';

function TotalCard({ statement }: { statement: Statement }) {
  const { t, locale } = useI18n();
  return (
    <Card tone="success" gap="xs" accessibilityLabel={t('reports.total')}>
      <Text variant="title" color="primary">
        {formatDuration(t, statement.minutesWorked)}
      </Text>
      <Text bold>{t('common.taskCount', { count: statement.entries.length })}</Text>
      <Text variant="small">{formatPeriod(t, locale, statement)}</Text>
    </Card>
  );
}

function EntryCard({ entry }: { entry: StatementEntry }) {
  const { t, locale } = useI18n();
  return (
    <Card gap="none">
      <Text variant="small" color="muted">
        {formatDay(entry.day, locale)}
      </Text>
      <Text bold direction="auto">
        {entry.title}
      </Text>
      <Text color="primary">{formatEntryDuration(t, entry)}</Text>
    </Card>
  );
}

export function StatementScreen() {
  const i18n = useI18n();
  const { t, locale } = i18n;
  const displayName = useSession().user?.displayName ?? '';
  const communityName = useCommunityName();
  const choice = usePeriodChoice();
  const [listsTasks, setListsTasks] = useState(true);
  const query = useApiQuery('/api/me/statement', choice.period && { query: choice.period });
  const statement = query.data?.entries.length ? query.data : undefined;
  // An invalid period sends no request, so the list must not wait for one.
  const entries = choice.period ? query.data?.entries : [];

  return (
    <ListScreen
      title={t('reports.statement.title')}
      subtitle={t('reports.statement.subtitle')}
      backHref="/dates"
      list={{ ...query, data: entries, items: entries ?? [] }}
      getKey={(entry) => entry.id}
      getHeading={(entry) => formatMonth(entry.day, locale)}
      renderItem={(entry) => <EntryCard entry={entry} />}
      empty={
        choice.period && (
          <EmptyState icon={Clock} title={t('reports.empty.title')} message={t('reports.empty.message')} />
        )
      }
      footer={
        statement && (
          <ExportBar
            communityName={communityName}
            createDocument={() => createStatementDocument(i18n, statement, { displayName, listsTasks })}
          />
        )
      }
    >
      <PeriodPicker choice={choice} />
      {statement && (
        <>
          <TotalCard statement={statement} />
          <Checkbox
            label={t('reports.statement.listsTasks')}
            hint={t('reports.statement.listsTasksHint')}
            value={listsTasks}
            onChange={setListsTasks}
          />
        </>
      )}
    </ListScreen>
  );
}
