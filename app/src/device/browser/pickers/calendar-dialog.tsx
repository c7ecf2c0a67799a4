import { formatMonth } from '@volunteer/core/time/format';
import { getLondonDay, type Day } from '@volunteer/core/time/london';
import { addMonths } from '@volunteer/core/time/months';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { Modal, ScrollView, StyleSheet, type View } from 'react-native';
import { useNow } from '../../../data/use-now';
import { useI18n } from '../../../i18n/use-i18n';
import { Button } from '../../../ui/button';
import { useFontScale } from '../../../ui/font-scale';
import { Icon } from '../../../ui/icon';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { radius, spacing, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import type { DayPickerProps } from '../../device';
import { MonthGrid } from './month-grid';

const DIALOG_WIDTH = 366;

interface CalendarDialogProps extends Pick<DayPickerProps, 'label' | 'value' | 'minDay' | 'maxDay'> {
  onSelect: (day: Day) => void;
  onClose: () => void;
}

export function CalendarDialog(props: CalendarDialogProps) {
  const { label, value, minDay = '2000-01-01', maxDay = '2099-12-31', onSelect, onClose } = props;
  const { t, locale, direction } = useI18n();
  const colors = useColors();
  const maxWidth = DIALOG_WIDTH * Math.max(1, useFontScale());
  const today = getLondonDay(useNow());

  function clampDay(day: Day): Day {
    if (day < minDay) return minDay;
    return day > maxDay ? maxDay : day;
  }

  // The day that has the keyboard's tab stop. Its month is the one shown.
  const [activeDay, setActiveDay] = useState(clampDay(value ?? today));
  const activeDayRef = useRef<View>(null);
  const month = formatMonth(activeDay, locale);

  function focusDay(day: Day) {
    flushSync(() => setActiveDay(clampDay(day)));
    activeDayRef.current?.focus();
  }

  function renderMonthButton(monthOffset: -1 | 1) {
    const day = clampDay(addMonths(activeDay, monthOffset));
    const isAtLimit = formatMonth(day, locale) === month;
    return (
      <Touchable
        aria-label={t(monthOffset < 0 ? 'common.calendar.previousMonth' : 'common.calendar.nextMonth')}
        disabled={isAtLimit}
        onPress={() => setActiveDay(day)}
        style={styles.monthButton}
      >
        <Icon icon={monthOffset < 0 ? ChevronLeft : ChevronRight} color={isAtLimit ? 'line' : 'primary'} />
      </Touchable>
    );
  }

  return (
    <Modal
      transparent
      aria-label={label}
      onShow={() => activeDayRef.current?.focus()}
      onRequestClose={onClose}
    >
      <ScrollView style={{ backgroundColor: colors.scrim }} contentContainerStyle={styles.backdrop}>
        <Stack gap="sm" dir={direction} style={[styles.dialog, { maxWidth, backgroundColor: colors.card }]}>
          <Row justify="space-between">
            {renderMonthButton(-1)}
            <Text variant="heading" headingLevel={2} align="center" aria-live="polite">
              {month}
            </Text>
            {renderMonthButton(1)}
          </Row>
          <MonthGrid
            activeDay={activeDay}
            activeDayRef={activeDayRef}
            selectedDay={value}
            today={today}
            isSelectable={(day) => clampDay(day) === day}
            onNavigate={focusDay}
            onSelect={onSelect}
          />
          <Stack style={styles.footer}>
            <Button label={t('common.cancel')} onPress={onClose} />
          </Stack>
        </Stack>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xs },
  dialog: { width: '100%', padding: spacing.sm, borderRadius: radius.card },
  monthButton: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  footer: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
