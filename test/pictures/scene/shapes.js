export const times = (count, make) => Array.from({ length: count }, (_, i) => make(i));

export const box = (left, top, right, bottom) => [
  [left, top],
  [right, top],
  [right, bottom],
  [left, bottom],
];

export const ellipse = (x, y, radiusX, radiusY = radiusX) =>
  times(28, (i) => {
    const angle = (i * Math.PI) / 14;
    return [x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle)];
  });

/** A box around the origin whose corners are quarter circles. */
export function roundedBox(width, height, radius) {
  return box(-1, -1, 1, 1).flatMap(([signX, signY], corner) =>
    times(6, (i) => {
      const angle = ((corner + 2 + i / 5) * Math.PI) / 2;
      return [
        signX * (width / 2 - radius) + radius * Math.cos(angle),
        signY * (height / 2 - radius) + radius * Math.sin(angle),
      ];
    }),
  );
}

/** The same polygon with each side cut into `steps`, so that it can follow a curved surface. */
export const subdivided = (points, steps) =>
  points.flatMap(([x, y], i) => {
    const [toX, toY] = points[(i + 1) % points.length];
    return times(steps, (step) => [x + ((toX - x) * step) / steps, y + ((toY - y) * step) / steps]);
  });

/** A map that turns points about the origin, scales them and moves them to (x, y). */
export function placedAt([x, y], angle, scale = 1) {
  const [cos, sin] = [scale * Math.cos(angle), scale * Math.sin(angle)];
  return ([u, v]) => [x + u * cos - v * sin, y + u * sin + v * cos];
}
