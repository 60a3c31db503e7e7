import { box } from './shapes';

const DEGREE = Math.PI / 180;

/** Height above the desk, in page heights, across the unit square. */
function reliefOf(random, form) {
  const tent = (at, crease) => (at < crease ? at / crease : (1 - at) / (1 - crease));
  const lift = (most) => random.between(-most, most);
  if (form === 'flat') return () => 0;
  if (form === 'curled') {
    const [across, down, twist] = [lift(random.pick([0.04, 0.04, 0.18])), lift(0.08), lift(0.06)];
    const isAtTheEnds = random.chance(0.5);
    const bow = (at) => (2 * at - 1) * (2 * at - 1);
    return (u, v) =>
      across * bow(u) + down * bow(v) * (isAtTheEnds ? bow(v) : 1) + twist * u * v * v;
  }
  const [across, down] = [random.pick([0, lift(0.12), lift(0.22)]), lift(0.13)];
  const thirds = (v) => (v < 1 / 3 ? 3 * v : v < 2 / 3 ? 3 - 6 * v : 3 * v - 3);
  const lengthwise = random.pick([(v) => tent(v, 0.5), (v) => thirds(v) / 2]);
  const [crease, slant] = [random.between(0.4, 0.6), random.pick([0, lift(0.4)])];
  return (u, v) => across * tent(u, crease + slant * (v - 0.5)) + down * lengthwise(v);
}

/** A pinhole view of a page, before it is scaled and moved into the frame. */
function viewOf(random, aspect, relief) {
  const turn = random.chance(0.65)
    ? random.pick([0, 0, 0, 90]) + random.between(-12, 12)
    : random.between(0, 360);
  const tilt = random.chance(0.6) ? random.between(0, 22) : random.between(15, 52);
  const heading = random.chance(0.7) ? random.between(-25, 25) : random.between(0, 360);
  const range = random.between(0.95, 2.1) * Math.max(1, aspect);
  const rotation = (degrees) => {
    const [cos, sin] = [Math.cos(degrees * DEGREE), Math.sin(degrees * DEGREE)];
    return (a, b) => [a * cos - b * sin, a * sin + b * cos];
  };
  const [spin, lean, unspin] = [turn - heading, tilt, heading].map(rotation);
  return ([u, v]) => {
    const [x, flatY] = spin((u - 0.5) * aspect, v - 0.5);
    const [y, nearness] = lean(flatY, relief(u, v));
    return unspin(x / (range - nearness), y / (range - nearness));
  };
}

/** A page somewhere in the frame: `at` maps the unit square to pixels, `relief` gives its height. */
export function poseSheet(random, { width, height }, aspect, form) {
  const relief = reliefOf(random, form);
  const view = viewOf(random, aspect, relief);
  const corners = box(0, 0, 1, 1).map(view);
  const extents = [0, 1].map((axis) => {
    const values = corners.map((corner) => corner[axis]);
    return { low: Math.min(...values), span: Math.max(...values) - Math.min(...values) };
  });
  const share = random.chance(0.14)
    ? random.between(0.95, 1.07)
    : 0.97 - 0.6 * random.next() ** 1.7;
  const scale = share * Math.min(width / extents[0].span, height / extents[1].span);
  const [left, top] = [width, height].map((size, axis) => {
    const place = (random.next() + random.next()) / 2;
    return (size - scale * extents[axis].span) * place - scale * extents[axis].low;
  });
  const at = (point) => {
    const [x, y] = view(point);
    return [left + scale * x, top + scale * y];
  };
  return { at, aspect, relief };
}
