import { listIneligibleCommitments, NO_DBS_RECORD } from '@volunteer/core/safeguarding/dbs';
import type { DbsUpdate, Person } from '@volunteer/core/schemas/people';
import { isolateText } from '@volunteer/core/text/bidi';
import { formatDayWithYear } from '@volunteer/core/time/format';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useApiMutation } from '../../data/use-api-mutation';
import { useNow } from '../../data/use-now';
import { useSession } from '../../data/use-session';
import { formatDayOf } from '../../i18n/format-instant';
import { useI18n } from '../../i18n/use-i18n';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ConfirmButton } from '../../ui/confirmation';
import { FactRow } from '../../ui/fact-row';
import { Section } from '../../ui/section';
import { DbsForm } from './dbs-form';
import { LostPlacesWarning } from './lost-places-warning';
import { DbsTag } from './person-tags';

function DbsRequestBanner({ person }: { person: Person }) {
  const { t, locale } = useI18n();
  const { id, dbsRequestedAt, dbsRequestTaskTitle } = person;
  const dismissRequest = useApiMutation((api) =>
    api.DELETE('/api/people/{id}/dbs-request', { params: { path: { id } } }),
  );
  if (!dbsRequestedAt) return null;

  const purpose =
    dbsRequestTaskTitle && t('people.dbs.requestedFor', { title: isolateText(dbsRequestTaskTitle) });
  return (
    <Banner
      announced={false}
      title={t('people.dbs.requested', { day: formatDayOf(dbsRequestedAt, locale) })}
      message={[purpose, t('people.dbs.requestHint')].filter(Boolean).join(' ')}
    >
      <ErrorBanner error={dismissRequest.error} />
      <Button label={t('people.dbs.dismissRequest')} onPress={() => dismissRequest.run()} />
    </Banner>
  );
}

function DbsRecordCard({ person }: { person: Person }) {
  const { t, locale } = useI18n();
  const { dbsCovers, dbsExpiry, dbsVerifiedAt, dbsVerifiedByName } = person;
  if (!dbsCovers || !dbsExpiry) return null;

  const name = isolateText(dbsVerifiedByName ?? t('safeguarding.serverCommand'));
  return (
    <Card>
      <FactRow icon={ShieldCheck} bold text={t(`people.dbs.coverages.${dbsCovers}`)} />
      <FactRow
        icon={CalendarDays}
        text={t('people.dbs.validThrough', { day: formatDayWithYear(dbsExpiry, locale) })}
        hint={
          dbsVerifiedAt
            ? t('people.dbs.verifiedBy', { name, day: formatDayOf(dbsVerifiedAt, locale) })
            : undefined
        }
      />
    </Card>
  );
}

function DbsActions({ person }: { person: Person }) {
  const { t } = useI18n();
  const now = useNow();
  const [step, setStep] = useState<'idle' | 'editing' | 'saved'>('idle');
  const saveRecord = useApiMutation(
    (api, body: DbsUpdate) => api.PUT('/api/people/{id}/dbs', { params: { path: { id: person.id } }, body }),
    { onSuccess: () => setStep('saved') },
  );

  if (step === 'editing')
    return <DbsForm person={person} onSubmit={saveRecord.run} onCancel={() => setStep('idle')} />;
  return (
    <>
      {step === 'saved' && <Banner tone="success" message={t('people.dbs.saved')} />}
      <Button
        label={t(person.dbsVerified ? 'people.dbs.update' : 'people.dbs.record')}
        onPress={() => setStep('editing')}
      />
      {person.dbsVerified && (
        <ConfirmButton
          danger
          variant="outline"
          label={t('people.dbs.remove')}
          question={t('people.dbs.removeQuestion')}
          confirmLabel={t('people.dbs.removeConfirm')}
          onConfirm={() => saveRecord.run({ verified: false })}
        >
          <LostPlacesWarning signups={listIneligibleCommitments(NO_DBS_RECORD, person.commitments, now)} />
        </ConfirmButton>
      )}
    </>
  );
}

export function DbsSection({ person }: { person: Person }) {
  const { t } = useI18n();
  const isOwnRecord = useSession().user?.id === person.id;
  return (
    <Section title={t('people.dbs.title')} action={<DbsTag record={person} />}>
      <DbsRequestBanner person={person} />
      <DbsRecordCard person={person} />
      {isOwnRecord ? (
        <Banner announced={false} message={t('people.dbs.own')} />
      ) : (
        <DbsActions person={person} />
      )}
    </Section>
  );
}
