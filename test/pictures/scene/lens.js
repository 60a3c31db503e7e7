// From the painted scene to a photo: light and shadow, focus, exposure and sensor noise.

import { fill } from './canvas';
import { box, ellipse, placedAt, times } from './shapes';
import { tinted } from './surfaces';

/** The shadow of a phone or a hand, or the glare of a lamp. */
export function drawLightPatch(random, canvas) {
  const { width, height, side } = canvas;
  const place = placedAt([width * random.next(), height * random.next()], random.next() * 7, side);
  if (random.chance(0.25)) {
    const glare = { opacity: random.between(0.15, 0.6), blur: side * 0.08 };
    return fill(canvas, ellipse(0, 0, 0.12, 0.2).map(place), [255, 255, 255], glare);
  }
  const outline = random.pick([
    box(0, -0.18, 2, 0.18),
    box(0, -2, 2, 2),
    ellipse(0.4, 0, 0.5, 0.2),
  ]);
  const softness = {
    opacity: random.between(0.1, 0.5),
    blur: side * 0.07 * random.between(0.2, 1) ** 2,
  };
  return fill(canvas, outline.map(place), [0, 0, 8], softness);
}

/** Mixes each pixel with its neighbours: a blur, or below zero the halo of a phone's sharpening. */
function refocus({ pixels, width }, amount) {
  for (const step of [3, 3 * width]) {
    const source = pixels.slice();
    for (let i = step; i < pixels.length - step; i++) {
      pixels[i] += amount * (source[i - step] + source[i + step] - 2 * source[i]);
    }
  }
}

/** A camera brightens a dark scene, part of the way. */
function meteredGain(pixels) {
  const levels = times(200, (i) => pixels[Math.floor((i * pixels.length) / 200.7)]);
  return Math.min(2.5, (225 / levels.sort((a, b) => b - a)[6]) ** 0.7);
}

/** The finished RGBA frame. */
export function photograph(random, canvas) {
  const { width, height, side, pixels } = canvas;
  refocus(canvas, random.between(-0.15, 0.33));
  const exposure = meteredGain(pixels) * random.between(random.chance(0.2) ? 0.45 : 0.85, 1.12);
  const gains = tinted(random, exposure, random.pick([0.02, 0.05, 0.13]));
  const [lampX, lampY] = [width * random.between(-0.2, 1.2), height * random.between(-0.2, 1.2)];
  const falloff = random.between(0, 1.1) / side ** 2;
  const saturation = random.chance(0.15) ? 0 : 1;
  const grain = random.between(1, 9);
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  const colour = [0, 0, 0];
  for (let i = 0; i < width * height; i++) {
    const dx = (i % width) - lampX;
    const dy = i / width - lampY;
    const light = 1 / (1 + falloff * (dx * dx + dy * dy));
    for (let c = 0; c < 3; c++) colour[c] = pixels[3 * i + c] * gains[c] * light;
    const grey = (colour[0] + 2 * colour[1] + colour[2]) / 4;
    const noisy = grey + grain * (random.next() - 0.5);
    for (let c = 0; c < 3; c++) data[4 * i + c] = noisy + saturation * (colour[c] - grey);
  }
  return { data, width, height };
}
