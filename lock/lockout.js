const TRIES_PER_BLOCK = 5;
const FIRST_BLOCK_MS = 30_000;
const LONGEST_BLOCK_MS = 15 * 60_000;

export const NO_FAILURES = { failedAttempts: 0, lockoutUntil: null };

const blockLength = (failedAttempts) =>
  Math.min(
    LONGEST_BLOCK_MS,
    FIRST_BLOCK_MS * 2 ** (Math.floor(failedAttempts / TRIES_PER_BLOCK) - 1),
  );

export function afterFailure(counters, now) {
  const failedAttempts = counters.failedAttempts + 1;
  const isBlocked = failedAttempts % TRIES_PER_BLOCK === 0;
  return { failedAttempts, lockoutUntil: isBlocked ? now + blockLength(failedAttempts) : null };
}

export const secondsBlocked = ({ lockoutUntil }, now) =>
  lockoutUntil === null ? 0 : Math.max(0, Math.ceil((lockoutUntil - now) / 1000));

/** After the clock was set back, the block starts again instead of lasting until that date. */
export function correctedEnd({ failedAttempts, lockoutUntil }, now) {
  return lockoutUntil === null ? null : Math.min(lockoutUntil, now + blockLength(failedAttempts));
}
