// The scorer's arithmetic, shared with its training. A layer is a flat list of numbers: for each
// unit, its bias and then one weight per input.

/** Writes each unit's weighted sum to `output`, cut off at `floor` from below. */
export function applyLayer(layer, input, output, floor = 0) {
  const inputs = input.length;
  for (let unit = 0, units = output.length, at = 0; unit < units; unit++) {
    let sum = layer[at++];
    let i = 0;
    // Four products at a time, which do not wait on each other.
    for (; i + 3 < inputs; i += 4, at += 4) {
      sum +=
        layer[at] * input[i] +
        layer[at + 1] * input[i + 1] +
        (layer[at + 2] * input[i + 2] + layer[at + 3] * input[i + 3]);
    }
    for (; i < inputs; i++) sum += layer[at++] * input[i];
    output[unit] = sum > floor ? sum : floor;
  }
  return output;
}

/** Joins four side embeddings, by mean and maximum so that their order is moot, and the rest. */
export function pool(a, b, c, d, features, output) {
  const units = a.length;
  for (let unit = 0; unit < units; unit++) {
    const first = a[unit] > b[unit] ? a[unit] : b[unit];
    const second = c[unit] > d[unit] ? c[unit] : d[unit];
    output[unit] = (a[unit] + b[unit] + c[unit] + d[unit]) / 4;
    output[units + unit] = first > second ? first : second;
  }
  for (let i = 0; i < features.length; i++) output[2 * units + i] = features[i];
  return output;
}

export const SIDE_UNITS = 14;
export const OUTLINE_UNITS = 20;
