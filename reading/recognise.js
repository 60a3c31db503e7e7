import { openPicture, READS_TURNED_TEXT } from '../device/text-engine';
import { storedText } from './stored-text';
import { readInStrips, workingSize } from './strips';
import { readAtBestTurn, readTurned } from './turns';

const read = READS_TURNED_TEXT ? readTurned : readAtBestTurn;

/** Every line that the engine sees in a picture of the given upright size, in any script. */
export async function readLines(fileUri, uprightSize) {
  const size = workingSize(uprightSize);
  const picture = await openPicture(fileUri, size);
  try {
    return await readInStrips(size, (region) => read(picture, region));
  } finally {
    await picture.close();
  }
}

/**
 * The Latin-script text of a picture, or '' when it has none. No engine names a language.
 * Read one picture at a time.
 */
export async function recognise(fileUri, uprightSize) {
  return { text: storedText(await readLines(fileUri, uprightSize)), lang: null };
}
