import sharp from 'sharp';
import { recognise } from '../../reading/recognise';
import { File } from '../doubles/expo-file-system';
import { newCacheUri, phone } from '../doubles/phone';
import { CLEAR, signPicture } from '../pictures/text';
import { filesIn } from './pictures';

/** Reads a sign with `engine`, which is handed each picture that the phone's engine would be. */
async function readSign(options, engine) {
  const uri = newCacheUri('ImagePicker', 'png');
  await new File(uri).write(await signPicture('Velvet', options));
  phone.readAnyOther = (given) => engine(sharp(new File(given).path));
  try {
    return await recognise(uri, options);
  } finally {
    expect(filesIn()).toHaveLength(1);
    expect(phone.unreleasedImages).toBe(0);
  }
}

test.each([
  ['black', 255],
  ['white', 0],
])(
  '%s ink on a transparent picture reaches the engine on a contrasting ground',
  async (ink, ground) => {
    const options = { width: 300, height: 200, ground: CLEAR, ink };
    const seen = [];
    const result = await readSign(options, async (picture) => {
      seen.push(await picture.greyscale().raw().toBuffer());
      return 'Velvet Records';
    });
    expect(result).toEqual({ text: 'Velvet Records', lang: null });
    expect(seen[0][0]).toBe(ground);
    expect(seen[0]).toContain(255 - ground);
  },
);

test('a long screenshot reaches the engine in strips of its full width, upright and sideways', async () => {
  const sizes = new Set();
  await readSign({ width: 600, height: 3200 }, async (picture) => {
    const { width, height } = await picture.metadata();
    sizes.add(`${width}×${height}`);
    return '';
  });
  expect([...sizes]).toEqual(['600×1195', '1195×600', '600×3200', '3200×600']);
});

test('a failing engine is reported, and leaves nothing behind', async () => {
  const failing = () => Promise.reject(new Error('No model'));
  await expect(readSign({ width: 300, height: 200 }, failing)).rejects.toThrow('No model');
});
