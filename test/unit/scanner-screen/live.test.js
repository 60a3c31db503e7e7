import { createShutter, Stall } from '../../../scanner/live/shutter';
import { NO_OUTLINE, trackOutline } from '../../../scanner/live/tracker';
import { seeded } from '../../support/random';
import { worstMiss } from '../../support/scans';

const FRAME = { width: 300, height: 400 };
const pageAt = (left, top = 50) => [
  [left, top],
  [left + 120, top],
  [left + 120, top + 200],
  [left, top + 200],
];
const PAGE = pageAt(20);
const ELSEWHERE = pageAt(170, 180);

/** What is shown after each of a run of detections, `gap` ms apart. */
function shown(detections, gap = 60) {
  let outline = NO_OUTLINE;
  return detections.map((found, index) => {
    outline = trackOutline(outline, found, FRAME, index * gap);
    return outline.corners;
  });
}

describe('the outline', () => {
  test('never shows a shape that was seen only once', () => {
    expect(shown([PAGE, null, ELSEWHERE, PAGE, null]).filter(Boolean)).toEqual([]);
  });

  test.each([60, 900])('rides out one miss or stray, with samples %i ms apart', (gap) => {
    const outlines = shown([PAGE, PAGE, null, PAGE, ELSEWHERE, PAGE], gap);
    expect(outlines.slice(1)).toEqual(Array(5).fill(PAGE));
  });

  test('goes when the page does, and moves to a new one', () => {
    expect(shown([PAGE, PAGE, ...Array(8).fill(null)]).at(-1)).toBeNull();
    expect(worstMiss(shown([PAGE, PAGE, ELSEWHERE, ELSEWHERE]).at(-1), ELSEWHERE)).toBe(0);
  });

  test('damps a tremor and keeps up with a real move', () => {
    const random = seeded(1);
    const trembling = Array.from({ length: 60 }, () => pageAt(20 + random.between(-1, 1)));
    const wobble = (shapes) => Math.max(...shapes.slice(20).map((one) => worstMiss(one, PAGE)));
    expect(wobble(shown(trembling))).toBeLessThan(0.6 * wobble(trembling));
    expect(shown([20, 20, 35, 50, 65].map((left) => pageAt(left))).at(-1)).toEqual(pageAt(65));
  });

  test('does not spin when the detector starts from another corner', () => {
    expect(shown([PAGE, PAGE, [...PAGE.slice(1), PAGE[0]]]).at(-1)).toEqual(PAGE);
  });
});

describe('the shutter', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());
  const after = (ms, value) => new Promise((resolve) => setTimeout(resolve, ms, value));

  test('takes nothing before the camera is ready, then one still at a time', async () => {
    const camera = { sample: jest.fn(() => after(500)), capture: jest.fn(async () => 'picture') };
    const shutter = createShutter();
    shutter.sample();
    const capture = shutter.capture();
    await jest.advanceTimersByTimeAsync(1000);
    shutter.connect(camera);
    await jest.advanceTimersByTimeAsync(499);
    expect(camera.sample).toHaveBeenCalledTimes(1);
    expect(camera.capture).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(await capture).toBe('picture');
  });

  test('gives up on a silent camera, and hands over what arrives afterwards', async () => {
    const onLate = jest.fn();
    const shutter = createShutter(onLate);
    shutter.connect({ sample: () => new Promise(() => {}), capture: () => after(60_000, 'late') });
    const outcomes = Promise.allSettled([shutter.sample(), shutter.capture()]);
    await jest.runAllTimersAsync();
    expect((await outcomes).map(({ reason }) => reason instanceof Stall)).toEqual([true, true]);
    expect(onLate.mock.calls).toEqual([['late']]);
  });
});
