import { describeOutline, describeSide } from './features';
import { rowSumsOf } from './interior';
import { findOutlines } from './outlines';
import { findRidges } from './ridges';
import { findLines } from './segments';
import { thumbnailOf } from './thumbnail';

/** How closely a pass looks: the thumbnail's long side, and the number of lines it keeps. */
export const LIVE = { side: 192, lines: 20 };
export const CAPTURED = { side: 256, lines: 30 };

/** Every outline that might be the page: its `corners` in the frame, its `sides` and `features`. */
export function findCandidates(frame, effort) {
  const thumbnail = thumbnailOf(frame, effort.side);
  const ridges = findRidges(thumbnail);
  const outlines = findOutlines(findLines(ridges, effort.lines), thumbnail, ridges);
  const picture = { thumbnail, rowSums: rowSumsOf(thumbnail, ridges) };
  const scaleX = frame.width / thumbnail.width;
  const scaleY = frame.height / thumbnail.height;
  return outlines.map((sides) => ({
    sides: sides.map((side) => (side.description ??= describeSide(side, picture))),
    features: describeOutline(sides, picture),
    corners: sides.map(({ from: { point } }) => [point[0] * scaleX, point[1] * scaleY]),
  }));
}
