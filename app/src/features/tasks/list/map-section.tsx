import type { TaskFilter, TaskPin } from '@volunteer/core/schemas/tasks';
import { groupIntoPins } from '@volunteer/core/tasks/pins';
import { isolateText } from '@volunteer/core/text/bidi';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState } from 'react';
import { TaskMap } from '../../../components/task-map';
import { useTaskLocations } from '../../../data/tasks';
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
  const { data: locations, error } = useTaskLocations(filter);
  const pins = useMemo(() => locations && groupIntoPins(locations), [locations]);
  const [hasMapFailed, setHasMapFailed] = useState(false);

  function renderMap() {
    if (hasMapFailed || error) return <Banner message={t('map.unavailable')} />;
    if (!pins) return <LoadingState />;
    return (
      <TaskMap
        pins={pins}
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
