import type { TaskFilter, TaskPin } from '@volunteer/core/schemas/tasks';
import { isolateText } from '@volunteer/core/text/bidi';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { TaskMap } from '../../../components/task-map';
import { useTaskPins } from '../../../data/tasks';
import { useI18n } from '../../../i18n/use-i18n';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { LoadingState } from '../../../ui/states';

interface MapSectionProps {
  filter: TaskFilter;
  selectedPin: TaskPin | undefined;
  onSelect: (pin: TaskPin | undefined) => void;
}

/** The list stays below the map, so it is what remains when the map fails. */
export function MapSection({ filter, selectedPin, onSelect }: MapSectionProps) {
  const { t } = useI18n();
  const pins = useTaskPins(filter);
  const [hasMapFailed, setHasMapFailed] = useState(false);

  function renderMap() {
    if (hasMapFailed || pins.error) return <Banner message={t('map.unavailable')} />;
    if (!pins.data) return <LoadingState />;
    return (
      <TaskMap
        pins={pins.data.items}
        selectedPostcode={selectedPin?.areaPostcode}
        onSelect={onSelect}
        onError={() => setHasMapFailed(true)}
      />
    );
  }

  return (
    <>
      {renderMap()}
      {selectedPin && (
        <Banner
          tone="neutral"
          icon={MapPin}
          message={t('tasks.selectedArea', { area: isolateText(selectedPin.areaName) })}
        >
          <Button label={t('tasks.allAreas')} onPress={() => onSelect(undefined)} />
        </Banner>
      )}
    </>
  );
}
