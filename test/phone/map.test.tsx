import { fireEvent, render, screen } from '@testing-library/react-native';
import { PhoneMap } from '../../app/src/device/phone/map';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasAndroidMapsKey: true } } }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));

const CAMERA = { center: { lat: 53.8, lng: -1.55 }, zoom: 12 };

function renderMap() {
  const props = {
    label: 'Map',
    size: { width: 360, height: 380 },
    targetCamera: CAMERA,
    markers: [],
    travelArea: null,
    onCameraChange: jest.fn(),
    onError: jest.fn(),
  };
  render(<PhoneMap {...props} />);
  return { ...props, map: screen.getByLabelText('Map') };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the initial region converts back to the target camera', () => {
  const { map, onCameraChange } = renderMap();

  fireEvent(map, 'regionChangeComplete', map.props.initialRegion);

  expect(onCameraChange).toHaveBeenCalledWith({ ...CAMERA, zoom: expect.closeTo(CAMERA.zoom) });
});

test.each([0, -300])('a region with a longitudeDelta of %d is ignored', (longitudeDelta) => {
  const { map, onCameraChange } = renderMap();

  fireEvent(map, 'regionChangeComplete', { ...map.props.initialRegion, longitudeDelta });

  expect(onCameraChange).not.toHaveBeenCalled();
});

test('pinching stops short of showing single houses', () => {
  expect(renderMap().map.props.maxZoomLevel).toBe(16);
});

test('a map that never becomes ready reports an error', () => {
  const { onError } = renderMap();

  jest.runOnlyPendingTimers();

  expect(onError).toHaveBeenCalledTimes(1);
});

test('a map that becomes ready reports no error', () => {
  const { map, onError } = renderMap();

  fireEvent(map, 'mapReady');
  jest.runOnlyPendingTimers();

  expect(onError).not.toHaveBeenCalled();
});
