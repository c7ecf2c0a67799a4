import { useEffect, useEffectEvent, useState, type ComponentType } from 'react';
import type { MapProps } from '../map';

/** Downloads MapLibre on mount. Unlike `React.lazy`, it retries a failed download on the next mount. */
export function BrowserMap(props: MapProps) {
  const [library, setLibrary] = useState<{ MaplibreMap: ComponentType<MapProps> }>();
  const reportError = useEffectEvent(props.onError);

  useEffect(() => {
    import('./maplibre-map').then(
      ({ MaplibreMap }) => setLibrary({ MaplibreMap }),
      () => reportError(),
    );
  }, []);

  return library ? <library.MaplibreMap {...props} /> : null;
}
