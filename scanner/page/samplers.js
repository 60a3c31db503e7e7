// A sampler fills `count` page pixels from `at`, walking the frame from (x, y) in steps of (dx, dy).
// Each pixel blends four taps `gap` apart. A gap of 1 is bilinear sampling; a wider one also
// averages, so that a reduced page does not shimmer. The caller keeps every tap inside the frame.

// Grey is green, darkened by any lack of red, so that orange and pale blue ink both show. Blue is
// left out: it holds most of the noise, and would blacken a yellow highlighter.
const RED_SHARE = 1 / 2;

export function greySampler({ data, width }, gap) {
  return {
    channels: 1,
    Pixels: Uint8ClampedArray,
    pack: (red, green) => green + Math.min(0, red - green) * RED_SHARE,
    fill(page, at, count, x, y, dx, dy) {
      const bytes = data;
      const stride = width * 4;
      const right = gap * 4;
      const below = gap * stride;
      const redShare = RED_SHARE;
      for (const end = at + count; at < end; at++, x += dx, y += dy) {
        const column = x | 0;
        const row = y | 0;
        const across = x - column;
        const red = row * stride + column * 4;
        const upper = red + 1;
        const lower = upper + below;
        const green = bytes[upper];
        const greenBelow = bytes[lower];
        const top = green + (bytes[upper + right] - green) * across;
        const bottom = greenBelow + (bytes[lower + right] - greenBelow) * across;
        // Cameras record detail in green and hue coarsely, so one tap of red is enough.
        const redness = bytes[red] - green;
        page[at] = top + (bottom - top) * (y - row) + (redness < 0 ? redness * redShare : 0);
      }
    },
  };
}

export function colourSampler({ data, width, height }, gap) {
  const aligned = data.byteOffset % 4 === 0 ? data : new Uint8Array(data);
  const words = new Int32Array(aligned.buffer, aligned.byteOffset, width * height);
  return {
    channels: 4,
    Pixels: Int32Array,
    pack: (red, green, blue) => red | (green << 8) | (blue << 16) | (255 << 24),
    fill(page, at, count, x, y, dx, dy) {
      const pixels = words;
      const stride = width;
      const right = gap;
      const below = gap * stride;
      const share = 128 / gap;
      const lead = (gap - 1) / 2;
      for (const end = at + count; at < end; at++, x += dx, y += dy) {
        const column = x | 0;
        const row = y | 0;
        const upper = row * stride + column;
        const a = pixels[upper];
        const b = pixels[upper + right];
        const c = pixels[upper + below];
        const d = pixels[upper + below + right];
        // Whole weights that sum to 128 let red and blue share one multiplication.
        const across = ((x - column + lead) * share + 0.5) | 0;
        const down = ((y - row + lead) * share + 0.5) | 0;
        const ofD = (across * down) >> 7;
        const ofB = across - ofD;
        const ofC = down - ofD;
        const ofA = 128 - across - ofC;
        const redBlue =
          (a & 0xff00ff) * ofA + (b & 0xff00ff) * ofB + (c & 0xff00ff) * ofC + (d & 0xff00ff) * ofD;
        const green =
          (a & 0xff00) * ofA + (b & 0xff00) * ofB + (c & 0xff00) * ofC + (d & 0xff00) * ofD;
        page[at] =
          (((redBlue + 0x400040) >> 7) & 0xff00ff) |
          (((green + 0x4000) >> 7) & 0xff00) |
          -0x1000000;
      }
    },
  };
}
