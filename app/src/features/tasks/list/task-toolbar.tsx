import type { TaskFilter } from '@volunteer/core/schemas/tasks';
import type { Day } from '@volunteer/core/time/london';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useRef, useState, type SetStateAction } from 'react';
import { View } from 'react-native';
import { useI18n } from '../../../i18n/use-i18n';
import { Button } from '../../../ui/button';
import { useIsNarrowLayout } from '../../../ui/font-scale';
import { Column, Row } from '../../../ui/layout';
import { SegmentedControl } from '../../../ui/segmented-control';
import { FilterPanel, FilterSummary } from './task-filters';

export type TaskView = 'list' | 'map';

interface TaskToolbarProps {
  view: TaskView;
  filter: TaskFilter;
  today: Day;
  onViewChange: (view: TaskView) => void;
  onFilterChange: (update: SetStateAction<TaskFilter>) => void;
}

/** Holds the filter panel's state, so that opening it does not render the list again. */
export function TaskToolbar({ view, filter, today, onViewChange, onFilterChange }: TaskToolbarProps) {
  const { t } = useI18n();
  const [isFilterPanelOpen, setIsFilterPanelOpen] = useState(false);
  const isNarrow = useIsNarrowLayout();
  const filterButtonRef = useRef<View>(null);
  const filterProps = { filter, today, onChange: onFilterChange };

  function closeFilterPanel() {
    setIsFilterPanelOpen(false);
    filterButtonRef.current?.focus();
  }

  return (
    <>
      <Row wrap>
        <Column>
          <SegmentedControl
            label={t('tasks.view.label')}
            options={[
              { value: 'list', label: t('tasks.view.list') },
              { value: 'map', label: t('tasks.view.map') },
            ]}
            value={view}
            onChange={onViewChange}
          />
        </Column>
        <View style={isNarrow && { flexGrow: 1 }}>
          <Button
            ref={filterButtonRef}
            icon={SlidersHorizontal}
            label={t('tasks.filters.title')}
            expanded={isFilterPanelOpen}
            onPress={() => setIsFilterPanelOpen(!isFilterPanelOpen)}
          />
        </View>
      </Row>
      {isFilterPanelOpen ? (
        <FilterPanel {...filterProps} onClose={closeFilterPanel} />
      ) : (
        <FilterSummary {...filterProps} />
      )}
    </>
  );
}
