import { seeded } from '../../support/random';
import { createCanvas, fill } from './canvas';
import { drawClutter, drawDesk, drawHand, drawObstacles } from './clutter';
import { drawLightPatch, photograph } from './lens';
import { drawPage } from './page';
import { box } from './shapes';
import { anyFloor, anySurface, paleDesk } from './surfaces';

const KINDS = [
  ...['sheet', 'sheet', 'sheet', 'sheet', 'sheet', 'receipt', 'receipt', 'card', 'notebook'],
  ...['empty', 'empty', 'empty'],
];
const FRAME_SHAPES = [
  [3 / 4, 1],
  [3 / 4, 1],
  [1, 3 / 4],
  [9 / 16, 1],
  [1, 9 / 16],
  [1, 1],
];

/**
 * A seeded photo of a page, or of none: `{ frame, corners, kind }`, with the page's exact corners
 * or null. `side` is the frame's long side. `kind` (sheet, receipt, card, notebook, empty) and
 * `form` (flat, curled, folded) are random unless given, and `isPlain` leaves a bare dark desk.
 */
export function drawScene(seed, { side = 512, kind, form, isPlain = false } = {}) {
  const random = seeded(seed);
  const subject = kind ?? random.pick(KINDS);
  const canvas = createCanvas(
    ...random.pick(FRAME_SHAPES).map((share) => Math.round(share * side)),
  );
  if (isPlain) {
    fill(canvas, box(0, 0, canvas.width, canvas.height), [70, 55, 45]);
  } else {
    drawDesk(random, canvas, random.pick([anySurface, anySurface, anyFloor, paleDesk])(random));
    drawClutter(random, canvas);
  }
  const page = subject === 'empty' ? null : drawPage(random, canvas, subject, form);
  if (!isPlain) {
    if (page && random.chance(0.12)) drawObstacles(random, canvas, page.sheet);
    if (page && random.chance(0.15)) drawHand(random, canvas, page.sheet);
    while (random.chance(0.38)) drawLightPatch(random, canvas);
  }
  return { frame: photograph(random, canvas), corners: page?.corners ?? null, kind: subject };
}
