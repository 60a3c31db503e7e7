import { turned } from './frames';

const VOTERS = 3;
const LONGEST_SAMPLE = 10;
const SURE = 0.93;
const CLEAR_LEAD = 0.1;

const isTall = (frame) => frame.thickness > 1.5 * frame.length;
const isWide = (frame) => frame.length > 1.5 * frame.thickness;
const totalLength = (frames) => frames.reduce((sum, frame) => sum + frame.length, 0);

/** Whether parallel lines read clearly better the other way round, judged on the longest few. */
async function runBackwards(frames, read) {
  const voters = [...frames].sort((a, b) => b.length - a.length).slice(0, VOTERS);
  let lead = 0;
  for (const frame of voters) {
    const sample = { ...frame, length: Math.min(frame.length, LONGEST_SAMPLE * frame.thickness) };
    const [forwards, backwards] = await Promise.all([sample, turned(sample, 2)].map(read));
    lead += backwards.confidence - forwards.confidence;
    if (forwards.confidence > SURE && lead < -CLEAR_LEAD) return false;
  }
  return lead > (CLEAR_LEAD / 2) * voters.length;
}

/**
 * Turns each frame to run the way that its text does. Level and upright lines are judged apart,
 * since a form can have both. A frame too square to tell follows the larger group.
 */
export async function pointAlongText(frames, read) {
  const level = frames.filter(isWide);
  const upright = frames.filter(isTall).map((frame) => turned(frame, 1));
  const square = frames.filter((frame) => !isWide(frame) && !isTall(frame));
  if (totalLength(upright) > totalLength(level)) {
    upright.push(...square.map((frame) => turned(frame, 1)));
  } else {
    level.push(...square);
  }
  const pointed = [];
  for (const group of [level, upright]) {
    const quarters = (await runBackwards(group, read)) ? 2 : 0;
    pointed.push(...group.map((frame) => turned(frame, quarters)));
  }
  return pointed;
}
