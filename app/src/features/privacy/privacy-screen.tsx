import ExternalLink from 'lucide-react-native/icons/external-link';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Trash from 'lucide-react-native/icons/trash';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import { ContactRows } from '../../components/contact-rows';
import { LanguageSwitch } from '../../components/language-switch';
import { useApiQuery } from '../../data/use-api-query';
import { useSession } from '../../data/use-session';
import { useDevice } from '../../device/use-device';
import { useI18n } from '../../i18n/use-i18n';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FactRow } from '../../ui/fact-row';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { formatRetentionPeriods } from './retention-periods';
import { StatementSection } from './statement-section';

const SECTIONS = ['stored', 'purposes', 'readers', 'retention', 'rights'] as const;
const REGULATOR_URL = 'https://ico.org.uk/make-a-complaint/';

function ControllerSection() {
  const { t } = useI18n();
  const { openUrl } = useDevice();
  const { name, contactEmail = null, contactPhone = null } = useApiQuery('/api/community', {}).data ?? {};
  return (
    <Section title={t('privacy.controller.title')}>
      <Card>
        <Text>{t('privacy.controller.message')}</Text>
        {name ? <FactRow bold icon={Users} text={name} direction="auto" /> : null}
        <ContactRows phone={contactPhone} email={contactEmail} />
        <Text>{t('privacy.controller.complaints')}</Text>
        <Button
          variant="quiet"
          icon={ExternalLink}
          label={t('privacy.controller.regulator')}
          onPress={() => openUrl(REGULATOR_URL)}
        />
      </Card>
    </Section>
  );
}

export function PrivacyScreen() {
  const { t } = useI18n();
  const { user } = useSession();
  const periods = formatRetentionPeriods(t);
  return (
    <Screen title={t('privacy.title')} overline={!user && <LanguageSwitch />}>
      <Stack gap="xl">
        <Card tone="success">
          <FactRow icon={MegaphoneOff} text={t('privacy.summary.noAdverts')} />
          <FactRow icon={MapPinOff} text={t('privacy.summary.noTracking')} />
          <FactRow icon={UserCheck} text={t('privacy.summary.control')} />
        </Card>
        {SECTIONS.map((section) => (
          <StatementSection
            key={section}
            title={t(`privacy.headings.${section}`)}
            statements={t(`privacy.${section}`, { ...periods, returnObjects: true })}
          />
        ))}
        <ControllerSection />
        <ListRow danger icon={Trash} title={t('privacy.deletion.title')} href="/delete-account" />
      </Stack>
    </Screen>
  );
}
