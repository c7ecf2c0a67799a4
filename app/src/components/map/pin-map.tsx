import type { Translator } from '@volunteer/core/messages/translator';
import type { Basemap } from '@volunteer/core/schemas/map';
import type { TaskPin } from '@volunteer/core/schemas/tasks';
import { isolateLeftToRight } from '@volunteer/core/text/bidi';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { useDeferredValue, useMemo, useState } from 'react';
import type { MapMarker, TravelArea } from '../../device/map';
import { isInView, type Size } from '../../device/map-geometry';
import { useDevice } from '../../device/use-device';
import { useI18n } from '../../i18n/use-i18n';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { RadioGroup } from '../../ui/radio-group';
import { Text } from '../../ui/text';
import { sizes, useColors } from '../../ui/theme';
import { MapFrame } from './map-frame';
import { PinBadge } from './pin-badge';
import { canExpandCluster, clusterPins, type PinCluster } from './pin-clusters';
import { useMapCamera } from './use-map-camera';

export interface PinMapProps {
  pins: TaskPin[];
  selectedPostcode?: string;
  basemap: Basemap;
  travelArea: TravelArea | null;
  size: Size;
  onSelect: (pin: TaskPin) => void;
  /** The map cannot be shown, so the parent shows the list instead. */
  onError: () => void;
}

function getClusterLabel(t: Translator, { pins, taskCount }: PinCluster): string {
  const { areaName, areaPostcode } = pins[0];
  const tasks = t('common.taskCount', { count: taskCount });
  return pins.length === 1
    ? t('map.pinLabel', { areaName, areaPostcode, tasks })
    : t('map.clusterLabel', { areaName, tasks });
}

export function PinMap({ pins, selectedPostcode, onSelect, ...mapProps }: PinMapProps) {
  const { travelArea, size } = mapProps;
  const { t } = useI18n();
  const device = useDevice();
  const colors = useColors();
  const { camera, showOverview, changeZoom, zoomToPins, ...cameraProps } = useMapCamera(
    pins,
    travelArea,
    size,
  );
  const [credits, setCredits] = useState('');
  // Deferred, so that the map starts to move before thousands of pins are clustered again.
  const markerCamera = useDeferredValue(camera);
  const clusters = useMemo(() => clusterPins(pins, markerCamera.zoom), [pins, markerCamera.zoom]);
  const visibleClusters = clusters.filter((cluster) => isInView(cluster.position, markerCamera, size));
  const selectedCluster = clusters.find((cluster) =>
    cluster.pins.some((pin) => pin.areaPostcode === selectedPostcode),
  );
  const overlappingPins = selectedCluster && !canExpandCluster(selectedCluster) ? selectedCluster.pins : [];

  function createMarker(cluster: PinCluster): MapMarker {
    const { position, taskCount } = cluster;
    const [firstPin] = cluster.pins;
    const isSelected = cluster === selectedCluster;
    return {
      key: `${position.lat},${position.lng}`,
      position,
      isSelected,
      label: getClusterLabel(t, cluster),
      content: (
        <PinBadge
          taskCount={taskCount}
          areaName={firstPin.areaName}
          isCluster={cluster.pins.length > 1}
          isSelected={isSelected}
        />
      ),
      onPress() {
        if (canExpandCluster(cluster)) zoomToPins(cluster.pins);
        else onSelect(firstPin);
      },
    };
  }

  function selectPostcode(postcode: string) {
    const selectedPin = pins.find((pin) => pin.areaPostcode === postcode);
    if (selectedPin) onSelect(selectedPin);
  }

  return (
    <>
      <MapFrame height={size.height} credits={credits}>
        <device.Map
          {...mapProps}
          {...cameraProps}
          label={t('map.label')}
          colors={colors}
          markers={visibleClusters.map(createMarker)}
          onCreditsChange={setCredits}
        />
      </MapFrame>
      <Row wrap gap="md" style={{ rowGap: 0 }}>
        <Button variant="quiet" icon={Plus} label={t('map.zoomIn')} onPress={() => changeZoom(1)} />
        <Button variant="quiet" icon={Minus} label={t('map.zoomOut')} onPress={() => changeZoom(-1)} />
        <Button variant="quiet" icon={Scan} label={t('map.resetView')} onPress={showOverview} />
      </Row>
      {travelArea && (
        <Row>
          <Icon icon={CircleDashed} color="primary" size={sizes.smallIcon} />
          <Text variant="small" color="muted">
            {t('map.travelArea', { radiusKm: travelArea.radiusKm })}
          </Text>
        </Row>
      )}
      {selectedPostcode !== undefined && overlappingPins.length > 1 && (
        <RadioGroup
          label={t('map.choosePostcode')}
          value={selectedPostcode}
          onChange={selectPostcode}
          options={overlappingPins.map((pin) => ({
            value: pin.areaPostcode,
            label: isolateLeftToRight(pin.areaPostcode),
            hint: t('common.taskCount', { count: pin.taskCount }),
          }))}
        />
      )}
    </>
  );
}
