import { resolve } from 'node:path';
import sharp from 'sharp';
import { seeded } from '../support/random';

const FONTS = {
  regular: ['Poppins', '400Regular/Poppins_400Regular.ttf'],
  bold: ['Poppins Bold', '700Bold/Poppins_700Bold.ttf'],
};
const WORDS = `account amount balance bakery coffee delivery deposit garden harbour invoice kitchen
  library market meeting monday notice number orange payment period quarter receipt service station
  summer ticket total travel warranty window winter yellow`.split(/\s+/);

// `print` is the share of light that body text absorbs; headings and bars are always near black.
const STOCKS = {
  letter: { paper: [236, 234, 228], print: 0.85 },
  receipt: { paper: [228, 228, 224], print: 0.24 },
  brown: { paper: [176, 134, 88], print: 0.75 },
  thin: { paper: [226, 222, 210], print: 0.8, showThrough: 0.2 },
  blank: { paper: [222, 220, 214] },
};
const BLACK = 0.88;

export const PRINTED_KINDS = Object.keys(STOCKS).filter((kind) => STOCKS[kind].print);

/** How much of each pixel of a page-sized layer the text covers, 0 to 255. */
async function typeset({ width, height }, text, { font, size, left, top }) {
  const [family, file] = FONTS[font];
  const { data, info } = await sharp({
    text: {
      text,
      font: `${family} ${size}`,
      fontfile: resolve('node_modules/@expo-google-fonts/poppins', file),
      spacing: Math.round(size / 4),
    },
  })
    .extractChannel(0)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const layer = new Uint8Array(width * height);
  for (let y = 0; y < Math.min(info.height, height - top); y++) {
    const start = y * info.width;
    layer.set(
      data.subarray(start, start + Math.min(info.width, width - left)),
      (top + y) * width + left,
    );
  }
  return layer;
}

const blurred = (layer, size, sigma) =>
  sharp(layer, { raw: { ...size, channels: 1 } })
    .blur({ sigma, precision: 'float', minAmplitude: 0.01 })
    .extractChannel(0)
    .raw()
    .toBuffer();

/** A bold heading, a filled bar with a word left white in it, and a page of body text. */
async function layOut(size, random) {
  const { width, height } = size;
  const across = (share) => Math.round(share * width);
  const line = () => Array.from({ length: 9 }, () => random.pick(WORDS)).join(' ');
  const lines = Array.from({ length: Math.floor((height / width - 0.48) * 30) }, line);
  const [heading, label] = [random.pick(WORDS), random.pick(WORDS)];
  const write = (text, font, share, left, top) =>
    typeset(size, text, { font, size: across(share), left: across(left), top: across(top) });

  const black = await write(heading, 'bold', 0.13, 0.08, 0.06);
  const reversed = await write(label, 'bold', 0.035, 0.12, 0.27);
  const bar = { left: across(0.08), top: across(0.23), right: across(0.92), bottom: across(0.36) };
  for (let y = bar.top; y < bar.bottom; y++) {
    for (let at = y * width + bar.left; at < y * width + bar.right; at++)
      black[at] = 255 - reversed[at];
  }
  const body = await write(lines.join('\n'), 'regular', 0.02, 0.08, 0.41);
  return { black, body, bar, words: [heading, label, ...lines.join(' ').split(' ')] };
}

/**
 * A flat page as a camera records it, soft and grainy. Returns its RGBA `frame`, the true `ink`
 * (1 or 0 for each pixel), the `words` on it and the bounds of its filled `bar`.
 */
export async function drawPage({ kind = 'letter', seed = 1, width = 1000, height = 1400 } = {}) {
  const random = seeded(seed);
  const size = { width, height };
  const { paper, print = 0, showThrough = 0 } = STOCKS[kind];
  const empty = new Uint8Array(width * height);
  const { black = empty, body = empty, bar, words = [] } = print ? await layOut(size, random) : {};
  const softness = Math.max(0.5, width / 1800);
  const absorbed = await blurred(
    black.map((cover, at) => cover * BLACK + body[at] * print),
    size,
    softness,
  );
  const back = showThrough ? await blurred(body.slice().reverse(), size, softness * 3) : empty;

  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let at = 0; at < absorbed.length; at++) {
    const light = (1 - absorbed[at] / 255) * (1 - (back[at] / 255) * showThrough);
    const grain = (random.next() + random.next() - 1) * 6;
    for (let channel = 0; channel < 3; channel++)
      data[at * 4 + channel] = paper[channel] * light + grain;
  }
  const ink = black.map((cover, at) => Math.max(cover, body[at]) >> 7);
  return { frame: { data, ...size }, ink, words, bar };
}

/** The F-measure, 0 to 100, of a grey page's pixels darker than 128 against the true ink. */
export function inkScore({ data }, ink) {
  let [found, wanted, both] = [0, 0, 0];
  for (let at = 0; at < ink.length; at++) {
    const dark = data[at] < 128 ? 1 : 0;
    found += dark;
    wanted += ink[at];
    both += dark & ink[at];
  }
  return found + wanted ? (200 * both) / (found + wanted) : 100;
}
