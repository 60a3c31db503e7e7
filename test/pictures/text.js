// Pictures of text, drawn with bundled fonts so that they are the same on every machine.
import { resolve } from 'node:path';
import sharp from 'sharp';

const fontFile = (family, file) => resolve('node_modules/@expo-google-fonts', family, file);
const FONTS = {
  regular: ['Noto Sans', fontFile('noto-sans', '400Regular/NotoSans_400Regular.ttf')],
  bold: ['Noto Sans Bold', fontFile('noto-sans', '700Bold/NotoSans_700Bold.ttf')],
  round: ['Poppins Semi-Bold', fontFile('poppins', '600SemiBold/Poppins_600SemiBold.ttf')],
};
export const CLEAR = '#00000000';

const escaped = (text) => text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** Text on a clear ground, cropped to its ink, as { input, width, height }. */
export async function lettering(text, { size, font = 'regular', ink = '#1b1b1f', align = 'left' }) {
  const [name, fontfile] = FONTS[font];
  const markup = `<span foreground="${ink}">${escaped(text)}</span>`;
  const { data, info } = await sharp({
    text: { text: markup, font: `${name} ${size}`, fontfile, dpi: 72, align, rgba: true },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  return { input: data, width: info.width, height: info.height };
}

/**
 * A PNG of `labels` on `ground`, which is a colour or SVG shapes. A label has `text`, the options
 * of `lettering`, the top `y`, and `x` as its left edge, centre or right edge, following `align`.
 */
export async function labelledPicture({ width, height, ground = 'white', labels = [] }) {
  const shapes = ground.startsWith('<')
    ? ground
    : `<path d="M0 0H${width}V${height}H0" fill="${ground}"/>`;
  const layers = [];
  for (const { text, x, y, ...style } of labels) {
    const { input, width: inkWidth } = await lettering(text, style);
    const before = { centre: inkWidth / 2, right: inkWidth }[style.align] ?? 0;
    layers.push({ input, left: Math.round(x - before), top: Math.round(y) });
  }
  return sharp(Buffer.from(`<svg width="${width}" height="${height}">${shapes}</svg>`))
    .composite(layers)
    .png()
    .toBuffer();
}

/** A PNG of a sign with `text` in the middle, shrunk to fit, and then turned clockwise by `turn`. */
export async function signPicture(text, options = {}) {
  const { width = 900, height = 600, ground = '#f6efe0', turn = 0, ...chosen } = options;
  const style = { size: 96, font: 'bold', align: 'centre', ...chosen };
  const full = await lettering(text, style);
  const scale = Math.min(1, (0.85 * width) / full.width, (0.85 * height) / full.height);
  const label = {
    ...style,
    text,
    size: Math.floor(style.size * scale),
    x: { left: (width - full.width * scale) / 2, centre: width / 2 }[style.align],
    y: (height - full.height * scale) / 2,
  };
  const sign = await labelledPicture({ width, height, ground, labels: [label] });
  return sharp(sign).rotate(turn, { background: ground }).png().toBuffer();
}
