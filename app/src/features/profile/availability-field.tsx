import {
  DAY_PARTS,
  WEEKDAYS,
  type Availability,
  type DayPart,
  type Weekday,
} from '@volunteer/core/tasks/availability';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { View } from 'react-native';
import { useI18n } from '../../i18n/use-i18n';
import { MultiSelectChips, ToggleChip } from '../../ui/chips';
import { useEffectiveWidth } from '../../ui/font-scale';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

const PART_ICONS = { morning: Sunrise, afternoon: Sun, evening: Moon };

/** The narrowest window, at the default text size, that fits the grid's headings. */
const MIN_GRID_WIDTH = 320;

interface AvailabilityFieldProps {
  value: Availability;
  onChange: (value: Availability) => void;
}

function AvailabilityGrid({ value, onChange }: AvailabilityFieldProps) {
  const { t, locale } = useI18n();
  // Arabic has no short day names.
  const dayColumnStyle = { width: locale === 'ar' ? '23%' : '17%' } as const;

  function setPeriod(weekday: Weekday, part: DayPart, isFree: boolean) {
    const otherParts = (value[weekday] ?? []).filter((entry) => entry !== part);
    onChange({ ...value, [weekday]: isFree ? [...otherParts, part] : otherParts });
  }

  return (
    <Stack gap="xs" role="group" aria-label={t('account.profile.availability')}>
      <Row gap="xs" align="flex-end" aria-hidden>
        <View style={dayColumnStyle} />
        {DAY_PARTS.map((part) => (
          <Stack key={part} grow>
            <Text variant="small" color="muted" align="center">
              {t(`account.dayParts.${part}`)}
            </Text>
          </Stack>
        ))}
      </Row>
      {WEEKDAYS.map((weekday) => (
        <Row key={weekday} gap="xs">
          <View aria-hidden style={dayColumnStyle}>
            <Text variant="small">{t(`account.shortWeekdays.${weekday}`)}</Text>
          </View>
          {DAY_PARTS.map((part) => (
            <Stack key={part} grow>
              <ToggleChip
                labelHidden
                label={`${t(`account.weekdays.${weekday}`)} ${t(`account.dayParts.${part}`)}`}
                icon={PART_ICONS[part]}
                value={value[weekday]?.includes(part) ?? false}
                onChange={(isFree) => setPeriod(weekday, part, isFree)}
              />
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

function AvailabilityList({ value, onChange }: AvailabilityFieldProps) {
  const { t } = useI18n();
  const options = DAY_PARTS.map((part) => ({
    value: part,
    label: t(`account.dayParts.${part}`),
    icon: PART_ICONS[part],
  }));
  return WEEKDAYS.map((weekday) => (
    <MultiSelectChips
      key={weekday}
      label={t(`account.weekdays.${weekday}`)}
      options={options}
      value={value[weekday] ?? []}
      onChange={(parts) => onChange({ ...value, [weekday]: parts })}
    />
  ));
}

/** A grid of the week, which becomes a list of wrapping chips when the text is too large for columns. */
export function AvailabilityField(props: AvailabilityFieldProps) {
  return useEffectiveWidth() >= MIN_GRID_WIDTH ? (
    <AvailabilityGrid {...props} />
  ) : (
    <AvailabilityList {...props} />
  );
}
