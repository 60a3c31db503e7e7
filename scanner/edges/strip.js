// Short rows of samples across a line of the full picture, for placing an edge precisely.

/**
 * Reads `count` samples, `spacing` pixels apart and centred on the line at `along`, from outside
 * to inside. Each averages three pixels `breadth` apart along the line. Returns red, green and
 * blue in turn; past the frame its border repeats.
 */
export function readAcross(
  { data, width, height },
  line,
  along,
  { count, spacing, breadth, shift },
) {
  const { dx, dy } = line;
  const samples = new Float32Array(3 * count);
  const first = shift - ((count - 1) * spacing) / 2;
  const stepX = -dy * spacing;
  const stepY = dx * spacing;
  for (let tap = -1; tap <= 1; tap++) {
    let x = line.x + dx * (along + tap * breadth) - dy * first;
    let y = line.y + dy * (along + tap * breadth) + dx * first;
    for (let i = 0, end = 3 * count; i < end; i += 3, x += stepX, y += stepY) {
      const column = x < 0 ? 0 : x < width ? x | 0 : width - 1;
      const row = y < 0 ? 0 : y < height ? y | 0 : height - 1;
      const at = 4 * (row * width + column);
      samples[i] += data[at] / 3;
      samples[i + 1] += data[at + 1] / 3;
      samples[i + 2] += data[at + 2] / 3;
    }
  }
  return samples;
}

// A change of hue without a change of brightness counts for this much of one with it.
const COLOUR_WEIGHT = 1;

/**
 * The size of the step at each sample, between the samples `span` before and after it: negative
 * where the inside is darker, unless the colour changes more than the brightness.
 */
export function stepsIn(samples, span) {
  const count = samples.length / 3;
  const steps = new Float32Array(count);
  for (let i = span; i < count - span; i++) {
    const inner = 3 * (i + span);
    const outer = 3 * (i - span);
    const red = samples[inner] - samples[outer];
    const green = samples[inner + 1] - samples[outer + 1];
    const blue = samples[inner + 2] - samples[outer + 2];
    const light = (red + 2 * green + blue) / 4;
    const hue = COLOUR_WEIGHT * (red > blue ? red - blue : blue - red);
    steps[i] = light + hue < 0 ? light : (light > 0 ? light : 0) + hue;
  }
  return steps;
}
