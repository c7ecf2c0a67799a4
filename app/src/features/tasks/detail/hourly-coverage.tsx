import type { Task } from '@volunteer/core/schemas/tasks';
import { hasOverlap, type Slot } from '@volunteer/core/signups/slot';
import { getHourlyCoverage, type HourCoverage } from '@volunteer/core/tasks/coverage';
import { formatTimeRange } from '@volunteer/core/time/format';
import { getMinutesBetween, HOUR } from '@volunteer/core/time/instant';
import { getLondonTime } from '@volunteer/core/time/london';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { formatList } from '../../../i18n/format';
import { useI18n } from '../../../i18n/use-i18n';
import { FactRow } from '../../../ui/fact-row';
import { Field } from '../../../ui/field';
import { useIsNarrowLayout } from '../../../ui/font-scale';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { radius, sizes, spacing, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import type { SlotChoice } from './use-slot-choice';

// An event can last for days, so only the hours this close to the chosen start are listed.
const VISIBLE_RANGE_MINUTES = 12 * HOUR;

/** Returns the periods with the fewest volunteers, or none when every hour has the same number. */
function listLeastCoveredPeriods(hours: HourCoverage[]): Slot[] {
  const minCount = Math.min(...hours.map((hour) => hour.volunteerCount));
  const leastCoveredHours = hours.filter((hour) => hour.volunteerCount === minCount);
  if (leastCoveredHours.length === hours.length) return [];

  const periods: Slot[] = [];
  for (const { slotStart, slotEnd } of leastCoveredHours) {
    const lastPeriod = periods.at(-1);
    if (lastPeriod?.slotEnd === slotStart) lastPeriod.slotEnd = slotEnd;
    else periods.push({ slotStart, slotEnd });
  }
  return periods;
}

/** Shows how many volunteers each hour has. Pressing an hour moves the chosen start to it. */
export function HourlyCoverage({ task, choice }: { task: Task; choice: SlotChoice }) {
  const { t } = useI18n();
  const colors = useColors();
  const isNarrow = useIsNarrowLayout();
  const getOffset = (instant: string) => getMinutesBetween(task.startsAt, instant);
  const hours = useMemo(() => getHourlyCoverage(task), [task]).filter(
    (hour) =>
      getOffset(hour.slotEnd) > choice.minOffset &&
      Math.abs(getOffset(hour.slotStart) - choice.startOffset) < VISIBLE_RANGE_MINUTES,
  );
  const leastCoveredPeriods = listLeastCoveredPeriods(hours);
  const periodLabels = leastCoveredPeriods.map((period) => formatTimeRange(period.slotStart, period.slotEnd));

  return (
    <Field label={t('tasks.hours.coverage')} hint={t('tasks.hours.coverageHint')}>
      <Row wrap gap="xs" align="stretch">
        {hours.map((hour) => {
          const isLeastCovered = leastCoveredPeriods.some((period) => hasOverlap(period, hour));
          const count = hour.volunteerCount;
          return (
            <Touchable
              key={hour.slotStart}
              onPress={() => choice.setStartOffset(getOffset(hour.slotStart))}
              style={[
                styles.hour,
                { flexBasis: isNarrow ? '45%' : '30%' },
                {
                  backgroundColor: isLeastCovered ? colors.fruitSoft : colors.page,
                  borderColor: hasOverlap(hour, choice.slot) ? colors.primary : colors.line,
                },
              ]}
            >
              <Text bold align="center">
                {getLondonTime(hour.slotStart)}
              </Text>
              <Text variant="small" color={isLeastCovered ? 'fruit' : 'muted'} align="center">
                {count === 0 ? t('common.nobody') : t('common.personCount', { count })}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {periodLabels.length > 0 && (
        <FactRow
          icon={HandHeart}
          color="fruit"
          text={t('tasks.hours.leastCovered', { hours: formatList(t, periodLabels) })}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  hour: {
    flexGrow: 1,
    paddingVertical: spacing.xs,
    borderWidth: sizes.controlBorder,
    borderRadius: radius.control,
  },
});
