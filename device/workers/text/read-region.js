import { findLines } from './find-lines';
import { boundingBox, project, turned } from './frames';
import { readLine } from './read-line';

const SIDE = 960;
const SURE = 0.85;

async function readEitherWay(models, picture, frame) {
  const lengthwise = frame.thickness > 1.5 * frame.length ? turned(frame, 1) : frame;
  const forwards = await readLine(models, picture, lengthwise);
  if (forwards.confidence > SURE) return forwards;
  const backwards = await readLine(models, picture, turned(lengthwise, 2));
  return backwards.confidence > forwards.confidence + 0.1 ? backwards : forwards;
}

export async function readRegion(models, picture, region) {
  const scale = Math.min(2, SIDE / Math.max(region.width, region.height));
  const lines = [];
  for (const frame of await findLines(models, picture, region, scale)) {
    lines.push(await readEitherWay(models, picture, frame));
  }
  return lines
    .sort((a, b) => project(a.frame, a.frame.angle).across - project(b.frame, b.frame.angle).across)
    .map(({ frame, ...line }) => ({
      ...line,
      box: boundingBox({ ...frame, x: frame.x - region.x, y: frame.y - region.y }),
    }));
}
