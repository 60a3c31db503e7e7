/** The SVG path of a closed shape. */
export function closedPath(points) {
  'worklet';
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
}
