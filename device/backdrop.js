/** The side of the square sample that `backdropFor` needs. */
export const SAMPLE_SIDE = 128;

/**
 * The colour to lay under a see-through picture, given a sample of its RGBA pixels: white
 * under dark ink and black under light ink. Null for an opaque picture.
 */
export function backdropFor(pixels) {
  let coverage = 0;
  let lightness = 0;
  for (let at = 0; at < pixels.length; at += 4) {
    const alpha = pixels[at + 3];
    coverage += alpha;
    lightness += (alpha * (pixels[at] + 2 * pixels[at + 1] + pixels[at + 2])) / 4;
  }
  if (coverage === (pixels.length / 4) * 255) return null;
  return lightness > coverage * 170 ? 'black' : 'white';
}
