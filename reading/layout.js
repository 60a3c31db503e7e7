const isProse = (text) => text.split(' ').length >= 5;

/** Whether a level line carries on, further right, from the one before: a price after its item. */
function continues({ box: before, text: left }, { box, text: right }) {
  const middle = box.y + box.height / 2;
  return (
    !(isProse(left) && isProse(right)) &&
    before.width > before.height &&
    box.x > before.x + before.width / 2 &&
    Math.abs(middle - before.y - before.height / 2) < Math.min(box.height, before.height) / 2
  );
}

/** Lines in reading order as one text, with a line break between rows. */
export const joinLines = (lines) =>
  lines
    .map((line, index) => {
      if (index === 0) return line.text;
      return (continues(lines[index - 1], line) ? ' ' : '\n') + line.text;
    })
    .join('');
