import { getDbsStatus } from '@volunteer/core/safeguarding/dbs';
import type { PersonSummary } from '@volunteer/core/schemas/people';
import type { DbsRecord } from '@volunteer/core/signups/eligibility';
import { getLondonDay } from '@volunteer/core/time/london';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useNow } from '../../data/use-now';
import { useI18n } from '../../i18n/use-i18n';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';

const DBS_STATUS_STYLES = {
  none: { icon: Shield, tone: 'neutral' },
  valid: { icon: ShieldCheck, tone: 'success' },
  expiring: { icon: ShieldAlert, tone: 'info' },
  expired: { icon: ShieldAlert, tone: 'danger' },
} as const;

export function DbsTag({ record }: { record: DbsRecord }) {
  const { t } = useI18n();
  const status = getDbsStatus(record, getLondonDay(useNow()));
  return <Tag {...DBS_STATUS_STYLES[status]} label={t(`people.dbs.statuses.${status}`)} />;
}

/** With `hidesDefaultRole`, a volunteer's role is omitted, so that the other roles stand out in a list. */
export function PersonTags({
  person,
  hidesDefaultRole,
}: {
  person: PersonSummary;
  hidesDefaultRole?: boolean;
}) {
  const { t } = useI18n();
  const isVolunteer = person.role === 'volunteer';
  const showsRole = !(isVolunteer && hidesDefaultRole);
  if (!showsRole && !person.suspended && !person.dbsVerified) return null;

  return (
    <Row wrap>
      {showsRole && <Tag label={t(`common.roles.${person.role}`)} tone={isVolunteer ? 'neutral' : 'fruit'} />}
      {person.suspended && <Tag icon={CirclePause} tone="danger" label={t('people.paused')} />}
      {person.dbsVerified && <DbsTag record={person} />}
    </Row>
  );
}
