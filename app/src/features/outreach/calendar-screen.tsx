import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useCreateFeed, useRevokeFeed } from '../../data/outreach';
import { useApiQuery } from '../../data/use-api-query';
import { useDevice } from '../../device/use-device';
import { useI18n } from '../../i18n/use-i18n';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ConfirmButton } from '../../ui/confirmation';
import { FactRow } from '../../ui/fact-row';
import { Screen } from '../../ui/screen';
import { QueryView } from '../../ui/states';
import { TextField } from '../../ui/text-field';
import { useAction } from '../../ui/use-action';

function FeedLink({ url, onRevoked }: { url: string; onRevoked: () => void }) {
  const { t } = useI18n();
  const { copyText } = useDevice();
  const revokeFeed = useRevokeFeed(onRevoked);
  const [isCopied, setIsCopied] = useState(false);
  const copy = useAction(async () => {
    await copyText(url);
    setIsCopied(true);
  });
  return (
    <>
      <TextField
        readOnly
        selectTextOnFocus
        direction="ltr"
        label={t('outreach.calendar.link')}
        hint={t('outreach.calendar.linkHint')}
        value={url}
        onChange={() => undefined}
      />
      <Button icon={Copy} label={t('outreach.calendar.copy')} onPress={copy.run} />
      <ErrorBanner error={copy.error} />
      {isCopied && <Banner tone="success" message={t('outreach.calendar.copied')} />}
      <ConfirmButton
        danger
        label={t('outreach.calendar.revoke')}
        question={t('outreach.calendar.revokeQuestion')}
        message={t('outreach.calendar.revokeMessage')}
        confirmLabel={t('outreach.calendar.revokeConfirm')}
        onConfirm={() => revokeFeed.run()}
      />
    </>
  );
}

function CreateFeedButton() {
  const { t } = useI18n();
  const createFeed = useCreateFeed();
  return (
    <>
      <ErrorBanner error={createFeed.error} />
      <Button variant="filled" label={t('outreach.calendar.create')} onPress={() => createFeed.run()} />
    </>
  );
}

function SubscribeButton({ url }: { url: string }) {
  const { t } = useI18n();
  const { openUrl } = useDevice();
  // Many Android phones have no handler for the webcal scheme, so `openUrl` rejects.
  const subscribe = useAction(() => openUrl(url.replace(/^https?:/, 'webcal:')));
  return (
    <>
      {subscribe.error ? <Banner message={t('outreach.calendar.noCalendarApp')} /> : null}
      <Button variant="filled" label={t('outreach.calendar.subscribe')} onPress={subscribe.run} />
    </>
  );
}

export function CalendarScreen() {
  const { t } = useI18n();
  const query = useApiQuery('/api/me/calendar-feed', {});
  const [wasRevoked, setWasRevoked] = useState(false);
  const feed = query.data;

  return (
    <Screen
      title={t('outreach.calendar.title')}
      subtitle={t('outreach.calendar.subtitle')}
      backHref="/my-tasks"
      footer={feed && (feed.url ? <SubscribeButton url={feed.url} /> : <CreateFeedButton />)}
    >
      <QueryView query={query}>
        {({ url }) => (
          <>
            {wasRevoked && url === null && <Banner tone="success" message={t('outreach.calendar.revoked')} />}
            <Card>
              <FactRow
                icon={CalendarSync}
                text={t('outreach.calendar.updates')}
                hint={t('outreach.calendar.updatesHint')}
              />
              <FactRow
                icon={ShieldCheck}
                text={t('outreach.calendar.noPrivateFields')}
                hint={t('outreach.calendar.noPrivateFieldsHint')}
              />
              <FactRow
                icon={KeyRound}
                text={t('outreach.calendar.secret')}
                hint={t('outreach.calendar.secretHint')}
              />
            </Card>
            {url !== null && <FeedLink url={url} onRevoked={() => setWasRevoked(true)} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
