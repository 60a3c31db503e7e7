// Turns a detector's restless answers into an outline that holds still and does not flicker.
import { between } from '../editing/points';
import { distance } from '../geometry';

// Both are shares of the frame's diagonal.
const SAME_PAGE = 0.12;
const HAND_TREMOR = 0.015;

const LEAST_PULL = 0.2;
const HOLD_MS = 400;

export const NO_OUTLINE = { corners: null, contender: null, misses: 0, seenAt: 0 };

const gap = (some, others) =>
  Math.max(...some.map((corner, index) => distance(corner, others[index])));

/** A page at 45° has no clear top-left corner, and an outline that swapped them would spin. */
function inOrderOf(reference, corners) {
  const orders = corners.map((_, turn) => corners.map((_, index) => corners[(index + turn) % 4]));
  return orders.sort((a, b) => gap(a, reference) - gap(b, reference))[0];
}

/** Damps a tremor, and follows a real move without lag. */
function follow(shown, found, diagonal) {
  const pull = Math.min(1, Math.max(LEAST_PULL, gap(shown, found) / (HAND_TREMOR * diagonal)));
  return shown.map((corner, index) => between(corner, found[index], pull));
}

/**
 * The outline after one more sample, in which the detector `found` corners or null at time `now`.
 * It takes two samples that agree to show a new page, and two misses and a moment to drop one.
 */
export function trackOutline(outline, found, { width, height }, now) {
  const diagonal = Math.hypot(width, height);
  const { corners: shown, contender, misses, seenAt } = outline;
  const agreesWith = (other) =>
    found && other && gap(inOrderOf(other, found), other) <= SAME_PAGE * diagonal;

  if (agreesWith(shown) || agreesWith(contender)) {
    const corners = shown ? follow(shown, inOrderOf(shown, found), diagonal) : found;
    return { ...NO_OUTLINE, corners, seenAt: now };
  }
  const isGone = misses > 0 && now - seenAt >= HOLD_MS;
  return { corners: isGone ? null : shown, contender: found, misses: misses + 1, seenAt };
}
