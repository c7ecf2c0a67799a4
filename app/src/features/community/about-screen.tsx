import { STREET_MAP_CREDIT } from '@volunteer/core/map-credit';
import type { Community } from '@volunteer/core/schemas/community';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Users from 'lucide-react-native/icons/users';
import { ContactRows } from '../../components/contact-rows';
import { LanguageSwitch } from '../../components/language-switch';
import { useApiQuery } from '../../data/use-api-query';
import { useSession } from '../../data/use-session';
import { useDevice } from '../../device/use-device';
import { useI18n } from '../../i18n/use-i18n';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { DateFruit } from '../../ui/date-fruit';
import { FactRow } from '../../ui/fact-row';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { QueryView } from '../../ui/states';
import { Text } from '../../ui/text';

const POSTCODE_LICENCE = {
  name: 'Open Government Licence v3.0',
  url: 'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
};
const STREET_MAP_LICENCE = { name: 'Open Database License', url: 'https://www.openstreetmap.org/copyright' };

function CommunitySection({ name, contactEmail, contactPhone }: Community) {
  const { t } = useI18n();
  if (!name) return null;
  return (
    <Section title={t('community.about.runBy')}>
      <Card>
        <FactRow bold icon={Users} text={name} direction="auto" />
        <ContactRows phone={contactPhone} email={contactEmail} />
      </Card>
    </Section>
  );
}

interface CreditsSectionProps {
  title: string;
  /** The licence prescribes this wording, so it is not translated. */
  credits: string[];
  licence: { name: string; url: string };
}

function CreditsSection({ title, credits, licence }: CreditsSectionProps) {
  const device = useDevice();
  return (
    <Section title={title}>
      <Card gap="sm">
        {credits.map((credit) => (
          <Text key={credit} lang="en" variant="small" align="natural">
            {credit}
          </Text>
        ))}
        <Button
          variant="quiet"
          icon={ExternalLink}
          label={licence.name}
          onPress={() => device.openUrl(licence.url)}
        />
      </Card>
    </Section>
  );
}

export function AboutScreen() {
  const { t } = useI18n();
  const { user } = useSession();
  const query = useApiQuery('/api/about', {});
  return (
    <Screen title={t('community.about.title')} overline={!user && <LanguageSwitch />} backHref="/settings">
      <Card tone="fruit">
        <Row wrap>
          <DateFruit size={56} />
          <Text variant="title" color="fruit">
            {t('common.appName')}
          </Text>
        </Row>
        <Text>{t('community.about.summary')}</Text>
      </Card>
      <QueryView query={query}>
        {({ community, postcodeCredits, servesStreetMap }) => (
          <>
            <CommunitySection {...community} />
            {postcodeCredits.length > 0 && (
              <CreditsSection
                title={t('community.about.postcodeData')}
                credits={postcodeCredits}
                licence={POSTCODE_LICENCE}
              />
            )}
            {servesStreetMap && (
              <CreditsSection
                title={t('community.about.streetMap')}
                credits={[STREET_MAP_CREDIT]}
                licence={STREET_MAP_LICENCE}
              />
            )}
            <Section title={t('community.about.software')}>
              <Card>
                <Text>{t('community.about.softwareCredits')}</Text>
              </Card>
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
