import { boundingBox } from './frames';

const SHORTEST_STACK = 3;

function isBelow(upper, lower) {
  const width = Math.min(upper.width, lower.width);
  return (
    Math.max(upper.width, lower.width) < 1.6 * width &&
    Math.abs(upper.x + upper.width / 2 - lower.x - lower.width / 2) < width / 2 &&
    lower.y - upper.y - upper.height < width
  );
}

/**
 * Frames that run down each stack of scraps. The detector favours level text, and often sees a
 * sideways line as single letters, one above another.
 */
export function framesOverStacks(scraps) {
  const stacks = [];
  const boxes = scraps.map(boundingBox).filter((box) => box.width < 2 * box.height);
  for (const box of boxes.sort((a, b) => a.y - b.y)) {
    const stack = stacks.find((each) => isBelow(each.at(-1), box));
    if (stack) stack.push(box);
    else stacks.push([box]);
  }
  return stacks
    .map((stack) => {
      const left = Math.min(...stack.map((box) => box.x));
      const right = Math.max(...stack.map((box) => box.x + box.width));
      const [top, bottom] = [stack[0].y, stack.at(-1).y + stack.at(-1).height];
      const [x, y] = [(left + right) / 2, (top + bottom) / 2];
      return { x, y, length: right - left, thickness: bottom - top + (right - left) / 2, angle: 0 };
    })
    .filter((frame) => frame.thickness > SHORTEST_STACK * frame.length);
}
