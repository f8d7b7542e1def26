import Mapbox, { Camera, MapView } from '@rnmapbox/maps';
import { render } from '@testing-library/react-native';
import { View } from 'react-native';
import { MapboxRouteMap, configureMapbox } from './MapboxRouteMap';
import { createNativeViews } from './createNativeViews';

jest.mock('@rnmapbox/maps', () => ({
  __esModule: true,
  default: { setAccessToken: jest.fn(), setTelemetryEnabled: jest.fn() },
  StyleURL: {},
  MapView: jest.fn(({ children }) => children),
  Camera: jest.fn(() => null),
  ShapeSource: 'ShapeSource',
  LineLayer: 'LineLayer',
  MarkerView: 'MarkerView',
}));

function createMap() {
  const markers = [
    { id: 'west', position: [-97.8, 30.2], content: <View /> },
    { id: 'east', position: [-97.6, 30.4], content: <View /> },
  ];
  return <MapboxRouteMap markers={markers} lines={[]} isDark={false} />;
}

const getLastProps = (component) => jest.mocked(component).mock.lastCall[0];

test('there is no map without an access token', () => {
  expect(createNativeViews({ mapboxAccessToken: null }).RouteMap).toBeNull();
});

test('telemetry is turned off by the first map, not at start-up', async () => {
  await configureMapbox('pk.test');
  expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled();

  await render(createMap());
  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('the map keeps its logo and attribution', async () => {
  await render(createMap());

  expect(getLastProps(MapView)).toMatchObject({ logoEnabled: true, attributionEnabled: true });
});

test('the camera frames every stop, longitude first', async () => {
  await render(createMap());

  expect(getLastProps(Camera).bounds).toEqual({
    ne: [expect.closeTo(-97.6), expect.closeTo(30.4)],
    sw: [expect.closeTo(-97.8), expect.closeTo(30.2)],
  });
});

test('rendering the same stops again does not move the camera', async () => {
  const { rerender } = await render(createMap());
  const { bounds } = getLastProps(Camera);

  await rerender(createMap());

  expect(getLastProps(Camera).bounds).toBe(bounds);
});
