const SAMPLE_MS = 4000;
const CAPTURE_MS = 15_000;

/** The camera never answered. It takes a restart to free it. */
export class Stall extends Error {}

/** Settles as `work` does, or rejects after `ms`. A result that comes later goes to `onLate`. */
function within(ms, work, onLate) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Stall('The camera did not answer'));
      work.then(onLate, () => {});
    }, ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/**
 * Lets one still at a time through to a camera, and none before `connect(camera)`: iOS refuses a
 * second, and Android never answers an early one. `onLate` gets a capture that was given up on.
 */
export function createShutter(onLate) {
  let camera;
  let start;
  let previous = new Promise((resolve) => (start = resolve));

  function inTurn(take) {
    const taking = previous.then(take);
    previous = taking.then(
      () => {},
      () => {},
    );
    return taking;
  }

  return {
    connect(readyCamera) {
      camera = readyCamera;
      start();
    },
    sample: (side) => inTurn(() => within(SAMPLE_MS, camera.sample(side))),
    capture: () => inTurn(() => within(CAPTURE_MS, camera.capture(), onLate)),
  };
}
