import * as fc from 'fast-check';
import { readInStrips, stripsOf, workingSize } from '../../../reading/strips';

const side = fc.integer({ min: 1, max: 60_000 });
const sizes = fc.record({ width: side, height: side });

/** An engine that sees the part of each line that lies in a region. */
const seeing = (lines) => async (region) =>
  lines.flatMap(({ text, box }) => {
    const [x, y] = [Math.max(box.x, region.x), Math.max(box.y, region.y)];
    const width = Math.min(box.x + box.width, region.x + region.width) - x;
    const height = Math.min(box.y + box.height, region.y + region.height) - y;
    const isWhole = width === box.width && height === box.height;
    return width > 0 && height > 0
      ? [{ text: isWhole ? text : 'cut', box: { x, y, width, height } }]
      : [];
  });

test('a photo and a phone screen are read whole', () => {
  expect(stripsOf(workingSize({ width: 4000, height: 3000 }))).toHaveLength(1);
  expect(stripsOf({ width: 1080, height: 2400 })).toHaveLength(1);
});

test('the working size is bounded and never larger than the picture', () => {
  fc.assert(
    fc.property(sizes, (size) => {
      const { width, height } = workingSize(size);
      expect(width * height).toBeLessThan(16_100_000);
      expect(width).toBeLessThanOrEqual(size.width);
      expect(Math.min(width, height)).toBeGreaterThan(0);
    }),
    { seed: 1 },
  );
});

test('strips overlap, and reach exactly from end to end', () => {
  fc.assert(
    fc.property(sizes.map(workingSize), (size) => {
      const strips = stripsOf(size);
      const last = strips.at(-1);
      expect(strips[0]).toMatchObject({ x: 0, y: 0 });
      expect([last.x + last.width, last.y + last.height]).toEqual([size.width, size.height]);
      strips.slice(1).forEach(({ x, y }, index) => {
        const before = strips[index];
        const overlap = x ? before.x + before.width - x : before.y + before.height - y;
        expect(overlap).toBeGreaterThan(150);
      });
    }),
    { seed: 1 },
  );
});

test('each line of a long screenshot is read once, whole and in order', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 3000, max: 14_000 }),
      fc.integer({ min: 12, max: 90 }),
      async (height, print) => {
        const lines = Array.from({ length: Math.floor(height / (2 * print)) }, (_, row) => ({
          text: `row ${row}`,
          box: { x: 40, y: row * 2 * print, width: 900, height: print },
        }));
        expect(await readInStrips({ width: 1080, height }, seeing(lines))).toEqual(lines);
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});

test('a banner that every strip cuts is read whole', async () => {
  const lines = [{ text: 'FESTIVAL', box: { x: 200, y: 100, width: 3000, height: 300 } }];
  expect(await readInStrips({ width: 3600, height: 500 }, seeing(lines))).toEqual(lines);
});
