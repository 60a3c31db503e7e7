import { join } from 'node:path';
import { drawScene } from '../../pictures/scene';
import { runInHermes } from '../../support/hermes';
import { overlapOf } from '../../support/overlap';
import scan from './scan';

// The engines' `exp` and `sin` may differ in the last bit.
const ROUNDING_LEVELS = 1;

const SCENES = [
  drawScene(1, { side: 400, kind: 'sheet', form: 'flat', isPlain: true }),
  drawScene(2, { side: 400, kind: 'receipt' }),
].map(({ frame, corners }) => ({ corners, frame: { ...frame, data: Array.from(frame.data) } }));

let onPhone, inNode;

beforeAll(() => {
  onPhone = runInHermes(join(__dirname, 'scan.js'), SCENES);
  inNode = scan(SCENES);
});

const closeTo = (value) =>
  Array.isArray(value) ? value.map(closeTo) : value && expect.closeTo(value, 2);

test.each(['live', 'captured', 'snapped'])('Hermes places %s corners as Node does', (stage) => {
  const cornersIn = (results) => results.map((result) => result[stage]);
  expect(cornersIn(onPhone)).toEqual(closeTo(cornersIn(inNode)));
});

test('Hermes finds a plain page', () => {
  expect(overlapOf(onPhone[0].live, SCENES[0].corners)).toBeGreaterThan(0.9);
  expect(overlapOf(onPhone[0].captured, SCENES[0].corners)).toBeGreaterThan(0.9);
});

test('Hermes flattens and enhances pages as Node does', () => {
  const [pages, expected] = [onPhone, inNode].map((all) => all.flatMap((one) => one.pages));
  expect(pages.map((page) => page.channels)).toEqual([1, 4, 1, 4]);
  pages.forEach(({ data, ...shape }, index) => {
    expect(expected[index]).toMatchObject(shape);
    expect(data).toHaveLength(shape.width * shape.height * shape.channels);
    const isOff = (level, at) => Math.abs(level - expected[index].data[at]) > ROUNDING_LEVELS;
    expect(data.filter(isOff).length).toBe(0);
  });
  expect(new Set(pages[0].data).size).toBeGreaterThan(1);
});
