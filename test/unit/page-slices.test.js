import { fullFrame } from '../../scanner/geometry';
import { finishPage } from '../../scanner/page';
import { runInSlices } from '../../scanner/slices';
import { drawPage } from '../pictures/pages';

/** Work of `count` steps, each of which moves the fake clock on by 10 ms. */
function* slowWork(count, steps = []) {
  for (let step = 1; step <= count; step++) {
    jest.setSystemTime(Date.now() + 10);
    steps.push(step);
    yield step / count;
  }
  return 'done';
}

describe('running in slices', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('pauses after each slice, reports progress and resolves with the result', async () => {
    const [steps, progress] = [[], []];
    const result = runInSlices(slowWork(10, steps), {
      onProgress: (value) => progress.push(value),
    });
    expect(steps).toHaveLength(3);
    await jest.runAllTimersAsync();
    expect(await result).toBe('done');
    expect(progress).toEqual([0.3, 0.6, 0.9, 1]);
  });

  test('does no more work once cancelled', async () => {
    const steps = [];
    const controller = new AbortController();
    const failure = runInSlices(slowWork(10, steps), controller).catch((error) => error);
    controller.abort();
    await jest.runAllTimersAsync();
    expect((await failure).name).toBe('AbortError');
    expect(steps).toHaveLength(3);
  });

  test('rejects with an AbortError for a signal that has no reason, as on a phone', async () => {
    const result = runInSlices(slowWork(1), { signal: { aborted: true } });
    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  });
});

test.each([false, true])(
  'finishing (colour: %s) yields often, and only moves forward',
  async (colour) => {
    const { frame } = await drawPage({ width: 900, height: 700 });
    const progress = [0, ...finishPage(frame, fullFrame(900, 700), { colour })];
    const gains = progress.slice(1).map((value, index) => value - progress[index]);
    expect(Math.min(...gains)).toBeGreaterThan(-1e-9);
    expect(Math.max(...gains)).toBeLessThan(0.06);
    expect(progress.at(-1)).toBeCloseTo(1);
  },
);
