import { useState } from 'react';
import { useDevice } from '../../device/use-device';
import { useI18n } from '../../i18n/use-i18n';
import { useAction } from '../../ui/use-action';

/** Shares the app's address. Anyone who opens it can create an account. */
export function useInvitation() {
  const { t } = useI18n();
  const device = useDevice();
  const [isCopied, setIsCopied] = useState(false);
  const { run, error } = useAction(async () => {
    const outcome = await device.shareText(t('safeguarding.invitation.message', { url: device.serverUrl }));
    setIsCopied(outcome === 'copied');
  });
  return { share: run, error, isCopied };
}
