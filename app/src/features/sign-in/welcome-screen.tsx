import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ContactForm, type ContactFormProps } from '../../components/contact-form';
import { LanguageSwitch } from '../../components/language-switch';
import { useReturnsToTask } from '../../components/use-returns-to-task';
import { useCodeChannels } from '../../data/one-time-codes';
import { useCommunityName } from '../../data/use-community-name';
import { useI18n } from '../../i18n/use-i18n';
import { Button } from '../../ui/button';
import { useIsNarrowLayout } from '../../ui/font-scale';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { StreetIllustration } from './street-illustration';

export function WelcomeScreen(props: Omit<ContactFormProps, 'channel'>) {
  const { t } = useI18n();
  const returnsToTask = useReturnsToTask();
  const isNarrow = useIsNarrowLayout();
  const channels = useCodeChannels();
  const communityName = useCommunityName();
  const onlyChannel = channels?.length === 1 ? channels[0] : undefined;

  return (
    <Screen
      title={t('account.welcome.title')}
      subtitle={t(returnsToTask ? 'account.welcome.taskLink' : 'account.welcome.subtitle')}
      backHref={null}
      overline={
        <Stack gap="lg">
          <LanguageSwitch />
          {/* With very large text, the picture would push the whole form off the screen. */}
          {!isNarrow && <StreetIllustration />}
        </Stack>
      }
    >
      <ContactForm {...props} channel={onlyChannel ?? 'any'} />
      <Stack gap="none" align="center">
        <Button variant="quiet" icon={ShieldCheck} label={t('privacy.title')} href="/privacy" />
        <Text variant="small" color="muted" align="center">
          {t('account.welcome.free')}
        </Text>
        {communityName ? (
          <Text bold variant="small" color="fruit" align="center" direction="auto">
            {communityName}
          </Text>
        ) : null}
      </Stack>
    </Screen>
  );
}
