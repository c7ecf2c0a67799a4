import { getDbsStatus } from '@volunteer/core/safeguarding/dbs';
import type { DbsRecord } from '@volunteer/core/signups/eligibility';
import { formatDayWithYear } from '@volunteer/core/time/format';
import { getLondonDay } from '@volunteer/core/time/london';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { DbsRequestButton } from '../../components/dbs-request-button';
import { useNow } from '../../data/use-now';
import { useI18n } from '../../i18n/use-i18n';
import { Card } from '../../ui/card';
import { FactRow } from '../../ui/fact-row';

export function DbsStatus({ record }: { record: DbsRecord }) {
  const { t, locale } = useI18n();
  const today = getLondonDay(useNow());
  const { dbsVerified, dbsExpiry, dbsCovers } = record;

  if (!dbsVerified || dbsExpiry === null || dbsCovers === null) {
    return (
      <Card>
        <FactRow bold icon={Shield} text={t('account.dbs.none')} hint={t('account.dbs.noneHint')} />
      </Card>
    );
  }
  const day = formatDayWithYear(dbsExpiry, locale);
  if (getDbsStatus(record, today) === 'expired') {
    return (
      <Card tone="info">
        <FactRow
          bold
          color="info"
          icon={ShieldAlert}
          text={t('account.dbs.expired', { day })}
          hint={t('account.dbs.expiredHint')}
        />
        <DbsRequestButton />
      </Card>
    );
  }
  return (
    <Card tone="success">
      <FactRow
        bold
        color="primary"
        icon={ShieldCheck}
        text={t('account.dbs.valid', { day })}
        hint={t(`account.dbs.covers.${dbsCovers}`)}
      />
    </Card>
  );
}
