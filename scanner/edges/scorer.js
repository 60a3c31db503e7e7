/** Above zero for an outline that looks like a page. */
export function scoreOf({ sides, features }) {
  const worth = sides.map(({ features: f }) =>
    f[0] ? 0.4 : f[4] * 0.5 + f[9] * 0.3 + f[5] * 0.4 - f[25] * 0.5,
  );
  return (
    worth.reduce((sum, value) => sum + value) / 4 +
    Math.min(...worth) / 2 +
    features[0] * 0.4 -
    features[3] * 0.5 -
    1.15
  );
}
