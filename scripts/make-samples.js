// Redraws the pictures in samples/.
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';
import { SAMPLES } from '../test/pictures/text-samples';

mkdirSync('samples', { recursive: true });
for (const [name, draw] of Object.entries(SAMPLES)) {
  const picture = sharp(await draw());
  const encoded = name.endsWith('.png')
    ? picture.png({ palette: true })
    : picture.jpeg({ quality: 85, mozjpeg: true });
  await encoded.toFile(`samples/${name}`);
}
