// Things that share a desk with a page. Each is drawn through `place`, which maps its own
// coordinates, about one unit to the frame's long side, to pixels.

import { castShadow, fill, stroke } from './canvas';
import { printOn } from './print';
import { box, ellipse, placedAt, roundedBox, times } from './shapes';
import { anyColour, anyFloor, anySurface, laid, shaded, tinted } from './surfaces';

function solid(random, canvas, outline, paint) {
  const lift = canvas.side * random.between(0.002, 0.02);
  castShadow(canvas, outline, [lift / 2, lift], { opacity: random.between(0.1, 0.6), blur: lift });
  fill(canvas, outline, paint);
}

function pen(random, canvas, place) {
  const [length, width] = [random.between(0.1, 0.3), random.between(0.01, 0.035)];
  solid(random, canvas, roundedBox(length, width, width / 2).map(place), anyColour(random));
  fill(canvas, box(length / 5, -width / 2, length / 2, width / 2).map(place), anyColour(random));
}

function cable(random, canvas, place) {
  const [sway, pitch] = [random.between(0.01, 0.12), random.between(0.1, 0.3)];
  const path = times(40, (i) => place([(i - 20) / 30, sway * Math.sin(i * pitch)]));
  const colour = tinted(random, random.pick([20, 20, 220]), 0.05);
  stroke(canvas, path, canvas.side * random.between(0.004, 0.012), colour);
}

function mug(random, canvas, place) {
  const radius = random.between(0.03, 0.11);
  solid(random, canvas, ellipse(0, 0, radius, radius * 1.2).map(place), anyColour(random));
  fill(canvas, ellipse(0, -radius / 4, radius * 0.8).map(place), anyColour(random));
}

function phone(random, canvas, place) {
  const width = random.between(0.08, 0.22);
  const outline = roundedBox(width, 2 * width, width / 6).map(place);
  solid(random, canvas, outline, tinted(random, random.between(10, 60), 0.15));
}

function laptop(random, canvas, place) {
  const shell = tinted(random, random.between(40, 215), 0.05);
  const keys = tinted(random, random.pick([20, 20, 45, 225]), 0.03);
  solid(random, canvas, roundedBox(0.95, 0.66, 0.03).map(place), shell);
  fill(canvas, box(-0.18, 0.1, 0.18, 0.3).map(place), shaded(shell, random.between(0.85, 1.1)));
  for (let key = 0; key < 70; key++) {
    const [x, y] = [-0.42 + (key % 14) * 0.06, -0.26 + Math.floor(key / 14) * 0.06];
    fill(canvas, box(x, y, x + 0.052, y + 0.052).map(place), keys);
  }
}

/** A magazine or another sheet. It only ever shows in part, so that the page stays the subject. */
function reading(random, canvas, place) {
  const isSheet = random.chance(0.5);
  const sheet = { aspect: 0.7, at: ([u, v]) => place([(u - 0.5) * 0.42, (v - 0.5) * 0.6]) };
  const colour = isSheet ? tinted(random, random.between(200, 245), 0.03) : anyColour(random);
  solid(random, canvas, box(0, 0, 1, 1).map(sheet.at), colour);
  printOn(random, canvas, sheet, isSheet ? 'sheet' : 'cover');
}

/** A seat, a tray or a mat. */
function cushion(random, canvas, place) {
  const [width, height] = times(2, () => random.between(0.4, 1));
  const outline = roundedBox(width, height, random.between(0.06, 0.2)).map(place);
  solid(random, canvas, outline, laid(random, canvas, anySurface(random)));
}

/** A frame, a ruler or the edge of some furniture. */
function rail(random, canvas, place) {
  const [length, width] = [random.between(0.2, 1.2), random.between(0.005, 0.08)];
  solid(random, canvas, box(-length, -width, length, width).map(place), anyColour(random));
}

const anywhere = (random, { width, height }) => [width * random.next(), height * random.next()];

function atTheBorder(random, { width, height }) {
  const beyond = random.pick([random.between(-0.15, 0.03), random.between(0.97, 1.15)]);
  return random.chance(0.5)
    ? [width * beyond, height * random.next()]
    : [width * random.next(), height * beyond];
}

function scatter(random, canvas, count, things, where) {
  times(count, () => {
    const angle = random.chance(0.4) ? random.between(-0.2, 0.2) : random.between(0, 2 * Math.PI);
    const place = placedAt(where(random, canvas), angle, canvas.side * random.between(0.7, 1.2));
    random.pick(things)(random, canvas, place);
  });
}

/** A desk, perhaps with the floor showing past its edges. */
export function drawDesk(random, canvas, surface) {
  const { width, height, side } = canvas;
  const paint = laid(random, canvas, surface);
  if (random.chance(0.6)) return fill(canvas, box(0, 0, width, height), paint);
  fill(canvas, box(0, 0, width, height), laid(random, canvas, anyFloor(random)));
  fill(canvas, box(0, 0, width, height), [0, 0, 0], { opacity: random.between(0, 0.7) });
  scatter(random, canvas, random.integer(0, 2), [rail, cushion], anywhere);
  const reach = () => random.between(0.22, 0.65) * (1 + random.between(-0.1, 0.1));
  const top = random.chance(0.15)
    ? ellipse(0, 0, reach() + 0.2, reach() + 0.2)
    : box(-reach(), -reach(), random.pick([reach(), 2]), random.pick([reach() + 0.2, 2, 2]));
  const place = placedAt(
    [width / 2, height / 2],
    random.chance(0.3)
      ? random.pick([0, 1.57, 3.14]) + random.between(-0.15, 0.15)
      : random.between(0, 2 * Math.PI),
    side,
  );
  return solid(random, canvas, top.map(place), paint);
}

export function drawClutter(random, canvas) {
  const count = () => random.pick([0, 0, 1, 1, 2, 4]);
  scatter(random, canvas, random.pick([0, 0, 1]), [cushion, rail, laptop, laptop], anywhere);
  scatter(random, canvas, count(), [laptop, reading, reading, rail, cushion], atTheBorder);
  scatter(random, canvas, count(), [pen, cable, mug, phone], anywhere);
}

/** Pens and cables lying across the page. */
export function drawObstacles(random, canvas, sheet) {
  const onPage = () => sheet.at([random.next(), random.next()]);
  scatter(random, canvas, random.integer(1, 3), [pen, pen, cable], onPage);
}

/** A hand holding the page by an edge or a corner. */
export function drawHand(random, canvas, sheet) {
  const along = random.pick([0.03, random.next(), random.next()]);
  const [x, y] = sheet.at(
    random.pick([
      [0, along],
      [1, along],
      [along, 0],
      [along, 1],
    ]),
  );
  const [centreX, centreY] = sheet.at([0.5, 0.5]);
  const outward = Math.atan2(y - centreY, x - centreX) + random.between(-0.5, 0.5);
  const place = placedAt([x, y], outward, canvas.side * random.between(0.6, 1.3));
  const skin = shaded([1, 0.72, 0.58], random.between(90, 235));
  solid(random, canvas, ellipse(0.32, 0.03, 0.28, 0.08).map(place), shaded(skin, 0.9));
  times(random.integer(1, 3), (finger) =>
    solid(random, canvas, ellipse(0.03, finger * 0.04, 0.09, 0.022).map(place), skin),
  );
}
