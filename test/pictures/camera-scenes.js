// What the camera sees in the scanner's tests: a letter with a red stamp, tilted on a table.
import sharp from 'sharp';
import { readFrame, toSharp } from '../../bench/support/frames';
import { between } from '../../scanner/editing/points';
import { onDesk, viewCorners } from './pages-camera';
import { LETTER } from './text-samples';
import { pagePicture } from './text-scenes';

export const LETTER_RATIO = 760 / 1040;
/** The stamp's middle, as shares of the letter's width and height. */
export const STAMP = [620 / 760, 900 / 1040];

const STAMP_INK = { width: 120, height: 120, channels: 3, background: '#d02020' };
const FRAMES_A_SECOND = 30;

async function drawLetter() {
  const stamp = { input: { create: STAMP_INK }, left: 560, top: 840 };
  const sheet = sharp(await pagePicture(...LETTER)).composite([stamp]);
  return readFrame(await sheet.png().toBuffer());
}

let letter;

/** A JPEG of `size` with the letter at `corners`. */
export async function photograph(size, corners) {
  letter ??= drawLetter();
  return toSharp(onDesk(await letter, corners, size))
    .jpeg({ quality: 90 })
    .toBuffer();
}

/** Where the letter lies in a picture of `size`, turned so that a mirrored outline would miss. */
export const tiltedCorners = (size, { turn = 8, fill = 1, shift = 0 } = {}) =>
  viewCorners(size, { ratio: LETTER_RATIO, tilt: 20, turn, fill }).map(([x, y]) => [
    x + shift * size.width,
    y,
  ]);

export const emptyTable = (size) => photograph(size, tiltedCorners(size, { shift: 5 }));

const held = (frame, seconds) => Array(seconds * FRAMES_A_SECOND).fill(frame);

/** A Motion JPEG film, for Chromium's camera: the letter rests, slides, rests and is taken away. */
export async function slidingFilm(size, from, to) {
  const slide = [];
  for (let step = 0; step <= 15; step++) {
    const corners = from.map((corner, index) => between(corner, to[index], step / 15));
    slide.push(await photograph(size, corners));
  }
  const bare = await emptyTable(size);
  return Buffer.concat([
    ...held(slide[0], 3),
    ...slide,
    ...held(slide.at(-1), 3),
    ...held(bare, 3),
  ]);
}
