// Paints for desks, floors and the things on them, as (u, v) => colour over about one unit of view.

import { seeded } from '../../support/random';

// Looked up once, since Jest's sandbox makes each use of a global slow.
const { floor, max, min } = Math;

const LATTICE = Float32Array.from({ length: 128 * 128 }, seeded(1).next);
const cell = (column, row) => LATTICE[((row & 127) << 7) | (column & 127)] - 0.5;

/** Smooth noise between -0.5 and 0.5, with features one unit apart. */
export function noise(u, v) {
  const column = floor(u);
  const row = floor(v);
  const s = u - column;
  const t = v - row;
  const upper = cell(column, row) * (1 - s) + cell(column + 1, row) * s;
  const lower = cell(column, row + 1) * (1 - s) + cell(column + 1, row + 1) * s;
  return upper * (1 - t) + lower * t;
}

export const shaded = (colour, factor) => [
  colour[0] * factor,
  colour[1] * factor,
  colour[2] * factor,
];
const mixed = (from, to, share) => [
  from[0] + share * (to[0] - from[0]),
  from[1] + share * (to[1] - from[1]),
  from[2] + share * (to[2] - from[2]),
];
export const tinted = (random, level, tint) =>
  [0, 1, 2].map(() => level * (1 + random.between(-tint, tint)));
export const vivid = (random) => [0, 1, 2].map(() => random.between(15, 235));
const timber = (random) =>
  shaded([1, random.between(0.6, 0.92), random.between(0.35, 0.7)], random.between(60, 235));

export function anyColour(random) {
  const neutral = (low, high) => () => tinted(random, random.between(low, high), 0.06);
  return random.pick([neutral(12, 70), neutral(70, 170), neutral(150, 225), vivid, timber])(random);
}

function plain(random, colour = anyColour(random)) {
  const [cloud, speckle] = [random.between(0, 0.1), random.next() ** 3 * 0.3];
  return (u, v) =>
    shaded(colour, 1 + cloud * noise(u * 6, v * 6) + speckle * noise(u * 170, v * 170));
}

function grain(random, colour = random.chance(0.75) ? timber(random) : anyColour(random)) {
  const [depth, pitch, wander] = [
    random.between(0.06, 0.7),
    random.between(20, 130),
    random.between(0, 0.05),
  ];
  return (u, v) => {
    const across = (v + wander * noise(u * 4, v * 4)) * pitch;
    return shaded(colour, 1 + depth * (noise(u * 2, across) + 0.6 * noise(u * 9, across * 2.7)));
  };
}

/** Tiles, bricks, planks or slats: cells of slightly different shades with joints between them. */
function tiles(random) {
  const face = random.pick([plain, grain, mottled])(random);
  const height = random.between(0.04, 0.4);
  const width = height * random.pick([1, 1, 2, 5, 40]);
  const joint = random.chance(0.2)
    ? height * random.between(0.2, 0.5)
    : random.between(0.002, 0.012);
  const jointShade = random.chance(0.8) ? random.between(0.1, 0.8) : 1.35;
  const [variety, stagger] = [random.between(0, 0.6), random.pick([0, 0.5, 0.37])];
  return (u, v) => {
    const row = floor(v / height);
    const along = u / width + row * stagger;
    const column = floor(along);
    const isJoint = v - row * height < joint || (along - column) * width < min(joint, 0.012);
    return shaded(face(u + row, v), isJoint ? jointShade : 1 + variety * cell(column, row));
  };
}

/** Stone, carpet, cloth or leaves. */
function mottled(random) {
  const first = anyColour(random);
  const second = random.chance(0.3) ? anyColour(random) : shaded(first, random.between(0.3, 0.9));
  const [pitch, hardness] = [random.between(5, 90), random.between(0.6, 5)];
  return (u, v) => {
    const value = noise(u * pitch, v * pitch) + 0.6 * noise(v * pitch * 2.3, u * pitch * 2.3);
    const share = min(1, max(0, 0.5 + hardness * value));
    return mixed(first, second, share);
  };
}

export function paleDesk(random) {
  return random.pick([plain, plain, grain])(random, tinted(random, random.between(175, 232), 0.05));
}

export const anySurface = (random) =>
  random.pick([plain, plain, plain, grain, grain, tiles, mottled])(random);
export const anyFloor = (random) => random.pick([plain, grain, tiles, tiles, mottled])(random);

/** A surface as a paint for the canvas, at a random turn and in mild perspective. */
export function laid(random, { side }, surface, angle = random.between(0, Math.PI)) {
  const [cos, sin] = [Math.cos(angle) / side, Math.sin(angle) / side];
  const [shift, recession] = [random.between(0, 50), random.between(0, 0.5) / side];
  return (x, y) => {
    const nearness = 0.8 + y * recession;
    return surface(shift + (x * cos + y * sin) / nearness, shift + (y * cos - x * sin) / nearness);
  };
}
