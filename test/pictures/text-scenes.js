// Everyday pictures with and without text, for the samples and the text benchmark.
import sharp from 'sharp';
import { seeded } from '../support/random';
import { CLEAR, labelledPicture } from './text';

const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');
const rect = (x, y, width, height, fill, more = '') =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" ${more}/>`;

/** SVG shapes of hills and firs at dawn. */
export function landscapeShapes(width, height, seed) {
  const random = seeded(seed);
  const ridge = (colour, depth) => {
    const step = height / (5 + 3 * depth);
    const level = () => height * (0.42 + depth * 0.11 + random.between(-0.07, 0.07) / (1 + depth));
    const crest = repeat(Math.ceil(width / step) + 1, (index) => `L${index * step} ${level()}`);
    return `<path d="M0 ${height}${crest}V${height}" fill="${colour}"/>`;
  };
  const fir = () => {
    const [x, tall] = [random.between(0, width), height * random.between(0.1, 0.24)];
    const tier = (index) =>
      `M${x} ${height - tall * (1 - index * 0.22)}l${tall * (0.13 + index * 0.04)} ${tall * 0.36}h${-tall * (0.26 + index * 0.08)}z`;
    return `<path d="${repeat(4, tier)}" fill="#16283a"/>`;
  };
  return `<linearGradient id="sky" x2="0" y2="0.6"><stop stop-color="#5f8fc9"/><stop offset="1" stop-color="#ffd9ae"/></linearGradient>
    ${rect(0, 0, width, height, 'url(#sky)')}
    <circle cx="${width * random.between(0.2, 0.8)}" cy="${height * 0.33}" r="${height * 0.08}" fill="#fff4dc"/>
    ${['#a79fc0', '#7c82ad', '#566a94', '#365173', '#223b55'].map(ridge).join('')}
    ${repeat(Math.round((22 * width) / height), fir)}`;
}

export const landscapePicture = (seed, width = 1200, height = 900) =>
  labelledPicture({ width, height, ground: landscapeShapes(width, height, seed) });

/** A shop front with `text` on the board above its awning. */
export async function shopPicture(text, { colour = '#1f5148', wall = '#c9805c' } = {}) {
  const brick = (index) => {
    const row = Math.floor(index / 11);
    return rect((index % 11) * 120 - (row % 2) * 60, row * 45, 114, 39, wall, 'rx="3"');
  };
  const stripe = (index) =>
    `<path d="M${120 + index * 80} 330h80v110a40 40 0 0 1 -80 0z" fill="${index % 2 ? '#fbf3e2' : colour}"/>`;
  const loaf = (index) =>
    `<ellipse cx="${265 + (index % 4) * 130}" cy="${600 + Math.floor(index / 4) * 130}" rx="${52 - (index % 3) * 7}" ry="32" fill="${['#c98a3f', '#a8672f', '#deac62'][index % 3]}"/>`;
  const ground = `${rect(0, 0, 1200, 900, '#e6d3bd')}${repeat(220, brick)}
    ${rect(150, 330, 900, 570, colour)}${rect(185, 400, 550, 400, '#ffe8b8')}${repeat(8, loaf)}
    ${repeat(2, (shelf) => rect(185, 622 + shelf * 130, 550, 16, '#6d452b'))}
    ${rect(790, 400, 220, 500, '#ffe8b8')}<circle cx="818" cy="690" r="11" fill="#6d452b"/>
    ${repeat(12, stripe)}${rect(120, 110, 960, 190, colour, 'rx="18" stroke="#fbf3e2" stroke-width="8"')}`;
  const label = { text, x: 600, y: 170, size: 88, font: 'bold', ink: '#fbf3e2', align: 'centre' };
  return labelledPicture({ width: 1200, height: 900, ground, labels: [label] });
}

/** A sheet lying on a wooden table, turned by `tilt` degrees. */
export async function onTable(sheet, { width, height, tilt }) {
  const random = seeded(3);
  const grain = () =>
    `<path d="M0 ${random.between(0, height)}q${width / 2} ${random.between(-30, 30)} ${width} 0" fill="none" stroke="#3d2413" stroke-opacity="0.13" stroke-width="${random.between(1, 6)}"/>`;
  const ground = rect(0, 0, width, height, '#7d5334') + repeat(130, grain);
  const input = await sharp(sheet).rotate(tilt, { background: CLEAR }).png().toBuffer();
  return sharp(await labelledPicture({ width, height, ground }))
    .composite([{ input }])
    .png()
    .toBuffer();
}

/** A slip with a heading and `rows`, each a [left, right] pair of texts. */
export function receiptPicture(heading, rows) {
  const labels = rows.flatMap((row, index) =>
    row.map((text, column) => ({
      text,
      size: 25,
      y: 150 + index * 52,
      ...(column ? { x: 520, align: 'right' } : { x: 40 }),
    })),
  );
  return labelledPicture({
    width: 560,
    height: 200 + rows.length * 52,
    ground: '#fbfaf5',
    labels: [{ text: heading, x: 280, y: 55, size: 38, font: 'bold', align: 'centre' }, ...labels],
  });
}

/** A page with a heading and lines of print. */
export const pagePicture = (heading, lines, { size = 24 } = {}) =>
  labelledPicture({
    width: 760,
    height: 1040,
    ground: '#f7f5ee',
    labels: [
      { text: heading, x: 70, y: 90, size: 42, font: 'bold' },
      { text: lines.join('\n'), x: 70, y: 190, size },
    ],
  });

/** A phone's screen with a title and a card of `fields`, each a [name, value] pair. */
export function screenPicture(title, fields) {
  const ground = `${rect(0, 0, 720, 1480, '#eef1f8')}${rect(0, 0, 720, 420, '#2c47a8')}
    ${rect(40, 280, 640, 60 + fields.length * 150, 'white', 'rx="32"')}`;
  const labels = fields.flatMap(([name, value], index) => [
    { text: name, x: 90, y: 335 + index * 150, size: 26, ink: '#5d6475' },
    { text: value, x: 90, y: 378 + index * 150, size: 42, font: 'round' },
  ]);
  const heading = { text: title, x: 48, y: 140, size: 58, font: 'round', ink: 'white' };
  return labelledPicture({ width: 720, height: 1480, ground, labels: [heading, ...labels] });
}
