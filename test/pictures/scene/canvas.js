// A small painter. A `paint` is a colour, [r, g, b] from 0 to 255, or (x, y) => colour.

// Looked up once, since Jest's sandbox makes each use of a global slow.
const { abs, ceil, floor, hypot, max, min, round } = Math;

export const createCanvas = (width, height) => ({
  width,
  height,
  side: max(width, height),
  pixels: new Float32Array(width * height * 3),
});

/** Adds the area that one edge of a polygon cuts from each pixel, to be summed along the rows. */
function accumulateEdge(cells, width, height, [fromX, fromY], [toX, toY]) {
  const sign = toY > fromY ? 1 : -1;
  const slope = (toX - fromX) / (toY - fromY);
  const bottom = min(height, max(fromY, toY));
  // Flat edges cross many pixels in a row, so they advance in shorter steps.
  const longestStep = max(1 / 64, 1 / max(1, abs(slope)));
  for (let y = max(0, min(fromY, toY)); y < bottom;) {
    const row = floor(y);
    const next = min(bottom, row + 1, y + longestStep);
    const x = min(width - 2, max(0, fromX + ((y + next) / 2 - fromY) * slope));
    const column = floor(x);
    cells[row * width + column] += sign * (next - y) * (1 - x + column);
    cells[row * width + column + 1] += sign * (next - y) * (x - column);
    y = next;
  }
}

function boxBlur(cells, count, length, lineStride, stride, radius) {
  const sums = new Float32Array(length + 1);
  for (let line = 0; line < count; line++) {
    const start = line * lineStride;
    for (let i = 0; i < length; i++) sums[i + 1] = sums[i] + cells[start + i * stride];
    for (let i = 0; i < length; i++) {
      const from = max(0, i - radius);
      const to = min(length, i + radius + 1);
      cells[start + i * stride] = (sums[to] - sums[from]) / (to - from);
    }
  }
}

/** How much of each pixel of its bounding box a polygon covers. */
function coverageOf(canvas, points, blur) {
  const bounds = (axis, size) => {
    const values = points.map((point) => point[axis]);
    const low = max(0, floor(min(...values)) - blur);
    return [low, max(0, min(size, ceil(max(...values)) + blur) - low)];
  };
  const [left, columns] = bounds(0, canvas.width);
  const [top, rows] = bounds(1, canvas.height);
  const stride = columns + 2;
  const cells = new Float32Array(stride * rows);
  const local = points.map(([x, y]) => [x - left, y - top]);
  local.forEach((from, i) => accumulateEdge(cells, stride, rows, from, local.at(i - 1)));
  for (let start = 0; start < cells.length; start += stride) {
    for (let i = start + 1; i < start + stride; i++) cells[i] += cells[i - 1];
  }
  if (blur) {
    boxBlur(cells, rows, columns, stride, 1, blur);
    boxBlur(cells, columns, rows, 1, stride, blur);
  }
  return { cells, left, top, columns, rows, stride };
}

/** Paints a polygon with smooth edges; `blur` is a radius in pixels. */
export function fill(canvas, points, paint, { opacity = 1, blur = 0 } = {}) {
  const { cells, left, top, columns, rows, stride } = coverageOf(canvas, points, round(blur));
  const { pixels, width } = canvas;
  for (let y = 0; y < rows; y++) {
    for (let x = 0; x < columns; x++) {
      const alpha = min(1, abs(cells[y * stride + x])) * opacity;
      if (alpha < 0.002) continue;
      const colour = typeof paint === 'function' ? paint(left + x + 0.5, top + y + 0.5) : paint;
      const at = 3 * ((top + y) * width + left + x);
      for (let c = 0; c < 3; c++) pixels[at + c] += alpha * (colour[c] - pixels[at + c]);
    }
  }
}

/** Paints a line of some thickness through the points. */
export function stroke(canvas, points, thickness, paint, options) {
  const bank = (sign) =>
    points.map(([x, y], i) => {
      const [before, after] = [points[i - 1] ?? points[i], points[i + 1] ?? points[i]];
      const [dx, dy] = [after[0] - before[0], after[1] - before[1]];
      const scale = (sign * thickness) / 2 / (hypot(dx, dy) || 1);
      return [x - dy * scale, y + dx * scale];
    });
  fill(canvas, [...bank(1), ...bank(-1).reverse()], paint, options);
}

/** Paints the shadow that a polygon casts on whatever lies under it. */
export function castShadow(canvas, points, [dx, dy], options) {
  const moved = points.map(([x, y]) => [x + dx, y + dy]);
  fill(canvas, moved, [0, 0, 0], options);
}

/** The canvas as an RGBA frame, exactly as painted. */
export function frameOf({ pixels, width, height }) {
  const data = new Uint8ClampedArray(4 * width * height).fill(255);
  for (let i = 0; i < width * height; i++) {
    for (let c = 0; c < 3; c++) data[4 * i + c] = pixels[3 * i + c];
  }
  return { data, width, height };
}
