import { pointAlongText } from './direction';
import { findLines } from './find-lines';
import { boundingBox, contains } from './frames';
import { inReadingOrder } from './order';
import { glanceAtLine, readLine } from './read-line';
import { framesOverStacks } from './stacks';

// The longer side of a region as the detector sees it, in each of its looks.
const FIRST_LOOK = 960;
const CLOSE_LOOK = 1600;
const DISTANT_LOOK = 320;
const MOST_ENLARGED = 2;
// The height of a line, as the detector sees it, below which it starts to miss lines.
const SMALL_PRINT = 16;

const isLegible = ({ text, confidence }) => text.length >= 3 && confidence > 0.85;
const overlap = (a, b) => contains(a, b) || contains(b, a);

/** A first look, which settles most photos, and a closer one if that shows small print. */
async function findPrint(look, scaleFor) {
  const [first, close] = [scaleFor(FIRST_LOOK), scaleFor(CLOSE_LOOK)];
  const frames = await look(first);
  const small = frames.filter((frame) => {
    const [thin, long] = [frame.length, frame.thickness].sort((a, b) => a - b);
    return thin * first < SMALL_PRINT && long > 2 * thin;
  });
  const isWorthIt = close > 1.2 * first && small.length > frames.length / 4;
  return isWorthIt ? look(close) : frames;
}

/** Puts each legible one of `wholes` in place of the pieces that it covers. */
function replacePieces(lines, wholes) {
  const legible = wholes.filter(isLegible);
  const isPiece = (line) => legible.some((whole) => contains(whole.frame, line.frame));
  return [...lines.filter((line) => !isPiece(line)), ...legible];
}

/** The lines in a region of the picture, in reading order, with boxes relative to the region. */
export async function readRegion(models, picture, region) {
  const scaleFor = (side) => Math.min(MOST_ENLARGED, side / Math.max(region.width, region.height));
  const look = (scale) => findLines(models, picture, region, scale);
  const readAll = async (frames) => {
    const pointed = await pointAlongText(frames, (frame) => glanceAtLine(models, picture, frame));
    return Promise.all(pointed.map((frame) => readLine(models, picture, frame)));
  };

  let lines = await readAll(await findPrint(look, scaleFor));
  const isUnread = (frame) => !lines.some((line) => isLegible(line) && overlap(line.frame, frame));

  // Letters that fill the picture are missed, or seen in pieces, except from a distance.
  const large = await look(scaleFor(DISTANT_LOOK));
  lines = replacePieces(lines, await readAll(large.filter(isUnread)));

  const scraps = lines.filter((line) => !isLegible(line)).map((line) => line.frame);
  lines = replacePieces(lines, await readAll(framesOverStacks(scraps).filter(isUnread)));

  return inReadingOrder(lines.filter((line) => line.text)).map(({ frame, ...line }) => ({
    ...line,
    box: boundingBox({ ...frame, x: frame.x - region.x, y: frame.y - region.y }),
  }));
}
