import sharp from 'sharp';

export const sample = (name) => `samples/${name}`;

/** Small pictures without text, each of its own colour, for `app.importFiles`. */
export const plainPictures = (count) =>
  Promise.all(
    Array.from({ length: count }, async (_, index) => ({
      name: `plain-${index}.png`,
      buffer: await plainImage(index).png().toBuffer(),
    })),
  );

export function plainImage(index, { width = 96, height = 64 } = {}) {
  const background = { r: (index * 53) % 256, g: 120, b: index % 256 };
  return sharp({ create: { width, height, channels: 3, background } });
}
