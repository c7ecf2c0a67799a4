import type { Person } from '@volunteer/core/schemas/people';
import { formatStoredPhone } from '@volunteer/core/text/format-phone-number';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import { ConcernStatusTag } from '../../components/concern-status-tag';
import { ContactRows } from '../../components/contact-rows';
import { useApiList } from '../../data/use-api-list';
import { formatList } from '../../i18n/format';
import { formatDayOf } from '../../i18n/format-instant';
import { useI18n } from '../../i18n/use-i18n';
import { Card } from '../../ui/card';
import { FactRow } from '../../ui/fact-row';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import { Section } from '../../ui/section';
import { AccountSection } from './account-section';
import { DbsSection } from './dbs-section';
import { HistoryRow, HistorySummary } from './history';
import { PersonTags } from './person-tags';

function ProfileCard({ person }: { person: Person }) {
  const { t, locale } = useI18n();
  const phone = person.contactPhone && formatStoredPhone(person.contactPhone);
  const languages = person.languages.map((language) => t(`common.languages.${language}`));
  return (
    <Card>
      <PersonTags person={person} />
      <ContactRows phone={phone} email={person.contactEmail} />
      {person.areaName ? <FactRow icon={MapPin} text={person.areaName} direction="auto" /> : null}
      <FactRow
        icon={Languages}
        text={t('people.appLanguage', { language: t(`common.languages.${person.locale}`) })}
        hint={languages.length > 0 ? t('people.speaks', { languages: formatList(t, languages) }) : undefined}
      />
      <FactRow
        icon={CalendarDays}
        text={t('people.joined', { day: formatDayOf(person.createdAt, locale) })}
      />
    </Card>
  );
}

function ConcernsSection({ concerns }: Pick<Person, 'concerns'>) {
  const { t, locale } = useI18n();
  if (concerns.length === 0) return null;
  return (
    <Section title={t('people.concerns')}>
      {concerns.map(({ id, status, createdAt }) => (
        <ListRow key={id} title={formatDayOf(createdAt, locale)} href={`/coordinate/concerns/${id}`}>
          <ConcernStatusTag status={status} />
        </ListRow>
      ))}
    </Section>
  );
}

export function PersonScreen({ personId }: { personId: string }) {
  const { t } = useI18n();
  const history = useApiList('/api/people/{id}', { path: { id: personId } });
  const person = history.data;
  return (
    <ListScreen
      title={person?.displayName ?? t('people.personTitle')}
      backHref="/coordinate/people"
      list={history}
      getKey={(entry) => entry.id}
      renderItem={(entry) => <HistoryRow entry={entry} />}
      empty={null}
    >
      {person && (
        <Stack gap="xl">
          <ProfileCard person={person} />
          <ConcernsSection concerns={person.concerns} />
          <DbsSection person={person} />
          <AccountSection person={person} />
          <HistorySummary person={person} />
        </Stack>
      )}
    </ListScreen>
  );
}
