// What is printed on a page. A `sheet` has `at([u, v])`, which maps the unit square to the canvas,
// and `aspect`, its width over its height. Each block fills an `area`: [left, top, right, bottom].

import { fill, stroke } from './canvas';
import { box, subdivided, times } from './shapes';
import { anyColour, anyFloor, laid, tinted, vivid } from './surfaces';

function patch({ canvas, sheet }, area, paint, opacity) {
  const isLarge = area[2] - area[0] > 0.15 || area[3] - area[1] > 0.15;
  fill(canvas, subdivided(box(...area), isLarge ? 6 : 1).map(sheet.at), paint, { opacity });
}

function text(press, [left, top, right, bottom], pitch = press.pitch) {
  const { random, sheet, ink, weight } = press;
  const letter = (0.45 * pitch) / sheet.aspect;
  const isRagged = random.chance(0.4);
  for (let y = top; y + pitch * 0.6 < bottom; y += pitch) {
    const end = isRagged || random.chance(0.15) ? random.between(left, right) : right;
    for (let x = left; x < end - letter;) {
      // Large print shows its strokes; small print blurs into words.
      const isLarge = pitch > 0.035;
      const width = Math.min(end - x, letter * (isLarge ? 0.45 : random.integer(2, 8)));
      const opacity = isLarge ? Math.min(1, 1.6 * weight) : weight * random.between(0.75, 1.2);
      patch(press, [x, y, x + width, y + pitch * 0.55], ink, opacity);
      x += width + letter * (isLarge ? random.pick([0.3, 0.4, 0.5, 1.5]) : 0.8);
    }
  }
}

function columns(press, [left, top, right, bottom]) {
  const middle = (left + right) / 2;
  text(press, [left, top, middle - 0.02, bottom]);
  text(press, [middle + 0.02, top, right, bottom]);
}

const heading = (press, area) => text(press, area, press.random.between(0.036, 0.08));

function table(press, [left, top, right, bottom]) {
  const { random, sheet, ink } = press;
  const rule = random.between(0.001, 0.004);
  const rows = Math.ceil((bottom - top) / (press.pitch * random.between(1.5, 4)));
  const height = (bottom - top) / rows;
  const banding = random.chance(0.4) ? random.between(0.1, 0.6) : 0;
  const bandColour = random.chance(0.5) ? ink : vivid(random);
  for (let row = 0; row <= rows; row++) {
    const y = top + row * height;
    patch(press, [left, y, right, y + rule], ink, 0.9);
    if (row === rows) break;
    if (row % 2 === 0) patch(press, [left, y, right, y + height], bandColour, banding);
    text(press, [left + 0.02, y + height / 3, right, y + height]);
  }
  for (const x of [
    left,
    right,
    ...times(random.integer(0, 4), () => random.between(left, right)),
  ]) {
    patch(press, [x, top, x + rule / sheet.aspect, bottom], ink, 0.9);
  }
}

function photo(press, [left, top, right, bottom]) {
  const { random, canvas } = press;
  const area = [left, top, random.chance(0.5) ? right : (left + right) / 2, bottom];
  patch(press, area, laid(random, canvas, anyFloor(random)), random.between(0.5, 1));
  text(press, [area[2] + 0.03, top, right, bottom]);
}

function banner(press, area) {
  patch(press, area, anyColour(press.random), press.random.between(0.3, 1));
  heading({ ...press, ink: anyColour(press.random) }, area);
}

function code(press, [left, top, right, bottom]) {
  const { random, sheet, ink } = press;
  const width = Math.min(right - left, (bottom - top) / sheet.aspect);
  const start = (left + right - width) / 2;
  const [across, down] = random.chance(0.6) ? [20, 20] : [40, 1];
  const [cellWidth, cellHeight] = [width / across, (width * sheet.aspect) / down];
  for (let i = 0; i < across * down; i++) {
    const [x, y] = [start + (i % across) * cellWidth, top + Math.floor(i / across) * cellHeight];
    if (random.chance(0.5)) patch(press, [x, y, x + cellWidth, y + cellHeight], ink, 0.95);
  }
}

function handwriting({ random, canvas, sheet, ink }, [left, top, right, bottom]) {
  for (let y = top + 0.02; y < bottom; y += random.between(0.04, 0.09)) {
    const start = random.between(left, (left + right) / 2);
    const letters = Math.floor(random.between(0.1, right - start) / 0.012);
    const wiggle = times(letters, (i) => [start + i * 0.012, y + random.between(-0.012, 0.012)]);
    stroke(canvas, wiggle.map(sheet.at), canvas.side * 0.0016, ink, { opacity: 0.8 });
  }
}

const space = () => {};

const LAYOUTS = {
  sheet: [
    [text, text, text, heading, space],
    [columns, columns, columns, photo, table],
    [text, table, table, heading, space, banner],
    [text, columns, photo, banner, code, space],
    [handwriting, handwriting, space],
  ],
  receipt: [[text, text, text, heading, space, code]],
  card: [[text, heading, photo, banner, code, space]],
  notebook: [[handwriting, handwriting, handwriting, table, space]],
  cover: [[photo, banner, heading, space]],
};

/** Prints a random layout for the kind of page. */
export function printOn(random, canvas, sheet, kind) {
  const press = {
    random,
    canvas,
    sheet,
    ink: random.chance(0.85) ? tinted(random, 35, 0.3) : vivid(random),
    weight: random.between(0.15, 0.7),
    pitch: kind === 'card' ? random.between(0.05, 0.1) : random.between(0.014, 0.034),
  };
  const blocks = random.pick(LAYOUTS[kind]);
  const margin = kind === 'sheet' ? random.between(0.04, 0.16) : random.between(0.02, 0.1);
  const end = random.chance(0.2) ? random.between(0.3, 0.9) : 1 - margin;
  for (let top = margin * random.between(0.5, 1.2); top < end - 0.03;) {
    const block = random.pick(blocks);
    const tallest = block === heading || block === banner ? 0.13 : 0.45;
    const bottom = Math.min(end, top + random.between(0.06, tallest));
    block(press, [margin, top, 1 - margin, bottom]);
    top = bottom + random.between(0, 0.03);
  }
  if (random.chance(kind === 'card' ? 0.4 : 0.06)) {
    const top = random.pick([0, 0, 0.1]);
    banner(press, [0, top, 1, top + random.between(0.06, 0.22)]);
  }
}
