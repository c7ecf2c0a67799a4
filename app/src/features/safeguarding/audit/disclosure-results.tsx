import { RETENTION } from '@volunteer/core/accounts/retention';
import type { Disclosures, Visit } from '@volunteer/core/schemas/audit';
import Eye from 'lucide-react-native/icons/eye';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { useApiList } from '../../../data/use-api-list';
import { formatDayOf, formatTimestamp } from '../../../i18n/format-instant';
import { useI18n } from '../../../i18n/use-i18n';
import { Banner, ErrorBanner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Row, Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Tag } from '../../../ui/tag';
import { PersonLink } from '../person-link';

function ViewerRow({ id, name, sawPhone, firstShownAt, lastShownAt }: Disclosures['viewers'][number]) {
  const { t, locale } = useI18n();
  const first = formatDayOf(firstShownAt, locale);
  const last = formatDayOf(lastShownAt, locale);
  return (
    <PersonLink
      id={id}
      name={name}
      subtitle={first === last ? first : t('audit.disclosures.period', { first, last })}
    >
      <Row wrap>
        <Tag icon={MapPin} label={t('audit.disclosures.address')} />
        {sawPhone && <Tag icon={Phone} label={t('audit.disclosures.phone')} />}
      </Row>
    </PersonLink>
  );
}

/** Leads to the audit log instead of the task, because opening the task would be another disclosure. */
function VisitRow({ id, title, startsAt }: Visit) {
  const { locale } = useI18n();
  return (
    <ListRow
      icon={House}
      title={title}
      subtitle={formatTimestamp(startsAt, locale)}
      href={`/coordinate/audit?taskId=${id}`}
    />
  );
}

function ErasedVisitsSection({ sector }: { sector: string }) {
  const { t } = useI18n();
  const visits = useApiList('/api/audit/erased-visits', { query: { sector } });
  if (visits.items.length === 0) return <ErrorBanner error={visits.error} onRetry={visits.refresh} />;
  return (
    <Section
      title={t('audit.disclosures.olderVisits')}
      hint={t('audit.disclosures.olderHint', { days: RETENTION.recipientDays })}
    >
      {visits.items.map((visit) => (
        <VisitRow key={visit.id} {...visit} />
      ))}
      <ErrorBanner error={visits.loadMoreError} />
      {visits.hasMore && (
        <Button label={t('common.showMore')} busy={visits.isLoadingMore} onPress={visits.loadMore} />
      )}
    </Section>
  );
}

export function DisclosureResults({ sector, visits, viewers }: Disclosures) {
  const { t } = useI18n();
  return (
    <Stack gap="xl">
      {visits.length === 0 ? (
        <Banner message={t('audit.disclosures.noVisits')} />
      ) : (
        <>
          <Stack>
            <Banner
              icon={Eye}
              title={t('audit.disclosures.total', { total: viewers.length })}
              message={t('audit.disclosures.scope')}
            />
            {viewers.map((viewer, index) => (
              <ViewerRow key={index} {...viewer} />
            ))}
          </Stack>
          <Section title={t('audit.disclosures.visits')}>
            {visits.map((visit) => (
              <VisitRow key={visit.id} {...visit} />
            ))}
          </Section>
        </>
      )}
      <ErasedVisitsSection sector={sector} />
    </Stack>
  );
}
