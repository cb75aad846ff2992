import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { useState } from 'react';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import { AreaMap } from '@/components/map/AreaMap';
import { boundsCovering } from '@/components/map/extent';
import { LocationPicker } from '@/components/map/LocationPicker';
import { labelTowns } from '@/components/map/town-labels';
import { SignedInContext } from '@/services/signed-in';
import { StyleProvider } from '@/styles/StyleProvider';
import { signInAs } from './support/app';
import { setOnline } from './support/phone';
import { standIn } from './support/server';

const server = standIn();

const YARD = { address: 'Sample Yard', lat: 51.48, lng: -0.6 };
const MAP = 'Map: tap to choose the point';
const WEST_OF_LINE = { lat: -16.8, lng: 179.9 };
const EAST_OF_LINE = { lat: -16.8, lng: -179.9 };

async function show(children) {
  await signInAs(server.client);
  const market = { ...(await server.anyone.get('/market')), yard: YARD };
  const client = new QueryClient();
  const wrapper = (props) => (
    <StyleProvider>
      <QueryClientProvider client={client}>
        <SignedInContext value={{ market }}>{props.children}</SignedInContext>
      </QueryClientProvider>
    </StyleProvider>
  );
  render(children, { wrapper });
  clients.push(client);
}

const clients = [];

afterEach(() => {
  Constants.expoConfig.extra.hasAndroidMapsKey = true;
  clients.splice(0).forEach((client) => client.clear());
  jest.restoreAllMocks();
});

function Picker() {
  const [value, setValue] = useState(null);
  return <LocationPicker label="Base" kind="base" value={value} onChange={setValue} radiusKm={25} />;
}

const field = () => screen.getByLabelText('Find a town or paste coordinates');

const tapMap = (latitude, longitude) =>
  fireEvent.press(screen.getByLabelText(MAP), { nativeEvent: { coordinate: { latitude, longitude } } });

describe('picking a location', () => {
  test('starts at the yard, and takes a suggested town', async () => {
    await show(<Picker />);
    const { latitude, longitude } = screen.getByLabelText(MAP).props.initialRegion;
    expect([latitude, longitude]).toEqual([expect.closeTo(YARD.lat), expect.closeTo(YARD.lng)]);

    fireEvent.changeText(field(), ' READ');
    fireEvent.press(await screen.findByText('Reading, GB'));
    expect(screen.getByText('Chosen: 51.45625, -0.97113')).toBeTruthy();
    expect(screen.getByTestId('marker-base').props.coordinate.latitude).toBe(51.45625);
  });

  test('takes the first town on Enter, even before the suggestions have come', async () => {
    await show(<Picker />);
    fireEvent.changeText(field(), 'brighton');
    fireEvent(field(), 'submitEditing');
    expect(await screen.findByText('Chosen: 50.82838, -0.13947')).toBeTruthy();
  });

  test('says why text gave no point', async () => {
    await show(<Picker />);
    fireEvent.changeText(field(), 'qqqq');
    expect(await screen.findByText(/No town has that name/)).toBeTruthy();
    fireEvent.changeText(field(), '99, 10');
    fireEvent(field(), 'blur');
    expect(screen.getByText(/latitude \(-90 to 90\)/)).toBeTruthy();
    expect(screen.queryByText(/Chosen/)).toBeNull();
  });

  test('still takes coordinates offline', async () => {
    await show(<Picker />);
    await act(() => setOnline(false));
    fireEvent.changeText(field(), 'Oxford');
    expect(await screen.findByText(/You're offline/)).toBeTruthy();
    fireEvent.changeText(field(), '51,5 -0,12');
    expect(screen.getByText('Chosen: 51.50000, -0.12000')).toBeTruthy();
  });

  test('keeps the view still for a tap, and moves it for pasted coordinates', async () => {
    await show(<Picker />);
    const glide = jest.spyOn(MapView.prototype, 'animateToRegion');
    tapMap(51.4, -0.5);
    expect(screen.getByText('Chosen: 51.40000, -0.50000')).toBeTruthy();
    expect(glide).not.toHaveBeenCalled();

    fireEvent.changeText(field(), '53.8, -1.55');
    expect(glide.mock.lastCall[0].latitude).toBeCloseTo(53.8);
  });
});

describe('the date line', () => {
  test('does not stretch a route across the globe', async () => {
    const markers = [
      { ...WEST_OF_LINE, kind: 'base', label: 'Base' },
      { ...EAST_OF_LINE, kind: 'site', label: 'Site' },
    ];
    await show(<AreaMap label="Route" markers={markers} route={[WEST_OF_LINE, EAST_OF_LINE]} />);
    const { longitude, longitudeDelta } = screen.getByLabelText('Route').props.initialRegion;
    expect(Math.abs(longitude)).toBeCloseTo(180);
    expect(longitudeDelta).toBeLessThan(1);
  });

  test('is asked about in longitudes that the server takes', () => {
    const view = { south: -18, north: -16 };
    expect(boundsCovering({ ...view, west: 179, east: 181 })).toEqual({ ...view, west: 179, east: -179 });
    expect(boundsCovering({ ...view, west: -300, east: 300 })).toMatchObject({ west: -180, east: 180 });
  });
});

test('town names keep clear of each other, and of a pin', () => {
  const town = (name, lng, lat) => ({ name, lng, lat, population: 1000 });
  const towns = [
    town('First', 100, 100),
    town('Crowded', 104, 104),
    town('Pinned', 200, 200),
    town('Away', 900, 0),
  ];
  const pin = { kind: 'site', label: 'Site', lng: 200, lat: 200 };
  const labels = labelTowns(towns, [pin], { width: 400, height: 300 }, ({ lat, lng }) => ({
    x: lng,
    y: lat,
  }));
  expect(labels.map(({ town, side }) => [town.name, side])).toEqual([
    ['First', 'right'],
    ['Pinned', 'below'],
  ]);
});

test("without Google's key, Android draws its own map, which takes taps", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Constants.expoConfig.extra.hasAndroidMapsKey = false;
  await show(<Picker />);
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();

  fireEvent.changeText(field(), '51.5, -0.12');
  const { left, top } = screen.getByLabelText('Chosen point').props.style;
  // The pin's tip is 17 px in and 42 px down, so this is 20 px due north of it.
  fireEvent.press(screen.getByLabelText(MAP), { nativeEvent: { locationX: left + 17, locationY: top + 22 } });
  expect(screen.getByText(/^Chosen: 51\.5[1-9]\d+, -0\.12000$/)).toBeTruthy();
});
