import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../i18n/error-message';
import { useI18n } from '../i18n/use-i18n';
import { Button } from './button';
import { FactRow } from './fact-row';
import type { IconSource } from './icon';
import { Stack } from './layout';
import { Text } from './text';
import { radius, spacing, tones, useColors, type Tone } from './theme';
import { useAnnouncement } from './use-announcement';

const TONE_ICONS: Partial<Record<Tone, IconSource>> = { success: CircleCheck, danger: CircleAlert };

const ALERT_PROPS = { role: 'alert' } as const;
// `useAnnouncement` speaks a status, so as a live region it could be heard twice.
const STATUS_PROPS = { role: 'status', 'aria-live': 'off' } as const;

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconSource;
  /** Set to false for a permanent note, which is neither a result nor an error. */
  announced?: boolean;
  /** Buttons below the message. */
  children?: ReactNode;
}

export function Banner({ message, title, tone = 'info', icon, announced = true, children }: BannerProps) {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  const isAlert = tone === 'danger';
  const spokenText = [title, message].filter(Boolean).join('. ');
  useAnnouncement(announced ? spokenText : undefined, isAlert ? 'assertive' : 'polite');
  return (
    <Stack style={{ padding: spacing.md, borderRadius: radius.control, backgroundColor: colors[background] }}>
      <Stack {...(announced && (isAlert ? ALERT_PROPS : STATUS_PROPS))}>
        <FactRow
          icon={icon ?? TONE_ICONS[tone] ?? Info}
          text={title ?? message}
          bold={title !== undefined}
          color={foreground}
        >
          {title !== undefined && <Text>{message}</Text>}
        </FactRow>
      </Stack>
      {children}
    </Stack>
  );
}

/** Shows a failed request or a rejected rule in the reader's language. Renders nothing without `error`. */
export function ErrorBanner({ error, onRetry }: { error: unknown; onRetry?: () => unknown }) {
  const { t } = useI18n();
  if (!error) return null;
  return (
    <Banner tone="danger" message={getErrorMessage(t, error)}>
      {onRetry && <Button label={t('common.retry')} onPress={onRetry} />}
    </Banner>
  );
}
