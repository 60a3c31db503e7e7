import { setTimeout as sleep } from 'node:timers/promises';
import { pooled } from '../../../device/workers/text/pool';

test('each member does one job at a time, and a failed job frees it', async () => {
  const run = pooled(['first', 'second']);
  const busy = new Set();
  const loads = [];
  const job = (number) => async (member) => {
    expect(busy).not.toContain(member);
    loads.push(busy.add(member).size);
    await sleep(number % 3);
    busy.delete(member);
    if (number < 2) throw new Error('Unreadable');
    return number;
  };
  const outcomes = await Promise.allSettled([0, 1, 2, 3, 4].map((number) => run(job(number))));
  expect(outcomes.map(({ value, reason }) => value ?? reason.message)).toEqual([
    'Unreadable',
    'Unreadable',
    2,
    3,
    4,
  ]);
  expect(Math.max(...loads)).toBe(2);
});
