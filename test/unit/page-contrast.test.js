import sharp from 'sharp';
import { finishWhole } from '../../bench/finish/whole-frame';
import { readFrame, toSharp } from '../../bench/support/frames';
import { mean } from '../../bench/support/report';
import { fullFrame } from '../../scanner/geometry';
import { finishPage } from '../../scanner/page';
import { runToEnd } from '../../scanner/slices';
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

describe('beside black print', () => {
  const lettered = (top, ground, ink) =>
    `<rect y="${top}" width="1000" height="64" fill="${ground}"/>` +
    [...Array(12).keys()]
      .map(
        (at) =>
          `<circle cx="${100 + 50 * at}" cy="${top + 32}" r="12" fill="none" stroke="${ink}" stroke-width="5"/>`,
      )
      .join('');

  /** Scans a page with such a row at `top`: the greys across each ring's stroke, and of the ground. */
  async function greysOfRow(top, ground, ink) {
    const body = [400, 480, 560, 640, 720].map((y) => lettered(y, 'none', 'black')).join('');
    const inset =
      top === 0 ? '' : '<path d="M0 0V1400M1000 0V1400" stroke="#eee" stroke-width="99"/>';
    const svg = `<svg width="1100" height="1500" viewBox="-50 -50 1100 1500">
      <rect width="1000" height="1400" fill="#eee"/>${body}${lettered(top, ground, ink)}${inset}</svg>`;
    const picture = sharp(Buffer.from(svg)).flatten({ background: '#555' }).blur(0.7).png();
    const corners = fullFrame(1000, 1400).map(([x, y]) => [x + 50, y + 50]);
    const page = runToEnd(finishPage(await readFrame(await picture.toBuffer()), corners));
    const row = page.data.subarray((top + 30) * page.width);
    const strokes = [...Array(12).keys()].map((at) => row.subarray(80 + 50 * at, 94 + 50 * at));
    return { strokes, ground: row[850] };
  }

  test.each([
    ['a blue bar', 150, '#58c'],
    ['an orange bar', 150, '#f93'],
    ["a band along the paper's edge", 0, '#123'],
  ])('white lettering on %s stays white on dark', async (_, top, colour) => {
    const { strokes, ground } = await greysOfRow(top, colour, 'white');
    expect(ground).toBeLessThan(140);
    for (const stroke of strokes) expect(Math.max(...stroke)).toBe(255);
  });

  test.each([
    ['orange ink', 'none', '#f90'],
    ['pale blue ink', 'none', '#8cf'],
    ['highlighted print', '#fe3', 'black'],
  ])('%s stays dark on white', async (_, paper, ink) => {
    const { strokes, ground } = await greysOfRow(150, paper, ink);
    expect(ground).toBe(255);
    for (const stroke of strokes) expect(Math.min(...stroke)).toBeLessThan(60);
  });
});

test('a wedge of desk inside the crop is erased', () => {
  const desk = { left: 0, top: 0, right: SIZE.width, bottom: 50 };
  const frame = paperWith(desk, () => 50);
  const corners = [
    [20, 20],
    [880, 50],
    [880, 680],
    [20, 680],
  ];
  expect(mean(runToEnd(finishPage(frame, corners)).data)).toBeGreaterThan(254.9);
});
