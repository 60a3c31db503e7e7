import { surface, toPlanes } from './pixels';
import { spell } from './spell';

const LINE_HEIGHT = 48;
const LONGEST_LINE = 3200;

/** Reads the text in a frame, in the direction of the frame. */
export async function readLine(models, picture, frame) {
  const scale = LINE_HEIGHT / frame.thickness;
  const width = Math.min(LONGEST_LINE, Math.max(16, Math.round(frame.length * scale)));
  const context = surface(width, LINE_HEIGHT);
  context.fillStyle = 'grey';
  context.fillRect(0, 0, width, LINE_HEIGHT);
  context.translate(width / 2, LINE_HEIGHT / 2);
  context.scale(width / frame.length, scale);
  context.rotate(-frame.angle);
  context.drawImage(picture, -frame.x, -frame.y);
  const output = await models.recognise(toPlanes(context));
  return { ...spell(output.data, models.alphabet), frame };
}
