import { expect, it } from 'vitest';
import { offsetCoordinates } from '../../../../../../test/support/tracks';
import { chooseScaleBar, fitViewport, getAppleZoom, getGoogleZoom } from './viewport';

const SIZE = { width: 400, height: 300 };
const SQUARE_CORNERS = [offsetCoordinates(0, 0), offsetCoordinates(1_000, 1_000)];
const viewport = fitViewport(SQUARE_CORNERS, SIZE, 50);

it('draws a square kilometer of Buenos Aires as a centered square with north up', () => {
  expect(SQUARE_CORNERS.map(viewport.projectPoint)).toEqual([
    { x: expect.closeTo(100, 1), y: expect.closeTo(250, 1) },
    { x: expect.closeTo(300, 1), y: expect.closeTo(50, 1) },
  ]);
  expect(chooseScaleBar(viewport, 96)).toEqual({ distanceM: 200, width: expect.closeTo(40, 1) });
});

it('converts the scale to the zoom of each native map', () => {
  // At this latitude Google's zoom 0 is 128,700 m per point.
  expect(128_700 / 2 ** getGoogleZoom(viewport)).toBeCloseTo(5, 2);
  expect((360 / 2 ** getAppleZoom(viewport)) * 111_195).toBeCloseTo(1_500, 0);
});

it.each([
  ['a single point', [offsetCoordinates(0)]],
  [
    'a route across the antimeridian',
    [
      { lat: -16.8, lng: 179.999 },
      { lat: -16.8, lng: -179.999 },
    ],
  ],
])('frames %s at street scale', (_name, points) => {
  const { metersPerPoint } = fitViewport(points, SIZE, 50);
  expect(metersPerPoint).toBeGreaterThan(0.5);
  expect(metersPerPoint).toBeLessThan(1);
});
