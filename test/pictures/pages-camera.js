import { homography, invert } from '../../scanner/geometry';
import { seeded } from '../support/random';

const smoothStep = (value) => (value <= 0 ? 0 : value >= 1 ? 1 : value * value * (3 - 2 * value));

/** A palm and four fingers reaching in from one side, as thick lines: [x, y, dx, dy, radius]. */
function drawHand({ width, height }, random) {
  const scale = Math.sqrt(width * height);
  const from = random.between(0, 2 * Math.PI);
  const [x, y] = [
    (width / 2) * (1 + 0.75 * Math.cos(from)),
    (height / 2) * (1 + 0.75 * Math.sin(from)),
  ];
  const limb = (angle, length, radius) => [
    x,
    y,
    length * Math.cos(angle),
    length * Math.sin(angle),
    radius,
  ];
  const fingers = [-0.5, -0.17, 0.17, 0.5].map((spread) =>
    limb(from + Math.PI + spread, scale * random.between(0.4, 0.55), scale * 0.04),
  );
  return [limb(from, scale * 2, scale * 0.18), ...fingers];
}

function depthInside(limbs, x, y) {
  let deepest = -Infinity;
  for (const limb of limbs) {
    const [fromX, fromY, dx, dy] = [x - limb[0], y - limb[1], limb[2], limb[3]];
    const along = Math.max(0, Math.min(1, (fromX * dx + fromY * dy) / (dx * dx + dy * dy)));
    const away = Math.sqrt((fromX - along * dx) ** 2 + (fromY - along * dy) ** 2);
    deepest = Math.max(deepest, limb[4] - away);
  }
  return deepest;
}

/** A copy of the frame under a hand's shadow (35 to 55% deep) and light that falls off by 35%. */
export function withShadow(frame, seed) {
  const { width, height } = frame;
  const random = seeded(seed);
  const hand = drawHand(frame, random);
  const depth = random.between(0.35, 0.55);
  const penumbra = Math.sqrt(width * height) * random.between(0.015, 0.06);
  const [lampX, lampY] = [random.pick([0, 1]), random.next()];
  const data = new Uint8ClampedArray(frame.data);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at += 4) {
      const lamp = 1 - 0.25 * ((x / width - lampX) ** 2 + (y / height - lampY) ** 2);
      const light = lamp * (1 - depth * smoothStep(depthInside(hand, x, y) / penumbra + 0.5));
      for (let channel = at; channel < at + 3; channel++) data[channel] *= light;
    }
  }
  return { data, width, height };
}

/**
 * The exact corners of a page of `ratio` (width over height) seen by a pinhole camera. The page is
 * spun by `turn`, then tipped by `tilt` about an axis at `axis`, all in degrees. `focal` is in
 * picture diagonals; `fill` is the share of the picture's short side that the page's diagonal spans.
 */
export function viewCorners(
  { width, height },
  { ratio, tilt = 0, axis = 0, turn = 0, focal = 0.63, fill = 0.8 },
) {
  const radians = (degrees) => (degrees * Math.PI) / 180;
  const spin = ([x, y], degrees) => {
    const [cos, sin] = [Math.cos(radians(degrees)), Math.sin(radians(degrees))];
    return [x * cos - y * sin, x * sin + y * cos];
  };
  const lens = focal * Math.hypot(width, height);
  const half = (fill * Math.min(width, height)) / Math.hypot(ratio, 1) / 2;
  return [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([right, down]) => {
    const [along, across] = spin([right * ratio * half, down * half], turn - axis);
    const nearness = lens / (lens - across * Math.sin(radians(tilt)));
    const [x, y] = spin([along, across * Math.cos(radians(tilt))], axis);
    return [width / 2 + x * nearness, height / 2 + y * nearness];
  });
}

/** A picture of `size` that shows the page at `corners`, on a dark desk. */
export function onDesk(page, corners, { width, height }) {
  const desk = [70, 48, 34];
  const [a, b, c, d, e, f, g, h, i] = invert(homography(corners));
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  const stride = page.width * 4;
  for (let y = 0.5, at = 0; y < height; y++) {
    for (let x = 0.5; x < width; x++, at += 4) {
      const depth = g * x + h * y + i;
      const u = ((a * x + b * y + c) / depth) * page.width - 0.5;
      const v = ((d * x + e * y + f) / depth) * page.height - 0.5;
      if (!(u >= 0 && v >= 0 && u < page.width - 1 && v < page.height - 1)) {
        data.set(desk, at);
        continue;
      }
      const blend = (from) => page.data[from] + (page.data[from + 4] - page.data[from]) * (u % 1);
      for (let channel = 0; channel < 3; channel++) {
        const from = Math.floor(v) * stride + Math.floor(u) * 4 + channel;
        data[at + channel] = blend(from) * (1 - (v % 1)) + blend(from + stride) * (v % 1);
      }
    }
  }
  return { data, width, height };
}
