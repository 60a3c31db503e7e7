import * as fc from 'fast-check';
import { LIVE_SIDE, detectEdges, findPage, snapCorner } from '../../scanner/edges';
import { distance, isUsableQuad } from '../../scanner/geometry';
import { drawScene } from '../pictures/scene';
import { createCanvas, fill, frameOf } from '../pictures/scene/canvas';
import { box, ellipse, placedAt, times } from '../pictures/scene/shapes';
import { cornerError, overlapOf } from '../support/overlap';

const PAPER = [238, 236, 230];
const DESK = [90, 70, 55];
const PAGE = [
  [121.3, 70.6],
  [362.8, 91.2],
  [395.4, 530.7],
  [84.1, 548.3],
];

/** A 480 × 640 picture of a desk under polygons, each given as [points, colour]. */
function picture(layers, desk = DESK) {
  const canvas = createCanvas(480, 640);
  fill(canvas, box(0, 0, 480, 640), desk);
  layers.forEach(([points, colour]) => fill(canvas, points, colour));
  return frameOf(canvas);
}

const print = times(18, (line) => [box(150, 130 + 20 * line, 330, 134 + 20 * line), [60, 60, 60]]);
const printedPage = (rim = PAGE) => [[rim, PAPER], ...print];

describe('findPage', () => {
  test('places corners within half a pixel, clockwise from the top left', () => {
    const found = findPage(picture(printedPage()));
    found.forEach((corner, i) => expect(distance(corner, PAGE[i])).toBeLessThan(0.5));
  });

  test('finds a page at any rotation', () => {
    for (let degrees = 0; degrees < 180; degrees += 15) {
      const page = box(-120, -170, 120, 170).map(placedAt([240, 320], (degrees * Math.PI) / 180));
      expect(cornerError(findPage(picture([[page, PAPER]])), page)).toBeLessThan(0.5);
    }
  });

  test.each([
    ['a pale desk', printedPage(), [226, 224, 218]],
    ['a desk that differs only in hue', printedPage(), [252, 234, 214]],
    ['a finger over a side', [...printedPage(), [ellipse(80, 300, 70, 22), [200, 150, 120]]]],
    ['a finger over a corner', [...printedPage(), [ellipse(400, 540, 40, 30), [200, 150, 120]]]],
    ['a photo printed on it', [...printedPage(), [box(150, 150, 330, 330), [40, 60, 110]]]],
    ['a torn corner', printedPage([[118, 112.3], [160, 73.9], ...PAGE.slice(1)])],
    ['a fold', printedPage([PAGE[0], [240, 104], ...PAGE.slice(1, 3), [240, 520], PAGE[3]])],
  ])('finds the corners in spite of %s', (_, layers, desk = DESK) => {
    expect(cornerError(findPage(picture(layers, desk)), PAGE)).toBeLessThan(2);
  });

  test('extends the sides to a corner outside the frame', () => {
    const page = [...PAGE.slice(0, 3), [-14, 560]];
    expect(cornerError(findPage(picture(printedPage(page))), page)).toBeLessThan(1);
  });

  test('reads no more of a 12 MP capture than of a small one', () => {
    const readsAt = (scale) => {
      const [width, height] = [480 * scale, 640 * scale];
      const small = new Int32Array(picture(printedPage()).data.buffer);
      const words = new Int32Array(width * height);
      for (let y = 0; y < height; y++) {
        const row = ((y / scale) | 0) * 480;
        for (let x = 0; x < width; x++) words[y * width + x] = small[row + ((x / scale) | 0)];
      }
      let reads = 0;
      const data = new Proxy(new Uint8Array(words.buffer), {
        get: (bytes, key) => (reads++, bytes[key]),
      });
      const truth = PAGE.map(([x, y]) => [x * scale, y * scale]);
      expect(cornerError(findPage({ data, width, height }), truth)).toBeLessThan(scale);
      return reads;
    };
    expect(readsAt(6.25)).toBeLessThan(1.2 * readsAt(1));
  });

  test('takes pixels that start at an odd byte of their buffer', () => {
    const frame = picture(printedPage());
    const data = new Uint8Array(frame.data.length + 1).subarray(1);
    data.set(frame.data);
    expect(findPage({ ...frame, data })).toEqual(findPage(frame));
  });
});

const kinds = ['sheet', 'sheet', 'receipt', 'card', 'notebook'];
const scenes = times(20, (seed) => drawScene(seed, { side: LIVE_SIDE, kind: kinds[seed % 5] }));
const emptyScenes = times(12, (seed) => drawScene(seed, { side: 320, kind: 'empty' }));

describe.each([
  ['detectEdges', detectEdges],
  ['findPage', findPage],
])('%s', (_, detect) => {
  test('finds most pages in varied scenes', () => {
    const found = scenes.map(({ frame, corners }) => {
      const answer = detect(frame);
      return answer && overlapOf(answer, corners) >= 0.9;
    });
    expect(found.filter(Boolean).length).toBeGreaterThanOrEqual(15);
  });

  test('seldom finds a page in a scene without one', () => {
    const answers = emptyScenes.map(({ frame }) => detect(frame));
    expect(answers.filter(Boolean).length).toBeLessThanOrEqual(1);
  });

  test('answers null or a usable shape for any frame, however small or odd', () => {
    const side = fc.oneof(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 300 }));
    const bytes = fc.uint8Array({ minLength: 1, maxLength: 200 });
    fc.assert(
      fc.property(side, side, bytes, (width, height, pattern) => {
        const data = new Uint8Array(4 * width * height).map((_, i) => pattern[i % pattern.length]);
        const answer = detect({ data, width, height });
        expect(answer === null || isUsableQuad(answer)).toBe(true);
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});

describe('snapCorner', () => {
  const frame = picture(printedPage());
  const snapped = (corner, radius) => snapCorner(frame, [corner, ...PAGE.slice(1)], 0, radius);

  test("goes to the page's corner from any direction", () => {
    for (const [dx, dy] of box(-8, -8, 8, 8)) {
      expect(distance(snapped([PAGE[0][0] + dx, PAGE[0][1] + dy], 15), PAGE[0])).toBeLessThan(1);
    }
  });

  test('goes straight to an edge when the corner is out of reach', () => {
    expect(distance(snapped([124, 120], 15), [117.5, 119.5])).toBeLessThan(1);
  });

  test('stays where there is only desk or print', () => {
    expect(snapped([40, 30], 15)).toEqual([40, 30]);
    expect(snapped([200, 215], 15)).toEqual([200, 215]);
  });

  test('never moves further than the radius', () => {
    const within = (max) => fc.integer({ min: 0, max });
    fc.assert(
      fc.property(within(480), within(640), within(80), (x, y, radius) => {
        expect(distance(snapped([x, y], radius), [x, y])).toBeLessThanOrEqual(radius);
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});
