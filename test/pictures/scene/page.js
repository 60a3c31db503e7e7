import { homography, invert, project } from '../../../scanner/geometry';
import { castShadow, fill, stroke } from './canvas';
import { poseSheet } from './pose';
import { printOn } from './print';
import { box, placedAt, roundedBox, subdivided, times } from './shapes';
import { anyColour, noise, shaded, tinted } from './surfaces';

// Looked up once, since Jest's sandbox makes each use of a global slow.
const { max, min } = Math;

const ASPECTS = {
  sheet: [0.66, 0.8],
  receipt: [0.2, 0.75],
  card: [1.4, 2.3],
  notebook: [0.65, 0.85],
};
const FORMS = {
  sheet: ['flat', 'flat', 'curled', 'folded', 'flat', 'folded'],
  receipt: ['flat', 'curled', 'curled'],
  card: ['flat'],
  notebook: ['flat'],
};

/** The paper's outline in the unit square: rounded for a card, perhaps torn or dog-eared otherwise. */
function rimOf(random, kind, aspect) {
  if (kind === 'card') {
    const rim = roundedBox(aspect, 1, random.between(0.01, 0.07));
    return rim.map(([x, y]) => [x / aspect + 0.5, y + 0.5]);
  }
  const tear = kind === 'receipt' && random.chance(0.5) ? random.between(0.004, 0.025) : 0;
  const rim = subdivided(box(0, 0, 1, 1), 24).map(([u, v]) => [
    u,
    u % 1 ? v + tear * noise(u * 7 + aspect * 500, v * 9) : v,
  ]);
  const ear = random.chance(0.12) ? random.between(0.04, 0.14) : -1;
  return rim.filter(([u, v]) => u + v > ear);
}

/** Paper whose brightness follows its slope towards the lamp, and its wrinkles. */
function paperPaint(random, colour, corners, { relief }) {
  const toSheet = invert(homography(corners));
  const [lampU, lampV] = times(2, () => random.between(-0.7, 0.7));
  const wrinkles = random.chance(0.25) ? random.between(0.02, 0.14) : 0.01;
  return (x, y) => {
    const [u, v] = project(toSheet, [x, y]);
    const here = relief(u, v);
    const slope =
      (lampU * (relief(u + 0.01, v) - here) + lampV * (relief(u, v + 0.01) - here)) * 100;
    const creases = wrinkles * noise(u * 7 + lampU * 99, v * 9);
    return shaded(colour, 1 + min(0.08, max(-0.4, slope)) + creases);
  };
}

/** Other sheets, a cover or a clipboard that show from under the page. */
function drawUnderlay(random, canvas, sheet, colour, isBound) {
  const isBoard = random.chance(0.5);
  const rim = isBoard ? random.between(0.005, isBound ? 0.03 : 0.12) : 0;
  const stray = isBound || isBoard ? 0.015 : 0.05;
  for (let layer = isBoard ? 1 : random.integer(1, 2); layer > 0; layer--) {
    const [u, v, angle] = times(3, () => random.between(-stray, stray));
    const outline = box(-0.5 - rim, -0.5 - rim, 0.5 + rim, 0.5 + rim)
      .map(placedAt([0.5 + u, 0.5 + v], angle))
      .map(sheet.at);
    castShadow(canvas, outline, [0, canvas.side * 0.003], { opacity: 0.3, blur: 1 });
    const paint = isBoard ? shaded(anyColour(random), 0.7) : shaded(colour, random.between(0.8, 1));
    fill(canvas, outline, paint);
  }
}

function drawSpiral(random, canvas, sheet) {
  const u = random.pick([0, 0, 1, 1, 0.5]);
  const wire = tinted(random, random.pick([25, 25, 120]), 0.05);
  const [rings, reach] = [random.integer(20, 36), random.between(0.02, 0.04)];
  for (let ring = 0.5; ring < rings; ring++) {
    const loop = [-reach, reach].map((offset) => sheet.at([u + offset, ring / rings]));
    stroke(canvas, loop, canvas.side * 0.007, wire);
  }
}

/** Draws a page of a kind, and returns its pose and its exact corners. */
export function drawPage(random, canvas, kind, form = random.pick(FORMS[kind])) {
  const sheet = poseSheet(random, canvas, random.between(...ASPECTS[kind]), form);
  const corners = box(0, 0, 1, 1).map(sheet.at);
  const isColoured = random.chance(kind === 'card' ? 0.5 : 0.08);
  const colour = isColoured
    ? tinted(random, random.between(kind === 'card' ? 70 : 170, 215), 0.22)
    : tinted(random, random.between(212, 245), 0.035);
  if (kind === 'notebook' || (kind === 'sheet' && random.chance(0.15))) {
    drawUnderlay(random, canvas, sheet, colour, kind === 'notebook');
  }
  const rim = rimOf(random, kind, sheet.aspect).map(sheet.at);
  const lift = canvas.side * (form === 'flat' ? 0.004 : 0.02) * random.next();
  const offset = times(2, () => random.between(-lift, lift));
  castShadow(canvas, rim, offset, { opacity: random.between(0.05, 0.55), blur: 0.6 + lift / 2 });
  fill(canvas, rim, paperPaint(random, colour, corners, sheet));
  if (kind !== 'sheet' || random.chance(0.92)) printOn(random, canvas, sheet, kind);
  if (kind === 'notebook') drawSpiral(random, canvas, sheet);
  return { sheet, corners };
}
