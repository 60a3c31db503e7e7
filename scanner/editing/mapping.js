/**
 * Lays a picture whole in the middle of a view, `margin` clear of its sides. Returns the `box` that
 * it covers, its `scale`, and `toView`, which takes a point of the picture to the view.
 */
export function placeIn(view, picture, margin = 0) {
  const room = (side) => Math.max(1, view[side] - 2 * margin) / picture[side];
  const scale = Math.min(room('width'), room('height'));
  const [width, height] = [picture.width * scale, picture.height * scale];
  const [left, top] = [(view.width - width) / 2, (view.height - height) / 2];
  return {
    scale,
    box: { left, top, width, height },
    toView: ([x, y]) => [left + x * scale, top + y * scale],
  };
}

/** The size that something takes up after so many quarter turns. */
export const turnedSize = ({ width, height }, quarterTurns) =>
  quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
