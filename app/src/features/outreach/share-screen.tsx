import { useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { LOCALE_OPTIONS } from '../../components/language-switch';
import { useApiQuery } from '../../data/use-api-query';
import { useDevice } from '../../device/use-device';
import { useI18n } from '../../i18n/use-i18n';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { SingleSelectChips } from '../../ui/chips';
import { Screen } from '../../ui/screen';
import { QueryView } from '../../ui/states';
import { Text } from '../../ui/text';
import { useAction } from '../../ui/use-action';

function ShareActions({ message }: { message: string }) {
  const { t } = useI18n();
  const { shareText, copyText } = useDevice();
  const [isCopied, setIsCopied] = useState(false);
  const share = useAction(async () => setIsCopied((await shareText(message)) === 'copied'));
  const copy = useAction(async () => {
    await copyText(message);
    setIsCopied(true);
  });
  return (
    <>
      <ErrorBanner error={share.error ?? copy.error} />
      {isCopied && <Banner tone="success" message={t('outreach.share.copied')} />}
      <Button variant="filled" icon={Share2} label={t('outreach.share.send')} onPress={share.run} />
      <Button icon={Copy} label={t('outreach.share.copy')} onPress={copy.run} />
    </>
  );
}

export function ShareScreen() {
  const { t, locale } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [messageLocale, setMessageLocale] = useState(locale);
  const query = useApiQuery('/api/tasks/{id}/share', { path: { id } });
  const message = query.data?.messages[messageLocale];

  return (
    <Screen
      title={t('outreach.share.title')}
      backHref={`/tasks/${id}`}
      onRefresh={query.refresh}
      footer={message ? <ShareActions key={message} message={message} /> : null}
    >
      <QueryView query={query}>
        {({ hasDetails }) => (
          <>
            <SingleSelectChips
              label={t('outreach.share.language')}
              options={LOCALE_OPTIONS}
              value={messageLocale}
              onChange={setMessageLocale}
            />
            <Card>
              <Text selectable align="natural" lang={messageLocale}>
                {message}
              </Text>
            </Card>
            {!hasDetails && (
              <Banner announced={false} icon={ShieldCheck} message={t('outreach.share.withoutDetails')} />
            )}
            <Text color="muted">{t('outreach.share.hint')}</Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
