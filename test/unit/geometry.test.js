import * as fc from 'fast-check';
import { fullFrame, homography, invert, isUsableQuad, project } from '../../scanner/geometry';

const nudge = fc.integer({ min: -20, max: 20 });
const quads = fc
  .array(fc.tuple(nudge, nudge), { minLength: 4, maxLength: 4 })
  .map((moves) => fullFrame(100, 140).map(([x, y], at) => [x + moves[at][0], y + moves[at][1]]));
const near = (point) => point.map((value) => expect.closeTo(value, 6));

test('a homography takes the unit square to the corners, and its inverse takes them back', () => {
  fc.assert(
    fc.property(quads, (corners) => {
      const map = homography(corners);
      fullFrame(1, 1).forEach((unit, index) => {
        expect(project(map, unit)).toEqual(near(corners[index]));
        expect(project(invert(map), corners[index])).toEqual(near(unit));
      });
    }),
    { seed: 1 },
  );
});

test('clockwise corners are usable, but not once mirrored or crossed', () => {
  fc.assert(
    fc.property(quads, ([a, b, c, d]) => {
      expect(isUsableQuad([a, b, c, d])).toBe(true);
      expect(isUsableQuad([d, c, b, a])).toBe(false);
      expect(isUsableQuad([a, c, b, d])).toBe(false);
    }),
    { seed: 2 },
  );
});

test.each([
  ['dented', [30, 30]],
  ['on a straight line', [50, 50]],
  ['on its neighbour', [100, 0]],
  ['not a number', [NaN, 100]],
  ['infinite', [Infinity, 100]],
  ['text', ['100', '100']],
  ['missing', undefined],
])('a corner that is %s is refused', (_, corner) => {
  expect(isUsableQuad(fullFrame(100, 100).with(2, corner))).toBe(false);
});

test.each([[null], [[]], [fullFrame(9, 9).slice(1)], [fullFrame(0, 0)]])(
  '%j is refused',
  (corners) => {
    expect(isUsableQuad(corners)).toBe(false);
  },
);
