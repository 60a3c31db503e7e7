// Long work is written as generators that yield their progress, 0 to 1, between bands of rows.
// The pixel loops themselves stay in plain functions, where Hermes keeps variables in registers.

// About 10 ms of the slowest pixel loop on an engine with no JIT.
const PIXELS_PER_BAND = 24_000;

/** Calls `workOnRow(y)` for each row of a picture or grid. */
export function* eachRow({ width, height }, workOnRow) {
  const rowsPerBand = Math.ceil(PIXELS_PER_BAND / width);
  for (let y = 0; y < height; y++) {
    workOnRow(y);
    if (y % rowsPerBand === rowsPerBand - 1) yield y / height;
  }
  yield 1;
}

/** Runs one stage of a longer job, reporting its progress as the stretch from `start` to `end`. */
export function* stage(start, end, generator) {
  let step = generator.next();
  for (; !step.done; step = generator.next()) yield start + (end - start) * step.value;
  return step.value;
}
