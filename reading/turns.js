import { latinOnly } from './latin-only';

const lettersIn = (lines) => lines.reduce((sum, { text }) => sum + text.length, 0);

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

/** The lines of a region turned by `turn` degrees, with boxes in the picture's own pixels. */
export async function readTurned(picture, region, turn) {
  const lines = await picture.read(region, turn);
  return lines.map((line) => ({ ...line, box: boxInPicture(line.box, region, turn) }));
}

/**
 * The lines of a region at whichever turn gives the most Latin text. Upside-down text still
 * shows as lines, if garbled, so a turn that shows none spares its opposite.
 */
export async function readAtBestTurn(picture, region) {
  let best = null;
  for (const opposites of [
    [0, 180],
    [90, 270],
  ]) {
    for (const turn of opposites) {
      const lines = await readTurned(picture, region, turn);
      if (lines.length === 0) break;
      const latin = lettersIn(latinOnly(lines));
      if (!best || latin > 1.5 * best.latin) best = { lines, latin };
      if (best.latin > 0.6 * lettersIn(best.lines) && best.latin >= 8) return best.lines;
    }
  }
  return best?.lines ?? [];
}
