import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useDevice } from '../../device/use-device';
import { useI18n } from '../../i18n/use-i18n';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useAction } from '../../ui/use-action';

/** Shares the app's address. Anyone who opens it can create an account. */
export function InviteButton() {
  const { t } = useI18n();
  const device = useDevice();
  const [isCopied, setIsCopied] = useState(false);
  const share = useAction(async () => {
    const outcome = await device.shareText(t('safeguarding.invitation.message', { url: device.serverUrl }));
    setIsCopied(outcome === 'copied');
  });

  return (
    <>
      <ErrorBanner error={share.error} />
      {isCopied && <Banner tone="success" message={t('outreach.share.copied')} />}
      <Button icon={UserPlus} label={t('safeguarding.invitation.label')} onPress={share.run} />
    </>
  );
}
