// A change of hue counts for this much of a change of brightness.
const HUE_WEIGHT = 1.5;
const TAPS = 3;

/**
 * How sharply the full picture changes at `count` places, `spacing` pixels apart, on a path across
 * a line from outside to inside. The path is centred `shift` pixels inside the line at `along`, and
 * is three pixels wide, `breadth` apart. A step is negative where the inside is darker, unless the
 * hue changes more than the brightness. Past the frame its border repeats.
 */
export function stepsAcross(
  { data, width, height },
  line,
  along,
  { count, spacing, breadth, shift },
) {
  const { dx, dy } = line;
  const first = shift - ((count + 1) * spacing) / 2;
  const steps = [];
  let lightBefore = 0;
  let lightHere = 0;
  let warmthBefore = 0;
  let warmthHere = 0;
  for (let i = 0; i < count + 2; i++) {
    const depth = first + i * spacing;
    let x = line.x + dx * (along - breadth) - dy * depth;
    let y = line.y + dy * (along - breadth) + dx * depth;
    let light = 0;
    let warmth = 0;
    for (let tap = 0; tap < TAPS; tap++, x += dx * breadth, y += dy * breadth) {
      const column = x < 0 ? 0 : x < width ? x | 0 : width - 1;
      const row = y < 0 ? 0 : y < height ? y | 0 : height - 1;
      const at = 4 * (row * width + column);
      const red = data[at];
      const blue = data[at + 2];
      light += red + 2 * data[at + 1] + blue;
      warmth += red - blue;
    }
    if (i >= 2) {
      const rise = (light - lightBefore) / 4;
      const hue =
        HUE_WEIGHT * (warmth > warmthBefore ? warmth - warmthBefore : warmthBefore - warmth);
      steps.push((rise + hue < 0 ? rise : (rise > 0 ? rise : 0) + hue) / TAPS);
    }
    lightBefore = lightHere;
    lightHere = light;
    warmthBefore = warmthHere;
    warmthHere = warmth;
  }
  return steps;
}
