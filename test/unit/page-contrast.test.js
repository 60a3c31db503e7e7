import { finishWhole } from '../../bench/finish/whole-frame';
import { toSharp } from '../../bench/support/frames';
import { mean } from '../../bench/support/report';
import { drawPage, inkScore, PRINTED_KINDS } from '../pictures/pages';
import { withShadow } from '../pictures/pages-camera';

const SIZE = { width: 900, height: 700 };

/** The greys within a rectangle of a finished page. */
const greysIn = ({ data, width }, { left = 0, top, right = width, bottom }) =>
  data
    .subarray(top * width, bottom * width)
    .filter((_, at) => at % width >= left && at % width < right);

/** Light paper with a rectangle in it, painted by `greyAt(x, y)`. */
function paperWith({ left, top, right, bottom }, greyAt) {
  const data = new Uint8Array(SIZE.width * SIZE.height * 4).fill(230);
  for (let y = top; y < bottom; y++) {
    for (let x = left, at = (y * SIZE.width + left) * 4; x < right; x++, at += 4)
      data.fill(greyAt(x, y), at, at + 3);
  }
  return { data, ...SIZE };
}

describe.each(PRINTED_KINDS)('%s paper', (kind) => {
  let sheet;
  let page;
  beforeAll(async () => {
    sheet = await drawPage({ kind, seed: 11, ...SIZE });
    page = finishWhole(sheet.frame);
  });

  test('keeps its body text', () => {
    const bodyStart = (sheet.bar.bottom + 5) * SIZE.width;
    const onInk = page.data.filter((_, at) => at > bodyStart && sheet.ink[at]);
    expect(onInk.filter((grey) => grey < 128).length / onInk.length).toBeGreaterThan(0.95);
  });

  test('keeps its bar solid and turns the margin white', () => {
    const { top, right, bottom } = sheet.bar;
    const inBar = greysIn(page, {
      left: right - 300,
      top: top + 2,
      right: right - 2,
      bottom: bottom - 2,
    });
    expect(Math.max(...new Set(inBar))).toBeLessThan(30);
    expect(new Set(greysIn(page, { top: 0, right: 50, bottom: SIZE.height }))).toEqual(
      new Set([255]),
    );
  });

  test('scores much the same under a shadow', () => {
    const score = inkScore(page, sheet.ink);
    expect(score).toBeGreaterThan(91);
    expect(inkScore(finishWhole(withShadow(sheet.frame, 5)), sheet.ink)).toBeGreaterThan(score - 1);
  });
});

test.each([1, 2])('a blank page stays blank under shadow %i', async (seed) => {
  const { frame } = await drawPage({ kind: 'blank', seed, ...SIZE });
  expect(new Set(finishWhole(withShadow(frame, seed)).data)).toEqual(new Set([255]));
});

describe('a page of full resolution', () => {
  let sheet;
  let page;
  beforeAll(async () => {
    sheet = await drawPage({ width: 2100, height: 1600 });
    page = finishWhole(sheet.frame);
  });

  test('is black and white, with greys only to smooth the outlines', () => {
    const greys = page.data.filter((grey) => grey > 20 && grey < 235).length / page.data.length;
    expect(greys).toBeGreaterThan(0.002);
    expect(greys).toBeLessThan(0.04);
    expect(inkScore(page, sheet.ink)).toBeGreaterThan(91);
  });

  test('has a preview that looks like it, scaled down', async () => {
    const preview = finishWhole(sheet.frame, { maxSide: 840 });
    expect(preview).toMatchObject({ width: 840, height: 640 });
    const scaled = await toSharp(page).resize(840, 640).extractChannel(0).raw().toBuffer();
    expect(mean(scaled.map((grey, at) => Math.abs(grey - preview.data[at])))).toBeLessThan(6);
  });
});

describe('a large area', () => {
  const area = { left: 200, top: 200, right: 600, bottom: 450 };
  const inside = { left: 210, top: 210, right: 590, bottom: 440 };

  test('of one grey stays filled', () => {
    expect(
      Math.max(...new Set(greysIn(finishWhole(paperWith(area, () => 110)), inside))),
    ).toBeLessThan(128);
  });

  test('that is a photograph keeps its greys', () => {
    const page = finishWhole(
      paperWith(area, (x, y) => 100 + 60 * Math.sin(x / 40) * Math.cos(y / 50)),
    );
    expect(new Set(greysIn(page, inside)).size).toBeGreaterThan(60);
  });

  test('that is a tint behind print turns white around the print', () => {
    const page = finishWhole(paperWith(area, (x, y) => (x % 16 < 4 && y % 40 > 15 ? 30 : 150)));
    const row = (y) => page.data.subarray(y * SIZE.width + 300, y * SIZE.width + 500);
    expect(Math.min(...row(328))).toBe(255);
    expect(Math.min(...row(350))).toBe(0);
  });
});
