import { getResendDelaySeconds } from '@volunteer/core/accounts/codes';
import type { Instant } from '@volunteer/core/time/instant';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useState } from 'react';
import { useDataClient } from '../data/data-client';
import { useI18n } from '../i18n/use-i18n';
import { Button } from '../ui/button';
import { Stack } from '../ui/layout';
import { Text } from '../ui/text';

export function ResendCodeButton({ sentAt, onPress }: { sentAt: Instant; onPress: () => unknown }) {
  const { t } = useI18n();
  const { clock } = useDataClient();
  const [now, setNow] = useState(clock.getNow);
  const seconds = getResendDelaySeconds(sentAt, now);
  const isWaiting = seconds > 0;

  // `useNow` ticks too slowly for a countdown in seconds.
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(() => setNow(clock.getNow()), 1000);
    return () => clearInterval(timer);
  }, [clock, isWaiting]);

  return (
    <Stack gap="sm">
      {isWaiting && (
        <Text role="timer" variant="small" color="muted">
          {t('account.code.resendIn', { count: seconds })}
        </Text>
      )}
      <Button icon={RotateCw} label={t('account.code.resend')} disabled={isWaiting} onPress={onPress} />
    </Stack>
  );
}
