// Tells test pictures apart by their colour, and reads what the test put on each.
import sharp from 'sharp';
import { File } from './expo-file-system';
import { phone } from './phone';

const JPEG_DRIFT = 5;

export async function recognizeText(uri) {
  const pixel = await sharp(new File(uri).path).raw().toBuffer();
  const picture = phone.pictures.find(({ colour }) =>
    colour.every((value, channel) => Math.abs(value - pixel[channel]) <= JPEG_DRIFT),
  );
  const text = await (picture?.read() ?? phone.readAnyOther?.(uri) ?? '');
  const lines = text
    .split('\n')
    .filter(Boolean)
    .map((line, row) => ({
      text: line,
      boundingBox: { x: 2, y: 2 + row * 12, width: 40, height: 10 },
    }));
  return { text, blocks: lines.map((line) => ({ ...line, lines: [line] })) };
}
