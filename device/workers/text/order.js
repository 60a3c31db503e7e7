import { project } from './frames';

/** The direction of the line that has half of the text's length on either side of it. */
function mainAngle(lines) {
  const byAngle = lines.map((line) => line.frame).sort((a, b) => a.angle - b.angle);
  let remaining = byAngle.reduce((sum, frame) => sum + frame.length, 0) / 2;
  return byAngle.find((frame) => (remaining -= frame.length) <= 0).angle;
}

/** Lines as a person would read them, row by row, each with the `angle` that the rows run at. */
export function inReadingOrder(lines) {
  if (lines.length === 0) return lines;
  const angle = mainAngle(lines);
  const placed = lines
    .map((line) => ({ line, ...project(line.frame, angle) }))
    .sort((a, b) => a.across - b.across);
  const rows = [];
  for (const each of placed) {
    const first = rows.at(-1)?.[0];
    const reach = first && Math.min(first.line.frame.thickness, each.line.frame.thickness) / 2;
    if (first && each.across - first.across < reach) rows.at(-1).push(each);
    else rows.push([each]);
  }
  return rows.flatMap((row) =>
    row.sort((a, b) => a.along - b.along).map(({ line }) => ({ ...line, angle })),
  );
}
