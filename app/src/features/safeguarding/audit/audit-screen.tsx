import { AUDIT_TOPICS, type AuditKind } from '@volunteer/core/safeguarding/audit';
import type { AuditEntry } from '@volunteer/core/schemas/audit';
import { useLocalSearchParams } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { useApiList } from '../../../data/use-api-list';
import { formatDayOf } from '../../../i18n/format-instant';
import { useI18n } from '../../../i18n/use-i18n';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { SingleSelectChips } from '../../../ui/chips';
import { FactRow } from '../../../ui/fact-row';
import type { IconSource } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { ListScreen } from '../../../ui/list-screen';
import { EmptyState } from '../../../ui/states';
import { useResultCountAnnouncement } from '../../../ui/use-announcement';
import { CoordinatorSplitView } from '../coordinator-menu';
import { describeAuditEntry } from './describe-audit-entry';

const TOPIC_OPTIONS = ['all', ...AUDIT_TOPICS] as const;

const KIND_ICONS: Record<AuditKind, IconSource> = {
  address_shown: MapPin,
  phone_shown: Phone,
  role_changed: UserCog,
  dbs_changed: ShieldCheck,
  suspended: CirclePause,
  restored: CirclePlay,
  suspended_contact_returned: UserSearch,
  code_limit_reset: LockOpen,
  attendance_corrected: Clock,
  visit_alert_cleared: House,
  contacts_changed: LifeBuoy,
};

function AuditRow({ entry }: { entry: AuditEntry }) {
  const { t, locale } = useI18n();
  const { title, description } = describeAuditEntry(t, locale, entry);
  const icon = KIND_ICONS[entry.kind];
  // A name without an id is a deleted subject, whose row must not lead to the actor instead.
  const personId = entry.subjectId ?? (entry.subjectName ? null : entry.actorId);
  if (personId)
    return (
      <ListRow icon={icon} title={title} subtitle={description} href={`/coordinate/people/${personId}`} />
    );
  return (
    <Card>
      <FactRow bold icon={icon} text={title} hint={description} />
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
      title={t('audit.title')}
      subtitle={t('audit.subtitle')}
      backHref="/coordinate"
      list={entries}
      getKey={(entry) => String(entry.id)}
      getHeading={(entry) => formatDayOf(entry.createdAt, locale)}
      renderItem={(entry) => <AuditRow entry={entry} />}
      empty={<EmptyState icon={ScrollText} title={t('audit.emptyTitle')} />}
    >
      {taskId || personId ? (
        <Banner announced={false} message={t(taskId ? 'audit.forTask' : 'audit.forPerson')}>
          <Button label={t('audit.showAll')} href="/coordinate/audit" />
        </Banner>
      ) : null}
      <SingleSelectChips
        label={t('common.show')}
        options={TOPIC_OPTIONS.map((value) => ({ value, label: t(`audit.topics.${value}`) }))}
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
