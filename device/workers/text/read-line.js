import { surface } from '../canvas';
import { intoPlanes } from './pixels';

const LINE_HEIGHT = 48;
const LONGEST_LINE = 3200;
// Blank pixels after a line, without which its last letters tend to be lost.
const TAIL = 16;
const HOPELESS = 0.5;
const SURE = 0.96;
const STRETCH = 1.5;
// A letter read with less confidence than this counts against a reading.
const LETTER_COST = 0.7;

function cutOut(picture, frame, stretch) {
  const scale = LINE_HEIGHT / frame.thickness;
  const width = Math.min(LONGEST_LINE, Math.ceil(frame.length * scale * stretch));
  const context = surface({ width: width + TAIL, height: LINE_HEIGHT }, 'grey');
  context.rect(0, 0, width, LINE_HEIGHT);
  context.clip();
  context.translate(width / 2, LINE_HEIGHT / 2);
  context.scale(width / frame.length, scale);
  context.rotate(-frame.angle);
  context.drawImage(picture, -frame.x, -frame.y);
  return intoPlanes(context);
}

/** Reads the text in a frame once, in the direction of the frame. */
export async function glanceAtLine(models, picture, frame, stretch = 1) {
  const reading = await models.withLineReader((read) => read(cutOut(picture, frame, stretch)));
  return { ...reading, frame };
}

const merit = ({ text, confidence }) =>
  text.replaceAll(' ', '').length * (confidence - LETTER_COST);

/** Reads a line, and if in doubt again stretched, since narrow letters run together. */
export async function readLine(models, picture, frame) {
  const first = await glanceAtLine(models, picture, frame);
  if (first.confidence > SURE || first.confidence < HOPELESS || first.text.length < 3) return first;
  const second = await glanceAtLine(models, picture, frame, STRETCH);
  return merit(second) > Math.max(0, merit(first)) ? second : first;
}
