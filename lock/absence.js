// Android reports the app's own picker, share sheet or permission dialog as leaving the app.
const ERRAND_GRACE_MS = 2 * 60_000;

/**
 * What closes when the app went to the background at `since`. The Locked folder closes at once and
 * the app after its timeout. A clock that ran backwards closes both.
 */
export function closedByAbsence({ since, isErrand }, autoLockSeconds, now) {
  const grace = isErrand ? ERRAND_GRACE_MS : 0;
  const outlasted = (allowed) => now < since || now - since >= allowed;
  return { folder: outlasted(grace), app: outlasted(Math.max(grace, autoLockSeconds * 1000)) };
}
