import { openPicture, READS_TURNED_TEXT } from '../device/text-engine';
import { latinOnly } from './latin-only';
import { mergeStrips, stripsOf, workingSize } from './strips';
import { readAtBestTurn, readTurned } from './turns';

const read = READS_TURNED_TEXT
  ? (picture, region) => readTurned(picture, region, 0)
  : readAtBestTurn;

/** Every line that the engine sees in a picture of the given upright size, in any script. */
export async function readLines(fileUri, uprightSize) {
  const size = workingSize(uprightSize);
  const picture = await openPicture(fileUri, size);
  try {
    const strips = [];
    for (const region of stripsOf(size)) strips.push(await read(picture, region));
    return mergeStrips(strips);
  } finally {
    await picture.close();
  }
}

export const storedText = (lines) =>
  latinOnly(lines)
    .map((line) => line.text)
    .join('\n');

/**
 * The Latin-script text of a picture, or '' when it has none. Neither engine names a language.
 * Read one picture at a time.
 */
export async function recognise(fileUri, uprightSize) {
  return { text: storedText(await readLines(fileUri, uprightSize)), lang: null };
}
