import { distance } from '../../scanner/geometry';

/** How far the worst of some corners lies from its place. */
export const worstMiss = (corners, truth) =>
  corners ? Math.max(...corners.map((corner, index) => distance(corner, truth[index]))) : Infinity;

/** The red, green and blue of a frame at a point given as shares of its width and height. */
export function colourAt({ data, width, height }, [across, down]) {
  const at = (Math.floor(down * height) * width + Math.floor(across * width)) * 4;
  return [...data.subarray(at, at + 3)];
}

/** The share of a frame's pixels for which `matches({ x, y, red, blue })`, x and y from 0 to 1. */
export function shareOf({ data, width, height }, matches) {
  let count = 0;
  for (let at = 0; at < width * height; at++) {
    const place = { x: (at % width) / width, y: Math.floor(at / width) / height };
    if (matches({ ...place, red: data[at * 4], blue: data[at * 4 + 2] })) count += 1;
  }
  return count / (width * height);
}
