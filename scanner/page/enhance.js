import { eachRow } from './bands';

const REACH = 48;

function thresholdRow({ data, width }, paper, y) {
  for (let x = 0, at = y * width; x < width; x++, at++) {
    const grey = data[at];
    paper[x] = Math.max(grey, paper[x] - 1 / 4, x ? paper[x - 1] - 16 / REACH : 0);
    data[at] = Math.max(0, Math.min(255, 128 + (grey / paper[x] - 0.7) * 1000));
  }
}

/** Turns a grey page into smooth black on white, in place. */
export function* enhance(page) {
  const paper = new Float32Array(page.width).fill(1);
  yield* eachRow(page, (y) => thresholdRow(page, paper, y));
}
