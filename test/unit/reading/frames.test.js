import * as fc from 'fast-check';
import { framesInMap } from '../../../device/workers/text/find-lines';
import { contains, project } from '../../../device/workers/text/frames';
import { inReadingOrder } from '../../../device/workers/text/order';
import { framesOverStacks } from '../../../device/workers/text/stacks';

const SIDE = 160;
const degrees = (most) =>
  fc.integer({ min: -most, max: most }).map((turn) => (turn * Math.PI) / 180);

const mapOf = (cores, chance) =>
  Float32Array.from({ length: SIDE * SIDE }, (_, at) => {
    const pixel = { x: (at % SIDE) + 0.5, y: Math.floor(at / SIDE) + 0.5 };
    return cores.some((core) => contains(core, pixel)) ? chance : 0;
  });

test("a patch in the detector's map gets a frame at its place and slant, with room to spare", () => {
  fc.assert(
    fc.property(degrees(40), (angle) => {
      const frames = framesInMap(
        mapOf([{ x: 80, y: 70, length: 120, thickness: 10, angle }], 0.9),
        SIDE,
      );
      expect(frames).toHaveLength(1);
      const [frame] = frames;
      expect(Math.hypot(frame.x - 80, frame.y - 70)).toBeLessThan(1);
      expect(frame.angle).toBeCloseTo(angle, 1);
      expect(frame.thickness).toBeGreaterThan(20);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('separate patches get separate frames, and faint ones none', () => {
  const cores = [20, 40].map((y) => ({ x: 80, y, length: SIDE, thickness: 8, angle: 0 }));
  expect(framesInMap(mapOf(cores, 0.9), SIDE)).toHaveLength(2);
  expect(framesInMap(mapOf(cores, 0.3), SIDE)).toHaveLength(0);
});

test('lines come row by row, whichever way the page is turned', () => {
  const cells = [0, 1, 2, 3, 4, 5];
  fc.assert(
    fc.property(degrees(180), fc.shuffledSubarray(cells, { minLength: 6 }), (angle, shuffled) => {
      const lines = shuffled.map((cell) => {
        const { along, across } = project(
          { x: (cell % 2) * 300, y: Math.floor(cell / 2) * 40 },
          -angle,
        );
        return { cell, frame: { x: along, y: across, length: 200, thickness: 20, angle } };
      });
      expect(inReadingOrder(lines).map(({ cell }) => cell)).toEqual(cells);
    }),
    { seed: 1 },
  );
});

test('letters one above another get one frame, and a lone letter none', () => {
  const letter = (x, y) => ({ x, y, length: 20, thickness: 20, angle: 0 });
  const stack = [100, 122, 144, 166].map((y) => letter(50, y));
  const frames = framesOverStacks([...stack, letter(300, 100)]);
  expect(frames).toHaveLength(1);
  expect(stack.every((each) => contains(frames[0], each))).toBe(true);
});
