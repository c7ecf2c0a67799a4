import { useLocalSearchParams } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { LanguageSwitch } from '../../components/language-switch';
import { useUnsubscribe } from '../../data/outreach';
import { useSession } from '../../data/use-session';
import { useI18n } from '../../i18n/use-i18n';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FactRow } from '../../ui/fact-row';
import { Screen } from '../../ui/screen';

/** Acts only on a press, because mail scanners open every link and some run its scripts. */
function UnsubscribeForm({ token }: { token: string }) {
  const { t } = useI18n();
  const { user, refreshUser } = useSession();
  const [isUnsubscribed, setIsUnsubscribed] = useState(false);
  const unsubscribe = useUnsubscribe(token, () => {
    setIsUnsubscribed(true);
    if (user) void refreshUser();
  });

  if (isUnsubscribed) return <Banner tone="success" message={t('outreach.unsubscribe.done')} />;
  return (
    <>
      <Card>
        <FactRow icon={BellOff} text={t('outreach.unsubscribe.message')} />
      </Card>
      <ErrorBanner error={unsubscribe.error} />
      <Button variant="filled" label={t('outreach.unsubscribe.confirm')} onPress={() => unsubscribe.run()} />
    </>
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
        <Banner tone="danger" message={t('errors.unsubscribe_link_invalid')} />
      )}
      <Button label={t('outreach.unsubscribe.profile')} href="/profile" />
    </Screen>
  );
}
