import type { OrganiserList, Roster } from '@volunteer/core/schemas/roster';
import { isolateText } from '@volunteer/core/text/bidi';
import { useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import User from 'lucide-react-native/icons/user';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { SearchField } from '../../components/search-field';
import { SeriesScopeField } from '../../components/series-scope-field';
import { TaskSummary } from '../../components/task-summary';
import { useHandOverTask, useRoster } from '../../data/roster';
import { useApiList } from '../../data/use-api-list';
import { useI18n } from '../../i18n/use-i18n';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Confirmation } from '../../ui/confirmation';
import { FactRow } from '../../ui/fact-row';
import { ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import { EmptyState } from '../../ui/states';

function OrganiserRow({ roster, organiser }: { roster: Roster; organiser: OrganiserList['items'][number] }) {
  const { t } = useI18n();
  const { task, laterCount } = roster;
  const [includeLater, setIncludeLater] = useState(false);
  const [step, setStep] = useState<'idle' | 'confirming' | 'done'>('idle');
  const handOver = useHandOverTask(task.id, () => setStep('done'));
  const name = isolateText(organiser.displayName);

  if (organiser.id === task.organiserId) {
    if (step === 'done')
      return (
        <Banner
          tone="success"
          message={t(includeLater ? 'roster.handOver.doneWithLater' : 'roster.handOver.done', { name })}
        />
      );
    return (
      <Card tone="success">
        <FactRow
          bold
          icon={UserCheck}
          text={organiser.displayName}
          direction="auto"
          hint={t('roster.handOver.current')}
        />
      </Card>
    );
  }
  if (step === 'confirming') {
    return (
      <Confirmation
        question={t('roster.handOver.question', { name })}
        message={t('roster.handOver.message')}
        confirmLabel={t('roster.handOver.confirm')}
        onConfirm={() => handOver.run({ organiserId: organiser.id, includeLater })}
        onCancel={() => setStep('idle')}
      >
        <SeriesScopeField laterCount={laterCount} includeLater={includeLater} onChange={setIncludeLater} />
        {task.children && <Banner announced={false} message={t('roster.handOver.leadWarning')} />}
      </Confirmation>
    );
  }
  return (
    <ListRow
      icon={User}
      title={organiser.displayName}
      subtitle={[t(`common.roles.${organiser.role}`), organiser.areaName].filter(Boolean).join(' · ')}
      onPress={() => setStep('confirming')}
    />
  );
}

export function HandOverScreen() {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [search, setSearch] = useState('');
  const rosterList = useRoster(id);
  const organisers = useApiList('/api/organisers', { query: { search } }, { keepPreviousData: true });
  const roster = rosterList.data;
  const list = roster
    ? { ...organisers, items: organisers.items.map((organiser) => ({ roster, organiser })) }
    : { ...rosterList, items: [] };

  return (
    <ListScreen
      title={t('roster.handOver.title')}
      backHref={`/organise/${id}`}
      list={list}
      getKey={({ organiser }) => organiser.id}
      renderItem={(row) => <OrganiserRow {...row} />}
      empty={
        <EmptyState icon={Search} title={t('roster.noMatch.title')} message={t('roster.noMatch.message')} />
      }
    >
      {roster && <TaskSummary task={roster.task} />}
      <SearchField label={t('roster.search')} value={search} onChange={setSearch} />
    </ListScreen>
  );
}
