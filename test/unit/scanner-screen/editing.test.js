import * as fc from 'fast-check';
import { moveHandle } from '../../../scanner/editing/crop';
import { placeIn, turnedSize } from '../../../scanner/editing/mapping';
import { distance, fullFrame, isUsableQuad } from '../../../scanner/geometry';

const RUNS = { seed: 4, numRuns: 300 };
const PICTURE = { width: 900, height: 1200 };
const PAGE = [
  [200, 200],
  [700, 200],
  [800, 1000],
  [100, 1000],
];

const length = fc.integer({ min: 60, max: 4096 });
const size = fc.record({ width: length, height: length });
const offset = fc.integer({ min: -3000, max: 3000 });
const handle = fc.constantFrom([0], [1], [2], [3], [0, 1], [1, 2], [2, 3], [3, 0]);

test('a picture of any shape and turn lies whole, centred and undistorted in any view', () => {
  const property = fc.property(size, size, fc.nat(7), (view, unturned, turns) => {
    const picture = turnedSize(unturned, turns);
    const { toView } = placeIn(view, picture, 20);
    const [[left, top], , [right, bottom]] = fullFrame(picture.width, picture.height).map(toView);
    expect(Math.min(left, top)).toBeCloseTo(20);
    expect(left + right).toBeCloseTo(view.width);
    expect(top + bottom).toBeCloseTo(view.height);
    const ratio = (unturned.width / unturned.height) ** (turns % 2 ? -1 : 1);
    expect((right - left) / (bottom - top)).toBeCloseTo(ratio);
  });
  fc.assert(property, RUNS);
});

test('no run of drags crosses the corners, leaves the picture or moves another handle', () => {
  const drags = fc.array(fc.tuple(handle, fc.tuple(offset, offset)), { maxLength: 12 });
  const property = fc.property(size, drags, (picture, moves) => {
    let corners = fullFrame(picture.width, picture.height);
    for (const [held, shift] of moves) {
      const still = (shape) => shape.filter((_, index) => !held.includes(index));
      const moved = moveHandle(picture, corners, held, shift);
      expect(isUsableQuad(moved)).toBe(true);
      expect(still(moved)).toEqual(still(corners));
      for (const [x, y] of moved) {
        expect(Math.min(x, y, picture.width - x, picture.height - y)).toBeGreaterThanOrEqual(0);
      }
      corners = moved;
    }
  });
  fc.assert(property, RUNS);
});

test('a corner moves exactly as far as asked, and slides along the border', () => {
  expect(moveHandle(PICTURE, PAGE, [0], [-30, 12])[0]).toEqual([170, 212]);
  expect(moveHandle(PICTURE, PAGE, [0], [-500, 40])[0]).toEqual([0, 240]);
});

test('a side keeps the perspective, and ignores a drag along itself', () => {
  const moved = moveHandle(PICTURE, PAGE, [2, 3], [77, -400]);
  expect(distance(moved[2], [750, 600])).toBeCloseTo(0);
  expect(distance(moved[3], [150, 600])).toBeCloseTo(0);
});

test('a side dragged past its opposite stops short of it', () => {
  const [[, top]] = moveHandle(PICTURE, PAGE, [0, 1], [0, 2000]);
  expect(top).toBeGreaterThan(880);
  expect(top).toBeLessThan(950);
});
