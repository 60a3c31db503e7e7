import { OUTLINE_FEATURES, describeOutline, describeSide } from './features';
import { rowSumsOf } from './interior';
import { forEachOutline } from './outlines';
import { poseOf } from './pose';
import { findRidges } from './ridges';
import { findLines } from './segments';

/** How many lines each pass builds its outlines from. */
export const LINES = { live: 22, captured: 30 };

// Past these, four lines are no view of a rectangle.
const MOST_SKEW = 0.5;
const MOST_TILT = 0.65;

/**
 * Calls `visit(sides, features)` for every outline that might be the page. Sides are described
 * once and shared between outlines; `features` is overwritten by the next call.
 */
export function forEachCandidate(thumbnail, lineCount, visit) {
  const ridges = findRidges(thumbnail);
  const picture = { thumbnail, rowSums: rowSumsOf(thumbnail, ridges) };
  const described = (side) => (side.description ??= describeSide(side, picture));
  const features = new Float32Array(OUTLINE_FEATURES);
  forEachOutline(findLines(ridges, lineCount), thumbnail, ridges, (outline) => {
    const pose = poseOf(outline, thumbnail);
    if (!(pose.skew < MOST_SKEW && pose.tilt < MOST_TILT)) return;
    const sides = outline.map(described);
    describeOutline(sides, pose, picture, features);
    visit(sides, features);
  });
}

/** Where a candidate's corners lie in the frame that the thumbnail was made from. */
export const cornersOf = (sides, thumbnail, frame) =>
  sides.map(({ start: [x, y] }) => [
    (x * frame.width) / thumbnail.width,
    (y * frame.height) / thumbnail.height,
  ]);
