import { describe, expect, test } from 'vitest';
import {
  boundsAround,
  distanceKm,
  drivingMinutes,
  parseCoordinates,
  roughly,
  routeKm,
  serves,
  wrapLongitude,
  type Bounds,
  type Point,
} from '../src/geo';
import { anyDecimal, fc } from './support';

const LONDON = { lat: 51.5074, lng: -0.1278 };
const PARIS = { lat: 48.8566, lng: 2.3522 };

const anyPoint = fc.record({
  lat: fc.oneof(anyDecimal(-90, 90, 6), anyDecimal(87, 90, 6), anyDecimal(-90, -87, 6)),
  lng: fc.oneof(anyDecimal(-180, 180, 6), anyDecimal(179, 180, 6), anyDecimal(-180, -179, 6)),
});

describe('distance', () => {
  test('London to Paris is 344 km, and a route adds its legs', () => {
    expect(distanceKm(LONDON, PARIS)).toBeCloseTo(343.6, 1);
    expect(routeKm([LONDON, PARIS, LONDON])).toBeCloseTo(687.1, 1);
    expect(routeKm([])).toBe(0);
  });

  test('a site 21.3 km away across the date line is served at radius 25', () => {
    const site = { lat: -16.8, lng: -179.9 };
    expect(distanceKm({ lat: -16.8, lng: 179.9 }, site)).toBeCloseTo(21.3, 1);
    expect(serves({ base_lat: -16.8, base_lng: 179.9, radius_km: 25 }, site)).toBe(true);
    expect(serves({ base_lat: -16.8, base_lng: 179.9, radius_km: 21 }, site)).toBe(false);
  });

  test('is the same both ways, and no detour is shorter', () => {
    fc.assert(
      fc.property(anyPoint, anyPoint, anyPoint, (from, via, to) => {
        expect(distanceKm(from, to)).toBeCloseTo(distanceKm(to, from), 3);
        expect(distanceKm(from, to)).toBeLessThanOrEqual(routeKm([from, via, to]) + 0.001);
      }),
    );
  });

  test('a truck covers 40 km in an hour', () => {
    expect([0, 21.3, 40].map(drivingMinutes)).toEqual([0, 32, 60]);
  });

  test('a rough point is within 1 km, and shared by its neighbours', () => {
    expect(roughly({ lat: 51.5074, lng: -0.1278 })).toEqual(roughly({ lat: 51.5131, lng: -0.1332 }));
    fc.assert(
      fc.property(anyPoint, (point) => void expect(distanceKm(point, roughly(point))).toBeLessThan(1)),
    );
  });
});

describe('bounds', () => {
  const holds = ({ south, west, north, east }: Bounds, { lat, lng }: Point) =>
    lat >= south && lat <= north && (west <= east ? lng >= west && lng <= east : lng >= west || lng <= east);

  test('stay narrow across the date line', () => {
    const { west, east } = boundsAround({ lat: -16.8, lng: 179.9 }, 25);
    expect(west).toBeCloseTo(179.67, 1);
    expect(east).toBeCloseTo(-179.87, 1);
  });

  test('take in every longitude around a pole', () => {
    expect(boundsAround({ lat: 89.9, lng: 10 }, 50)).toMatchObject({ north: 90, west: -180, east: 180 });
  });

  test('hold a point on the very edge of the circle', () => {
    const anyStep = fc.record({ north: anyDecimal(-1.3, 1.3, 5), east: anyDecimal(-1, 1, 5) });
    fc.assert(
      fc.property(anyPoint, anyStep, fc.constantFrom(0, 1, 2, 30, 180), (centre, step, stretch) => {
        const point = { lat: centre.lat + step.north, lng: wrapLongitude(centre.lng + step.east * stretch) };
        fc.pre(Math.abs(point.lat) <= 90);
        expect(holds(boundsAround(centre, distanceKm(centre, point)), point)).toBe(true);
      }),
    );
  });
});

describe('pasted coordinates', () => {
  test.each([
    '51.5, -0.125',
    '51.5,-0.125',
    ' 51.5\t−0.125\n',
    '51,5 -0,125',
    '51,5; -0,125',
    '51,5,-0,125',
    '(51.5, -0.125)',
    '51.5° N, 0.125° W',
    '51.5º n 0.125º w',
    `51°30'00.0"N 0°07'30.0"W`,
    '51°30′0″N 0°7′30″W',
    '51°30’N 0°7,5’W',
    'geo:51.5,-0.125',
    'https://maps.example/@51.5,-0.125,15z',
    'https://maps.example/?q=51.5%2C-0.125',
    'https://maps.example/?mlat=51.5&mlon=-0.125#map=15/51.6/-0.2',
    'https://maps.example/place/Yard/@51.6,-0.2,12z/data=!8m2!3d51.5!4d-0.125',
  ])('%j', (typed) => {
    expect(parseCoordinates(typed)).toEqual({ lat: 51.5, lng: -0.125 });
  });

  test.each(['', 'Reading', '51.5', '51,5', '51,5,12', '91, 0', '0, 181', `51°75'N 0°7'W`, '0.12W 51.5N'])(
    '%j is not a point',
    (typed) => expect(parseCoordinates(typed)).toBeNull(),
  );

  test('long runs of spaces and digits are dismissed', () => {
    for (const filler of [' ', '1']) {
      expect(parseCoordinates(`1.${filler.repeat(900)} 1.${filler.repeat(900)}x`)).toBeNull();
      expect(parseCoordinates(`1${filler.repeat(240)} 1${filler.repeat(240)}x`)).toBeNull();
    }
  });

  test('any point reads back, with either decimal mark', () => {
    fc.assert(
      fc.property(anyPoint, ({ lat, lng }) => {
        expect(parseCoordinates(`${lat}, ${lng}`)).toEqual({ lat, lng });
        expect(parseCoordinates(`${lat} ${lng}`.replaceAll('.', ','))).toEqual({ lat, lng });
      }),
    );
  });
});
