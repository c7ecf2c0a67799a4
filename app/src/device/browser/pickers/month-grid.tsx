import { WEEKDAYS } from '@volunteer/core/tasks/availability';
import { formatDay } from '@volunteer/core/time/format';
import { addDays, getWeekdayIndex, type Day } from '@volunteer/core/time/london';
import { addMonths, listMonthDays } from '@volunteer/core/time/months';
import type { Ref } from 'react';
import { StyleSheet, View, type NativeSyntheticEvent } from 'react-native';
import { useI18n } from '../../../i18n/use-i18n';
import { useEffectiveWidth } from '../../../ui/font-scale';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { radius, sizes, useColors, type ColorName } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

/** Seven 48 px targets and the dialog's margins. In a narrower window, each day names its own weekday. */
const MIN_WIDTH_FOR_WEEKS = 360;
const LABELLED_CELL_WIDTH = 60;
const MAX_WEEK_COUNT = 6;

interface MonthGridProps {
  activeDay: Day;
  activeDayRef: Ref<View>;
  selectedDay: Day | null;
  today: Day;
  isSelectable: (day: Day) => boolean;
  /** Called with the day to which a key moves the focus. */
  onNavigate: (day: Day) => void;
  onSelect: (day: Day) => void;
}

export function MonthGrid(props: MonthGridProps) {
  const { activeDay, activeDayRef, selectedDay, today, isSelectable, onNavigate, onSelect } = props;
  const { t, locale, direction } = useI18n();
  const colors = useColors();
  const windowWidth = useEffectiveWidth();
  const showsWeeks = windowWidth >= MIN_WIDTH_FOR_WEEKS;
  const columnCount = showsWeeks ? WEEKDAYS.length : Math.floor(windowWidth / LABELLED_CELL_WIDTH);
  const getWidth = (cellCount: number) => ({ width: `${(100 * cellCount) / columnCount}%` }) as const;
  const weekdayNames = WEEKDAYS.map((weekday) => t(`account.shortWeekdays.${weekday}`));
  const days = listMonthDays(activeDay);

  function handleKeyDown(event: NativeSyntheticEvent<{ key: string }>) {
    const rightStep = direction === 'rtl' ? -1 : 1;
    const targetDay = {
      ArrowRight: addDays(activeDay, rightStep),
      ArrowLeft: addDays(activeDay, -rightStep),
      ArrowDown: addDays(activeDay, columnCount),
      ArrowUp: addDays(activeDay, -columnCount),
      PageDown: addMonths(activeDay, 1),
      PageUp: addMonths(activeDay, -1),
    }[event.nativeEvent.key];
    if (!targetDay) return;
    event.preventDefault();
    onNavigate(targetDay);
  }

  function getTextColor(day: Day): ColorName {
    if (day === selectedDay) return 'onPrimary';
    return isSelectable(day) ? 'text' : 'outline';
  }

  return (
    <View>
      {showsWeeks && (
        <Row gap="none" aria-hidden>
          {weekdayNames.map((name) => (
            <Text key={name} variant="small" color="muted" align="center" style={getWidth(1)}>
              {name}
            </Text>
          ))}
        </Row>
      )}
      <Row wrap gap="none" onKeyDown={handleKeyDown} style={styles.days}>
        {showsWeeks && <View style={getWidth(getWeekdayIndex(days[0] ?? activeDay))} />}
        {days.map((day, index) => (
          <Touchable
            key={day}
            ref={day === activeDay ? activeDayRef : undefined}
            tabIndex={day === activeDay ? 0 : -1}
            aria-label={formatDay(day, locale)}
            aria-pressed={day === selectedDay}
            aria-current={day === today ? 'date' : undefined}
            disabled={!isSelectable(day)}
            onPress={() => onSelect(day)}
            style={[
              styles.day,
              getWidth(1),
              !showsWeeks &&
                isSelectable(day) && { backgroundColor: colors.sunken, borderColor: colors.card },
              day === today && { borderColor: colors.primary },
              day === selectedDay && { backgroundColor: colors.primary },
            ]}
          >
            {!showsWeeks && (
              <Text variant="small" color={getTextColor(day)}>
                {weekdayNames[getWeekdayIndex(day)]}
              </Text>
            )}
            <Text bold={isSelectable(day)} color={getTextColor(day)}>
              {index + 1}
            </Text>
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // Every month is equally tall, so that the buttons stay under the finger.
  days: { minHeight: MAX_WEEK_COUNT * sizes.target, alignContent: 'flex-start' },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: sizes.controlBorder,
    borderColor: 'transparent',
  },
});
