import { landIn } from '@/components/map/leaflet/land';

const WORLD = { south: -85, west: -180, north: 85, east: 180 };
const MALTA = { south: 35.7, west: 14.3, north: 35.99, east: 14.6 };

test('the whole world is drawn with a fraction of the corners that a close view has', () => {
  const corners = (zoom) => landIn(WORLD, zoom).flat().length;
  expect(corners(9)).toBeGreaterThan(80_000);
  expect(corners(1)).toBeGreaterThan(2000);
  expect(corners(1)).toBeLessThan(10_000);
});

test('an island is drawn once it is larger than a speck', () => {
  const islands = (zoom) =>
    landIn(MALTA, zoom).filter((ring) => ring.every(([lat]) => lat > 35 && lat < 36.2));
  expect(islands(1)).toHaveLength(0);
  expect(islands(8)).toHaveLength(1);
});

test('land past the date line is drawn beside the view, not a world away', () => {
  const lngs = landIn({ south: -19, west: 176, north: -15, east: 183 }, 7)
    .flat()
    .map(([, lng]) => lng);
  expect(Math.min(...lngs)).toBeGreaterThan(176);
  expect(Math.max(...lngs)).toBeGreaterThan(180);
  expect(Math.max(...lngs)).toBeLessThan(183);
});
