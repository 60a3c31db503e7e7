import * as fc from 'fast-check';
import { fullFrame } from '../../scanner/geometry';
import { finishPage, pageSize } from '../../scanner/page';
import { runToEnd } from '../../scanner/slices';
import { drawPage, inkScore } from '../pictures/pages';
import { onDesk, viewCorners } from '../pictures/pages-camera';
import { toSharp } from '../../bench/support/frames';
import { seeded } from '../support/random';

const CAPTURE = { width: 3000, height: 4000 };
const PAPERS = [
  ['A4', 210 / 297],
  ['a card', 85.6 / 54],
  ['a receipt', 1 / 4],
];

const finish = (...input) => runToEnd(finishPage(...input));

function ratioError(view) {
  const { width, height } = pageSize(CAPTURE, viewCorners(CAPTURE, view));
  return Math.abs(width / height / view.ratio - 1);
}

function noise(width, height, seed = 1) {
  const random = seeded(seed);
  const data = new Uint8Array(width * height * 4).map((_, at) =>
    at % 4 === 3 ? 255 : random.integer(0, 255),
  );
  return { data, width, height };
}

describe('proportions', () => {
  test.each(PAPERS)(
    'of %s are within 2%% at tilts up to 45°, through any usual lens',
    (_, ratio) => {
      const random = seeded(3);
      for (let trial = 0; trial < 200; trial++) {
        const turn = random.between(-180, 180);
        const axis = turn + 90 * random.integer(0, 3) + random.between(2, 88);
        const view = {
          ratio,
          turn,
          axis,
          tilt: random.between(0, 45),
          focal: random.between(0.5, 1.2),
        };
        expect(ratioError(view)).toBeLessThan(0.02);
      }
    },
  );

  test.each(PAPERS)('of %s assume the main camera when two sides are parallel', (_, ratio) => {
    for (const axis of [0, 90]) {
      for (const tilt of [0, 20, 45])
        expect(ratioError({ ratio, tilt, axis, focal: 0.62 })).toBeLessThan(0.02);
    }
  });

  test('corners that are a little off do not call for an absurd lens', () => {
    const ratio = 210 / 297;
    const corners = viewCorners(CAPTURE, { ratio, tilt: 35, focal: 0.62 });
    const random = seeded(4);
    const errors = Array.from({ length: 400 }, () => {
      const nudged = corners.map((corner) => corner.map((at) => at + random.between(-12, 12)));
      const { width, height } = pageSize(CAPTURE, nudged);
      return Math.abs(width / height / ratio - 1);
    });
    expect(errors.filter((error) => error > 0.2).length).toBeLessThan(8);
  });

  test('the page is as fine as its nearest side, up to 4096 pixels', () => {
    const corners = viewCorners(CAPTURE, { ratio: 0.7, tilt: 40 });
    expect(pageSize(CAPTURE, corners).width).toBe(Math.round(corners[2][0] - corners[3][0]));
    const huge = { width: 8000, height: 6000 };
    expect(pageSize(huge, fullFrame(8000, 6000))).toEqual({ width: 4096, height: 3072 });
  });
});

describe('flattening', () => {
  test('the full frame in colour is the picture itself, to the last pixel', () => {
    const frame = noise(67, 41);
    const page = finish(frame, fullFrame(67, 41), { colour: true });
    expect(page).toMatchObject({ width: 67, height: 41, channels: 4 });
    expect([...page.data]).toEqual([...frame.data]);
  });

  test.each([1, 2, 3, -1])('%i quarter turns go clockwise', async (quarterTurns) => {
    const frame = noise(30, 20);
    const page = finish(frame, fullFrame(30, 20), { colour: true, quarterTurns });
    const turned = await toSharp(frame)
      .rotate(90 * quarterTurns)
      .raw()
      .toBuffer();
    expect([...page.data]).toEqual([...turned]);
  });

  test('pixels that start at an odd offset in their buffer are read too', () => {
    const frame = noise(8, 8);
    const data = Uint8Array.of(0, ...frame.data).subarray(1);
    expect([...finish({ ...frame, data }, fullFrame(8, 8), { colour: true }).data]).toEqual([
      ...data,
    ]);
  });

  test('what the camera missed takes the colour of the paper', () => {
    const data = new Uint8Array(40 * 40 * 4).map((_, at) => [200, 180, 150, 255][at % 4]);
    const corners = fullFrame(40, 40).with(0, [-12, -9]);
    const page = finish({ data, width: 40, height: 40 }, corners, { colour: true });
    expect([...page.data.subarray(0, 4)]).toEqual([200, 180, 150, 255]);
  });

  test('any picture and corners give a whole page or a RangeError', () => {
    const side = fc.integer({ min: 1, max: 40 });
    const move = fc.double({ min: -25, max: 25, noNaN: true });
    const moves = fc.array(fc.tuple(move, move), { minLength: 4, maxLength: 4 });
    const options = fc.record({
      colour: fc.boolean(),
      maxSide: fc.option(side, { nil: undefined }),
    });
    fc.assert(
      fc.property(side, side, moves, options, (width, height, moved, chosen) => {
        const corners = fullFrame(width, height).map(([x, y], at) => [
          x + moved[at][0],
          y + moved[at][1],
        ]);
        let generator;
        try {
          generator = finishPage(noise(width, height), corners, chosen);
        } catch (error) {
          return error instanceof RangeError;
        }
        const page = runToEnd(generator);
        return (
          page.data.length > 0 && page.data.length === page.width * page.height * page.channels
        );
      }),
      { seed: 4, numRuns: 400 },
    );
  });

  test('crossed corners are refused before any work, in words', () => {
    const [a, b, c, d] = fullFrame(10, 10);
    expect(() => finishPage(noise(10, 10), [a, c, b, d])).toThrow(/without crossing/);
  });
});

describe('a tilted page on a dark desk', () => {
  const size = { width: 1000, height: 1000 };
  const corners = viewCorners(size, { ratio: 1, tilt: 30, axis: 25, turn: 8, fill: 1 });
  let sheet;
  let frame;
  beforeAll(async () => {
    sheet = await drawPage({ width: 800, height: 800 });
    frame = onDesk(sheet.frame, corners, size);
  });

  const border = ({ data, width, height, channels }) =>
    data.filter((_, index) => {
      const at = Math.floor(index / channels);
      return at < width || at >= width * (height - 1) || (at + 1) % width < 2;
    });

  test('comes out flat, with its print in place', async () => {
    const trimmed = { left: 3, top: 3, width: 794, height: 794 };
    const ink = await toSharp({ ...sheet.frame, data: sheet.ink, channels: 1 })
      .extract(trimmed)
      .extractChannel(0)
      .raw()
      .toBuffer();
    const data = await toSharp(finish(frame, corners))
      .resize(794, 794, { fit: 'fill' })
      .extractChannel(0)
      .raw()
      .toBuffer();
    expect(inkScore({ data }, ink)).toBeGreaterThan(90);
  });

  test('has no rim of desk in colour', () => {
    expect(Math.min(...border(finish(frame, corners, { colour: true })))).toBeGreaterThan(200);
  });

  test('has no rim in black and white, even with the corners set wide', () => {
    const wide = corners.map((corner) => corner.map((value) => 500 + (value - 500) * 1.04));
    expect(Math.min(...border(finish(frame, wide)))).toBe(255);
  });
});
