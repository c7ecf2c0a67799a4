import type { TodayTask } from '@volunteer/core/schemas/tasks';
import { UNFINISHED_STATUSES } from '@volunteer/core/signups/status';
import { formatDayAndTimeRange, formatTimeRange, spansMidnight } from '@volunteer/core/time/format';
import { getLondonDay } from '@volunteer/core/time/london';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCheckInQueue } from '../data/use-check-in-queue';
import { useNow } from '../data/use-now';
import { formatRelativeDay } from '../i18n/format';
import { useI18n } from '../i18n/use-i18n';
import { Banner } from '../ui/banner';
import { Card } from '../ui/card';
import { useIsNarrowLayout } from '../ui/font-scale';
import { Icon } from '../ui/icon';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { AttendanceStep } from './attendance-step';
import { AddressRow, PartnerRow, RecipientPhoneRow } from './private-rows';
import { getSafetyWarning } from './safety-warning';

export function TodayCard({ task }: { task: TodayTask }) {
  const { t, locale } = useI18n();
  const today = getLondonDay(useNow());
  const mySignup = useCheckInQueue().applyQueue(task.mySignup);
  const { slotStart, slotEnd } = mySignup;
  const warning = getSafetyWarning(t, { ...task, mySignup });
  const isNarrow = useIsNarrowLayout();
  const timeParts = spansMidnight(slotStart, slotEnd)
    ? [formatDayAndTimeRange(slotStart, slotEnd, locale)]
    : [formatRelativeDay(t, locale, getLondonDay(slotStart), today), formatTimeRange(slotStart, slotEnd)];

  return (
    <Card tone="success" highlighted gap="lg" accessibilityLabel={task.title}>
      <Stack>
        <Touchable href={`/tasks/${task.id}`}>
          <Stack gap="xs">
            <Row justify="space-between">
              <Text bold color="primary">
                {timeParts.join(isNarrow ? '\n' : ' · ')}
              </Text>
              <Icon icon={ChevronRight} color="primary" />
            </Row>
            <Text variant="title" direction="auto">
              {task.title}
            </Text>
          </Stack>
        </Touchable>
        {warning && <Banner {...warning} />}
        {/* With very large text, the address would push the button off the screen. */}
        {isNarrow && <AttendanceStep task={task} />}
        {UNFINISHED_STATUSES.includes(mySignup.status) && (
          <>
            <PartnerRow task={task} />
            <AddressRow task={task} />
            <RecipientPhoneRow task={task} />
          </>
        )}
      </Stack>
      {!isNarrow && <AttendanceStep task={task} />}
    </Card>
  );
}
