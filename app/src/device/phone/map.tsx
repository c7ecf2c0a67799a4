import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker, type LatLng, type Region } from 'react-native-maps';
import type { MapProps } from '../map';
import { getSpan, getZoom, MAX_ZOOM, type Camera, type Position, type Size } from '../map-geometry';

// Without a Google Maps key, mounting the map on Android crashes the app.
const CAN_MOUNT_MAP = Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

// react-native-maps has no error callback, so a map that is not ready by then counts as failed.
const READY_TIMEOUT_MS = 10_000;

// Native zoom levels count 256-pixel tiles, and `Camera.zoom` counts 512-pixel ones.
const MAX_NATIVE_ZOOM = MAX_ZOOM + 1;

const MARKER_ANCHOR = { x: 0.5, y: 0.5 };
const TRAVEL_AREA_ALPHA = '14';

function toLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

function toRegion(camera: Camera, size: Size): Region {
  const { latSpan, lngSpan } = getSpan(camera, size);
  return { ...toLatLng(camera.center), latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

function toCamera({ latitude, longitude, longitudeDelta }: Region, size: Size): Camera {
  return { center: { lat: latitude, lng: longitude }, zoom: getZoom(longitudeDelta, size.width) };
}

export function PhoneMap(props: MapProps) {
  const { label, size, targetCamera, colors, markers, travelArea, onCameraChange, onError } = props;
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const reportError = useEffectEvent(onError);
  const moveCamera = useEffectEvent((camera: Camera) =>
    mapRef.current?.animateToRegion(toRegion(camera, size)),
  );

  useEffect(() => {
    if (isReady) return;
    const timer = setTimeout(() => reportError(), CAN_MOUNT_MAP ? READY_TIMEOUT_MS : 0);
    return () => clearTimeout(timer);
  }, [isReady]);

  useEffect(() => {
    if (isReady) moveCamera(targetCamera);
  }, [isReady, targetCamera]);

  function handleRegionChange(region: Region): void {
    // Android reports east minus west, which is 0 before layout and negative across the antimeridian.
    if (region.longitudeDelta > 0) onCameraChange(toCamera(region, size));
  }

  if (!CAN_MOUNT_MAP) return null;
  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(targetCamera, size)}
      // eslint-disable-next-line @typescript-eslint/no-deprecated -- Android lacks its replacement.
      maxZoomLevel={MAX_NATIVE_ZOOM}
      showsUserLocation={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={handleRegionChange}
    >
      {travelArea && (
        <Circle
          center={toLatLng(travelArea.center)}
          radius={travelArea.radiusKm * 1000}
          strokeWidth={2}
          strokeColor={colors.primary}
          fillColor={colors.primary + TRAVEL_AREA_ALPHA}
        />
      )}
      {markers.map((marker) => (
        <Marker
          key={marker.key}
          coordinate={toLatLng(marker.position)}
          anchor={MARKER_ANCHOR}
          accessibilityRole="button"
          accessibilityLabel={marker.label}
          accessibilityState={{ selected: marker.isSelected }}
          onPress={marker.onPress}
        >
          {marker.content}
        </Marker>
      ))}
    </MapView>
  );
}
