import { AUDIT_TOPICS } from '@volunteer/core/safeguarding/audit';
import type { AuditEntry } from '@volunteer/core/schemas/audit';
import { useLocalSearchParams } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useApiList } from '../../../data/use-api-list';
import { formatDayOf } from '../../../i18n/format-instant';
import { useI18n } from '../../../i18n/use-i18n';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { SingleSelectChips } from '../../../ui/chips';
import { ListRow } from '../../../ui/list-row';
import { ListScreen } from '../../../ui/list-screen';
import { EmptyState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { useResultCountAnnouncement } from '../../../ui/use-announcement';
import { CoordinatorSplitView } from '../coordinator-menu';
import { describeAuditEntry } from './describe-audit-entry';

const TOPIC_OPTIONS = ['all', ...AUDIT_TOPICS] as const;

function AuditRow({ entry }: { entry: AuditEntry }) {
  const { t, locale } = useI18n();
  const { title, description } = describeAuditEntry(t, locale, entry);
  // A name without an id is a deleted subject, whose row must not lead to the actor instead.
  const personId = entry.subjectId ?? (entry.subjectName ? null : entry.actorId);
  if (personId)
    return <ListRow title={title} subtitle={description} href={`/coordinate/people/${personId}`} />;
  return (
    <Card gap="xs">
      <Text bold>{title}</Text>
      <Text variant="small" color="muted">
        {description}
      </Text>
    </Card>
  );
}

function AuditLog() {
  const { t, locale } = useI18n();
  const { taskId, personId } = useLocalSearchParams<{ taskId?: string; personId?: string }>();
  const [topic, setTopic] = useState<(typeof TOPIC_OPTIONS)[number]>('all');
  const entries = useApiList('/api/audit', {
    query: { taskId, personId, topic: topic === 'all' ? undefined : topic },
  });
  useResultCountAnnouncement(entries.data && entries);

  return (
    <ListScreen
      title={t('safeguarding.audit.title')}
      subtitle={t('safeguarding.audit.subtitle')}
      backHref="/coordinate"
      list={entries}
      getKey={(entry) => String(entry.id)}
      getHeading={(entry) => formatDayOf(entry.createdAt, locale)}
      renderItem={(entry) => <AuditRow entry={entry} />}
      empty={<EmptyState icon={ScrollText} title={t('safeguarding.audit.emptyTitle')} />}
    >
      {taskId || personId ? (
        <Banner
          announced={false}
          message={t(taskId ? 'safeguarding.audit.forTask' : 'safeguarding.audit.forPerson')}
        >
          <Button label={t('safeguarding.audit.showAll')} href="/coordinate/audit" />
        </Banner>
      ) : null}
      <SingleSelectChips
        label={t('common.show')}
        options={TOPIC_OPTIONS.map((value) => ({ value, label: t(`safeguarding.audit.topics.${value}`) }))}
        value={topic}
        onChange={setTopic}
      />
    </ListScreen>
  );
}

export function AuditScreen() {
  return (
    <CoordinatorSplitView href="/coordinate/audit">
      <AuditLog />
    </CoordinatorSplitView>
  );
}
