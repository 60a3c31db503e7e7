// Draws the app's icons from assets/mark.svg.
import sharp from 'sharp';
import { PALETTES } from '../global/palettes';

const CLEAR = '#0000';
const { accent } = PALETTES.light;

async function draw(name, { side, markShare = 1, background = accent, isRound = false }) {
  const markSide = Math.round(side * markShare);
  const mark = await sharp('assets/mark.svg', { density: 800 }).resize(markSide).toBuffer();
  const disc = `<svg width="${side}" height="${side}"><circle cx="50%" cy="50%" r="50%"/></svg>`;
  const layers = [
    { input: mark },
    ...(isRound ? [{ input: Buffer.from(disc), blend: 'dest-in' }] : []),
  ];
  await sharp({ create: { width: side, height: side, channels: 4, background } })
    .composite(layers)
    .png({ palette: true })
    .toFile(`assets/${name}.png`);
}

await draw('icon', { side: 1024 });
await draw('android-icon-foreground', { side: 1024, markShare: 0.7, background: CLEAR });
await draw('splash', { side: 512, isRound: true });
await draw('logo', { side: 96, isRound: true });
