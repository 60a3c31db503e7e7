// Gradients are in Sobel units: a clean step of one grey level measures 4.
const FAINTEST = 11;
const COLOUR_WEIGHT = 2.5;
const FAINTEST_COLOUR = 7;

/** Each pixel's gradient, from brightness or from colour, whichever changes more. */
function gradientsOf({ width, height, light, warm, green }) {
  const alongX = new Int16Array(width * height);
  const alongY = new Int16Array(width * height);
  const energy = new Int32Array(width * height);
  const faintest = FAINTEST * FAINTEST;
  const faintestColour = FAINTEST_COLOUR * FAINTEST_COLOUR;
  const colourWeight = COLOUR_WEIGHT;
  for (let y = 1; y < height - 1; y++) {
    let i = y * width + 1;
    // Sobel's two column filters, carried along the row so that each is computed once.
    let sumBefore = light[i - 1 - width] + 2 * light[i - 1] + light[i - 1 + width];
    let riseBefore = light[i - 1 + width] - light[i - 1 - width];
    let sumHere = light[i - width] + 2 * light[i] + light[i + width];
    let riseHere = light[i + width] - light[i - width];
    for (const end = i + width - 2; i < end; i++) {
      const next = i + 1;
      const above = light[next - width];
      const below = light[next + width];
      const sumAfter = above + 2 * light[next] + below;
      const riseAfter = below - above;
      let dx = sumAfter - sumBefore;
      let dy = riseBefore + 2 * riseHere + riseAfter;
      let squared = dx * dx + dy * dy;
      sumBefore = sumHere;
      sumHere = sumAfter;
      riseBefore = riseHere;
      riseHere = riseAfter;
      if (squared < 10000) {
        let colourX = warm[next] - warm[i - 1];
        let colourY = warm[i + width] - warm[i - width];
        let colour = colourX * colourX + colourY * colourY;
        const greenX = green[next] - green[i - 1];
        const greenY = green[i + width] - green[i - width];
        const greenSquared = greenX * greenX + greenY * greenY;
        if (greenSquared > colour) {
          colourX = greenX;
          colourY = greenY;
          colour = greenSquared;
        }
        if (colour > faintestColour && colour * colourWeight * colourWeight > squared) {
          dx = (colourX * colourWeight) | 0;
          dy = (colourY * colourWeight) | 0;
          squared = dx * dx + dy * dy;
        }
        if (squared < faintest) continue;
      }
      alongX[i] = dx;
      alongY[i] = dy;
      energy[i] = squared;
    }
  }
  return { alongX, alongY, energy };
}

/**
 * Edges thinned to one pixel. `pixels` lists them; `strength` (0 off an edge) and the unit normal
 * (`normalX`, `normalY`) are planes the size of the thumbnail.
 */
export function findRidges(thumbnail) {
  const { width, height } = thumbnail;
  const { alongX, alongY, energy } = gradientsOf(thumbnail);
  const strength = new Float32Array(width * height);
  const normalX = new Float32Array(width * height);
  const normalY = new Float32Array(width * height);
  const pixels = new Int32Array(width * height);
  const { sqrt } = Math;
  let count = 0;
  for (let i = width, end = width * (height - 1); i < end; i++) {
    const squared = energy[i];
    if (squared === 0) continue;
    const dx = alongX[i];
    const across = 2 * dx * dx > squared ? 1 : width;
    if (squared <= energy[i - across] || squared < energy[i + across]) continue;
    const size = sqrt(squared);
    strength[i] = size;
    normalX[i] = dx / size;
    normalY[i] = alongY[i] / size;
    pixels[count++] = i;
  }
  return { width, height, pixels: pixels.subarray(0, count), strength, normalX, normalY };
}
