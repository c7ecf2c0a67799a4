import { CATEGORIES } from '@volunteer/core/categories';
import type { TaskFilter } from '@volunteer/core/schemas/tasks';
import { addDays, type Day } from '@volunteer/core/time/london';
import X from 'lucide-react-native/icons/x';
import { memo, useState, type SetStateAction } from 'react';
import { CATEGORY_ICONS } from '../../../components/category-tile';
import { formatRelativeDay } from '../../../i18n/format';
import { useI18n } from '../../../i18n/use-i18n';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Checkbox } from '../../../ui/checkbox';
import { SingleSelectChips } from '../../../ui/chips';
import { DeferredMount } from '../../../ui/deferred';
import { Row, Stack } from '../../../ui/layout';
import { DayField } from '../../../ui/picker-fields';
import { Tag } from '../../../ui/tag';

const ANY = 'any';
const OTHER_DAY = 'other';

interface FilterProps {
  filter: TaskFilter;
  today: Day;
  onChange: (update: SetStateAction<TaskFilter>) => void;
}

function DayFilter({ filter, today, onChange }: FilterProps) {
  const { t } = useI18n();
  const tomorrow = addDays(today, 1);
  const [isPickerVisible, setIsPickerVisible] = useState(![undefined, today, tomorrow].includes(filter.day));

  function selectOption(value: string) {
    setIsPickerVisible(value === OTHER_DAY);
    if (value !== OTHER_DAY) onChange({ ...filter, day: value === ANY ? undefined : value });
  }

  return (
    <Stack>
      <SingleSelectChips
        label={t('common.taskDay')}
        options={[
          { value: ANY, label: t('tasks.filters.anyDay') },
          { value: today, label: t('common.today') },
          { value: tomorrow, label: t('common.tomorrow') },
          { value: OTHER_DAY, label: t('tasks.filters.otherDay') },
        ]}
        value={isPickerVisible ? OTHER_DAY : (filter.day ?? ANY)}
        onChange={selectOption}
      />
      {isPickerVisible && <OtherDayField filter={filter} today={today} onChange={onChange} />}
    </Stack>
  );
}

function OtherDayField({ filter, today, onChange }: FilterProps) {
  const { t } = useI18n();
  // A typed day can be out of range, so the field holds its own value.
  const [typedDay, setTypedDay] = useState(filter.day ?? null);
  const maxDay = addDays(today, 2 * 365);
  const isInRange = (day: Day) => day >= today && day <= maxDay;

  function changeDay(day: Day | null) {
    setTypedDay(day);
    onChange({ ...filter, day: day && isInRange(day) ? day : undefined });
  }

  return (
    <DayField
      label={t('tasks.filters.chooseDay')}
      error={typedDay && !isInRange(typedDay) ? t('tasks.filters.dayOutOfRange') : undefined}
      minDay={today}
      maxDay={maxDay}
      value={typedDay}
      onChange={changeDay}
    />
  );
}

type CategoryFilterProps = Pick<TaskFilter, 'category'> & Pick<FilterProps, 'onChange'>;

// Memoized, so that a tap on another filter does not render its chips again.
const CategoryFilter = memo(function CategoryFilter({ category, onChange }: CategoryFilterProps) {
  const { t } = useI18n();
  const options = CATEGORIES.map((value) => ({
    value,
    label: t(`tasks.filters.categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
  return (
    <SingleSelectChips
      label={t('tasks.filters.category')}
      options={[{ value: ANY, label: t('tasks.filters.anyCategory') }, ...options]}
      value={category ?? ANY}
      onChange={(value) => onChange((filter) => ({ ...filter, category: value === ANY ? undefined : value }))}
    />
  );
});

export function FilterPanel({ filter, today, onChange, onClose }: FilterProps & { onClose: () => void }) {
  const { t } = useI18n();
  return (
    <Card gap="lg" accessibilityLabel={t('tasks.filters.title')}>
      <DayFilter filter={filter} today={today} onChange={onChange} />
      <DeferredMount>
        <CategoryFilter category={filter.category} onChange={onChange} />
        <Stack gap="xs">
          <Checkbox
            label={t('tasks.filters.fitsAvailability')}
            value={filter.fitsAvailability ?? false}
            onChange={(fitsAvailability) => onChange({ ...filter, fitsAvailability })}
          />
          <Checkbox
            label={t('tasks.filters.widen')}
            hint={t('tasks.filters.widenHint')}
            value={filter.widen ?? false}
            onChange={(widen) => onChange({ ...filter, widen })}
          />
        </Stack>
        <Button label={t('common.done')} onPress={onClose} />
      </DeferredMount>
    </Card>
  );
}

/** Names the active filters while the panel is closed. */
export function FilterSummary({ filter, today, onChange }: FilterProps) {
  const { t, locale } = useI18n();
  const labels = [
    filter.day && formatRelativeDay(t, locale, filter.day, today),
    filter.category && t(`common.categories.${filter.category}`),
    filter.fitsAvailability && t('tasks.filters.fitsAvailability'),
    filter.widen && t('tasks.filters.widen'),
  ].filter((label) => typeof label === 'string');
  if (labels.length === 0) return null;
  return (
    <Row wrap justify="space-between">
      <Row wrap style={{ flexShrink: 1 }}>
        {labels.map((label) => (
          <Tag key={label} label={label} />
        ))}
      </Row>
      <Button variant="quiet" icon={X} label={t('tasks.filters.clear')} onPress={() => onChange({})} />
    </Row>
  );
}
