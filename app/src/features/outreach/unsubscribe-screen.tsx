import { useLocalSearchParams } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import Signpost from 'lucide-react-native/icons/signpost';
import { useState } from 'react';
import { LanguageSwitch } from '../../components/language-switch';
import { useUnsubscribe } from '../../data/outreach';
import { useSession } from '../../data/use-session';
import { useI18n } from '../../i18n/use-i18n';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { EmptyState, SuccessState } from '../../ui/states';

function ProfileLink() {
  const { t } = useI18n();
  return <Button label={t('outreach.unsubscribe.profile')} href="/profile" />;
}

/** Acts only on a press, because mail scanners open every link and some run its scripts. */
function UnsubscribeForm({ token }: { token: string }) {
  const { t } = useI18n();
  const { user, refreshUser } = useSession();
  const [isUnsubscribed, setIsUnsubscribed] = useState(false);
  const unsubscribe = useUnsubscribe(token, () => {
    setIsUnsubscribed(true);
    if (user) void refreshUser();
  });

  if (isUnsubscribed) {
    return (
      <SuccessState message={t('outreach.unsubscribe.done')}>
        <ProfileLink />
      </SuccessState>
    );
  }
  return (
    <EmptyState icon={BellOff} message={t('outreach.unsubscribe.message')}>
      <ErrorBanner error={unsubscribe.error} />
      <Button variant="filled" label={t('outreach.unsubscribe.confirm')} onPress={() => unsubscribe.run()} />
      <ProfileLink />
    </EmptyState>
  );
}

export function UnsubscribeScreen() {
  const { t } = useI18n();
  const { user } = useSession();
  const { token } = useLocalSearchParams<{ token?: string }>();
  return (
    <Screen title={t('outreach.unsubscribe.title')} overline={!user && <LanguageSwitch />} backHref={null}>
      {token ? (
        <UnsubscribeForm token={token} />
      ) : (
        <EmptyState icon={Signpost} message={t('errors.unsubscribe_link_invalid')}>
          <ProfileLink />
        </EmptyState>
      )}
    </Screen>
  );
}
