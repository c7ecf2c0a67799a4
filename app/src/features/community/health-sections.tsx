import type { Setup } from '@volunteer/core/schemas/community';
import type { DeliveryStatus } from '@volunteer/core/schemas/delivery';
import { formatDayAndTime } from '@volunteer/core/time/format';
import { isAfter } from '@volunteer/core/time/instant';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Globe from 'lucide-react-native/icons/globe';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useI18n } from '../../i18n/use-i18n';
import { Card } from '../../ui/card';
import { FactRow } from '../../ui/fact-row';
import { Section } from '../../ui/section';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';

const CHANNEL_ICONS = { email: Mail, sms: MessageSquare, expo: Smartphone, web: Globe };

const CHANNEL_STATE_STYLES = {
  working: { tone: 'success', icon: CircleCheck },
  failing: { tone: 'danger', icon: CircleAlert },
  unused: { tone: 'info', icon: Hourglass },
  notConfigured: { tone: 'neutral', icon: CircleMinus },
} as const;

function getChannelState(
  { channel, configured, lastSentAt }: DeliveryStatus['channels'][number],
  failures: DeliveryStatus['failures'],
): keyof typeof CHANNEL_STATE_STYLES {
  if (!configured) return 'notConfigured';
  const hasFailedSinceLastSend = failures.some(
    (failure) => failure.channel === channel && (!lastSentAt || isAfter(failure.lastFailedAt, lastSentAt)),
  );
  if (hasFailedSinceLastSend) return 'failing';
  return lastSentAt ? 'working' : 'unused';
}

export function SweepSection({ sweep: { isStalled, lastSweepAt } }: Pick<Setup, 'sweep'>) {
  const { t, locale } = useI18n();
  const lastRun = lastSweepAt
    ? t('community.sweep.lastRun', { when: formatDayAndTime(lastSweepAt, locale) })
    : undefined;
  return (
    <Section title={t('community.sweep.title')}>
      {isStalled ? (
        <Card tone="danger">
          <FactRow
            bold
            icon={CircleAlert}
            color="danger"
            text={t('community.sweep.stalled')}
            hint={lastRun}
          />
          <Text>{t('community.sweep.stalledHint')}</Text>
        </Card>
      ) : (
        <Card tone="success">
          <FactRow
            bold
            icon={CircleCheck}
            color="primary"
            text={t('community.sweep.running')}
            hint={lastRun}
          />
        </Card>
      )}
    </Section>
  );
}

export function ChannelsSection({ delivery }: Pick<Setup, 'delivery'>) {
  const { t, locale } = useI18n();
  return (
    <Section title={t('community.channels.title')} hint={t('community.channels.hint')}>
      <Card gap="lg">
        {delivery.channels.map((status) => {
          const { channel, lastSentAt } = status;
          const state = getChannelState(status, delivery.failures);
          return (
            <FactRow
              key={channel}
              bold
              icon={CHANNEL_ICONS[channel]}
              text={t(`community.channels.names.${channel}`)}
              hint={
                lastSentAt
                  ? t('community.channels.lastSent', { when: formatDayAndTime(lastSentAt, locale) })
                  : undefined
              }
            >
              <Tag {...CHANNEL_STATE_STYLES[state]} label={t(`community.channels.states.${state}`)} />
            </FactRow>
          );
        })}
      </Card>
    </Section>
  );
}

export function FailuresSection({ delivery: { failures } }: Pick<Setup, 'delivery'>) {
  const { t, locale } = useI18n();
  const hasFailures = failures.length > 0;
  return (
    <Section
      title={t('community.failures.title')}
      hint={hasFailures ? t('community.failures.hint') : undefined}
    >
      <Card gap="lg">
        {!hasFailures && <FactRow icon={CircleCheck} text={t('community.failures.none')} />}
        {failures.map(({ channel, reason, count, lastFailedAt }) => (
          <FactRow
            key={`${channel} ${reason}`}
            bold
            icon={CHANNEL_ICONS[channel]}
            text={t('community.failures.summary', {
              channel: t(`community.channels.names.${channel}`),
              count,
            })}
            hint={t('community.failures.latest', { when: formatDayAndTime(lastFailedAt, locale) })}
          >
            <Text variant="small" direction="ltr" selectable>
              {reason}
            </Text>
          </FactRow>
        ))}
      </Card>
    </Section>
  );
}
