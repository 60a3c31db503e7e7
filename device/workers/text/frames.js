// A frame is a turned rectangle around a line of text: { x, y } is its centre, `length` runs along
// `angle` (radians, clockwise from the x axis) and `thickness` across it.

/** A point's distances along and across a direction. */
export function project({ x, y }, angle) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { along: x * cos + y * sin, across: y * cos - x * sin };
}

function convexHull(points) {
  const sorted = [...points].sort((a, b) => a.x - b.x || a.y - b.y);
  const turnsLeft = (a, b, c) => (b.x - a.x) * (c.y - a.y) > (b.y - a.y) * (c.x - a.x);
  const half = (run) => {
    const chain = [];
    for (const point of run) {
      while (chain.length > 1 && !turnsLeft(chain.at(-2), chain.at(-1), point)) chain.pop();
      chain.push(point);
    }
    return chain.slice(0, -1);
  };
  return [...half(sorted), ...half(sorted.reverse())];
}

function frameAlong(points, angle) {
  const projected = points.map((point) => project(point, angle));
  const extent = (key) => {
    const values = projected.map((point) => point[key]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return [(low + high) / 2, high - low];
  };
  const [along, length] = extent('along');
  const [across, thickness] = extent('across');
  const centre = project({ x: along, y: across }, -angle);
  return { x: centre.along, y: centre.across, length, thickness, angle };
}

export const area = (frame) => frame.length * frame.thickness;

export const turned = (frame, quarters) => ({
  ...frame,
  ...(quarters % 2 && { length: frame.thickness, thickness: frame.length }),
  angle: frame.angle + (quarters * Math.PI) / 2,
});

/** The smallest frame around some points, running within 45° of left to right. */
export function smallestFrame(points) {
  const hull = convexHull(points);
  const quarter = Math.PI / 2;
  return hull
    .map((from, index) => {
      const to = hull[(index + 1) % hull.length];
      const angle = Math.atan2(to.y - from.y, to.x - from.x);
      return frameAlong(hull, angle - Math.round(angle / quarter) * quarter);
    })
    .reduce((best, frame) => (area(frame) < area(best) ? frame : best));
}

export function contains(frame, point) {
  const { along, across } = project({ x: point.x - frame.x, y: point.y - frame.y }, frame.angle);
  return Math.abs(along) <= frame.length / 2 && Math.abs(across) <= frame.thickness / 2;
}

/** The upright box around a frame. */
export function boundingBox({ x, y, length, thickness, angle }) {
  const [cos, sin] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const width = length * cos + thickness * sin;
  const height = length * sin + thickness * cos;
  return { x: x - width / 2, y: y - height / 2, width, height };
}
