// What lies along a line, as running sums, so that any stretch of it is measured in constant time.

const STEP = 3;
const BOLD_EDGE = 120;
const FAINTEST_SHARE = 0.35;
const NEAR = 4;
const FAR = 10;
const ALIGNED = Math.cos((25 * Math.PI) / 180);
const SEARCH_ORDER = [0, 1, -1, 2, -2, 3, -3];

/** Channels that read the same in both directions of the line. */
export const EDGE = { seen: 0, loose: 1, tight: 2, strength: 3, step: 4, tint: 5, shade: 6 };
/** Channels of one bank of the line, counted from `INSIDE` or `OUTSIDE`. */
export const BANK = { brighter: 0, light: 1, farLight: 2, colour: 3, ink: 4, drift: 5, warm: 6 };
export const INSIDE = 7;
export const OUTSIDE = 14;
export const CHANNELS = 21;

/** The stretch of a line that lies within the thumbnail, as distances along it. */
function visibleSpan({ x, y, dx, dy }, width, height) {
  const limits = (at, rate, size) =>
    Math.abs(rate) < 1e-6 ? [-Infinity, Infinity] : [-at / rate, (size - at) / rate];
  const horizontal = limits(x, dx, width);
  const vertical = limits(y, dy, height);
  return [
    Math.max(Math.min(...horizontal), Math.min(...vertical)),
    Math.min(Math.max(...horizontal), Math.max(...vertical)),
  ];
}

/** Writes the bank `sign` of the line at (x, y) into `sample` from index `at`. */
function readBank(thumbnail, x, y, towardsX, towardsY, sample, at) {
  const { width, height, grey, light, warm, green, white } = thumbnail;
  let nearX = (x + towardsX * NEAR) | 0;
  let nearY = (y + towardsY * NEAR) | 0;
  nearX = nearX < 0 ? 0 : nearX < width ? nearX : width - 1;
  nearY = nearY < 0 ? 0 : nearY < height ? nearY : height - 1;
  const near = nearY * width + nearX;
  const farX = (x + towardsX * FAR) | 0;
  const farY = (y + towardsY * FAR) | 0;
  const far = farX < 0 || farY < 0 || farX >= width || farY >= height ? near : farY * width + farX;
  const nearLight = light[near];
  const farLight = light[far];
  const warmth = warm[near];
  const greenness = green[near];
  const colour = (warmth < 0 ? -warmth : warmth) + (greenness < 0 ? -greenness : greenness);
  const ink = nearLight - grey[near] + farLight - grey[far];
  const drift = nearLight > farLight ? nearLight - farLight : farLight - nearLight;
  sample[at + 1] = nearLight / white;
  sample[at + 2] = farLight / white;
  sample[at + 3] = colour / (colour + 0.3 * nearLight + 10);
  sample[at + 4] = ink / (ink + 0.15 * white);
  sample[at + 5] = drift / (drift + 0.06 * white);
  sample[at + 6] = warmth / (nearLight + 30);
  return near;
}

/** Running sums of every channel along the visible part of a line. */
export function profileOf(line, thumbnail, ridges) {
  const { width, height, grey, light, warm, green, white } = thumbnail;
  const { strength, normalX, normalY } = ridges;
  const { dx, dy } = line;
  // Texture beside a bold edge is no sign that the edge goes on.
  const faintest = Math.min(BOLD_EDGE, line.strength ?? 0) * FAINTEST_SHARE;
  const { abs } = Math;
  const [start, end] = visibleSpan(line, width, height);
  const steps = Math.max(1, Math.round((end - start) / STEP));
  const step = Math.max(end - start, 1e-6) / steps;
  const across = abs(dx) > abs(dy) ? width : 1;
  const sums = new Float32Array((steps + 1) * CHANNELS);
  const sample = new Float32Array(CHANNELS);
  const last = width * height - 1;
  for (let s = 0, at = 0; s < steps; s++) {
    const x = line.x + dx * (start + (s + 0.5) * step);
    const y = line.y + dy * (start + (s + 0.5) * step);
    const pixel = (y | 0) * width + (x | 0);
    let found = -1;
    let size = 0;
    for (let k = 0; k < 7 && found < 0; k++) {
      const i = pixel + SEARCH_ORDER[k] * across;
      if (i < 0 || i > last || strength[i] <= faintest) continue;
      if (abs(normalY[i] * dx - normalX[i] * dy) < ALIGNED) continue;
      found = k;
      size = strength[i];
    }
    const inner = readBank(thumbnail, x, y, -dy, dx, sample, INSIDE);
    const outer = readBank(thumbnail, x, y, dy, -dx, sample, OUTSIDE);
    const rise = light[inner] - light[outer];
    const contrast = abs(rise) / (abs(rise) + 0.1 * white);
    const tint = abs(warm[inner] - warm[outer]) + abs(green[inner] - green[outer]);
    const shade = light[pixel] - grey[pixel];
    sample[0] = 1;
    sample[1] = found >= 0 ? 1 : 0;
    sample[2] = found >= 0 && found < 3 ? 1 : 0;
    sample[3] = size / (size + 0.4 * white);
    sample[4] = contrast;
    sample[5] = tint / (tint + 0.1 * white);
    sample[6] = shade / (shade + 0.06 * white);
    sample[INSIDE] = found >= 0 && rise > 1 ? 1 : 0;
    sample[OUTSIDE] = found >= 0 && rise < -1 ? 1 : 0;
    for (let c = 0; c < 21; c++, at++) sums[at + 21] = sums[at] + sample[c];
  }
  return { sums, start, step, steps };
}

/** The index in `sums` of the totals up to a distance along the line. */
export function indexAt({ start, step, steps }, along) {
  const position = ((along - start) / step + 0.5) | 0;
  return (position < 0 ? 0 : position > steps ? steps : position) * CHANNELS;
}
