import { latinOnly } from './latin-only';
import { joinLines } from './layout';
import { repair } from './repairs';

/** The text to keep for a picture, given every line that the engine saw in it. */
export const storedText = (lines) =>
  joinLines(latinOnly(lines.map((line) => ({ ...line, text: repair(line.text) }))));
