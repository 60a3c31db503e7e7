const isProse = (text) => text.split(' ').length >= 5;

const middleOf = ({ x, y, width, height }) => [x + width / 2, y + height / 2];

/** Whether a line carries on along the row of the one before, as a price does after its item. */
function continues(before, { box, text, angle = 0 }) {
  if (isProse(before.text) && isProse(text)) return false;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const [[fromX, fromY], [toX, toY]] = [before.box, box].map(middleOf);
  const along = (toX - fromX) * cos + (toY - fromY) * sin;
  const across = (toY - fromY) * cos - (toX - fromX) * sin;
  const thickness = Math.abs(cos) > Math.abs(sin) ? 'height' : 'width';
  return along > 0 && Math.abs(across) < Math.min(box[thickness], before.box[thickness]) / 2;
}

/** Lines in reading order as one text, with a line break between rows. */
export const joinLines = (lines) =>
  lines
    .map((line, index) => {
      if (index === 0) return line.text;
      return (continues(lines[index - 1], line) ? ' ' : '\n') + line.text;
    })
    .join('');
