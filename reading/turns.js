import { latinOnly } from './latin-only';

const OPPOSITE_TURNS = [
  [0, 180],
  [90, 270],
];
// A later turn must beat an earlier one by this factor, since most pictures are upright.
const CLEARLY_MORE = 1.5;

const lettersIn = (lines) => lines.reduce((sum, { text }) => sum + text.length, 0);

const isConvincing = ({ lines, latin }) => latin >= 8 && latin > 0.6 * lettersIn(lines);

/** Where a box in a region that was turned clockwise lies in the picture. */
function boxInPicture({ x, y, width, height }, region, turn) {
  const [left, top, across, down] = {
    0: [x, y, width, height],
    90: [y, region.height - x - width, height, width],
    180: [region.width - x - width, region.height - y - height, width, height],
    270: [region.width - y - height, x, height, width],
  }[turn];
  return { x: region.x + left, y: region.y + top, width: across, height: down };
}

/** The lines of a region turned by `turn` degrees, with boxes and angles as in the picture. */
export async function readTurned(picture, region, turn = 0) {
  const lines = await picture.read(region, turn);
  return lines.map(({ box, angle = 0, ...line }) => ({
    ...line,
    box: boxInPicture(box, region, turn),
    angle: angle - (turn * Math.PI) / 180,
  }));
}

/**
 * The lines of a region at whichever turn gives the most Latin text. Upside-down text still
 * shows as lines, if garbled, so a turn that shows none spares its opposite.
 */
export async function readAtBestTurn(picture, region) {
  let best = null;
  for (const opposites of OPPOSITE_TURNS) {
    for (const turn of opposites) {
      const lines = await readTurned(picture, region, turn);
      if (lines.length === 0) break;
      const latin = lettersIn(latinOnly(lines));
      if (!best || latin > CLEARLY_MORE * best.latin) best = { lines, latin };
      if (isConvincing(best)) return best.lines;
    }
  }
  return best?.lines ?? [];
}
