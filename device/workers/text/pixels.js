import { backdropFor, SAMPLE_SIDE } from '../../backdrop';
import { squareOf } from '../../picture-sizes';
import { drawn, intoFrame } from '../canvas';

/** An opaque surface of `size` that shows a bitmap. */
export function flatten(bitmap, size) {
  const sample = intoFrame(drawn(bitmap, squareOf(SAMPLE_SIDE)));
  return drawn(bitmap, size, backdropFor(sample.data) ?? 'white');
}

/** What the networks take: blue, green and red planes from -1 to 1. This releases the surface. */
export function intoPlanes(context) {
  const { data, width, height } = intoFrame(context);
  const area = width * height;
  const planes = new Float32Array(3 * area);
  for (let at = 0; at < area; at++) {
    planes[at] = data[4 * at + 2] / 127.5 - 1;
    planes[area + at] = data[4 * at + 1] / 127.5 - 1;
    planes[2 * area + at] = data[4 * at] / 127.5 - 1;
  }
  return { planes, width, height };
}
