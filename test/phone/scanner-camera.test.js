import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Path } from 'react-native-svg';
import { setPasscode } from '../../lock/passcode';
import { camera } from '../doubles/expo-camera';
import { STAMP } from '../pictures/camera-scenes';
import { colourAt, worstMiss } from '../support/scans';
import { enterCode, launch, prepare, press, setAppState } from './harness';
import {
  apply,
  capture,
  expectNothingLeft,
  openCamera,
  reach,
  savedPage,
  showLetter,
  SIZE,
  STAGE,
  TRUTH,
} from './scanner-harness';

const NOT_TAKEN = 'The camera could not take the picture. Try again.';
const isCapture = ({ quality }) => quality === 1;

/** Holds up the next still that `matches`, until the returned function is called. */
function holdUp(matches) {
  let letGo;
  const held = new Promise((resolve) => (letGo = resolve));
  const hardware = camera();
  const reached = new Promise((resolve) => {
    hardware.interfere = async (options) => {
      if (!matches(options)) return;
      hardware.interfere = async () => {};
      resolve();
      await held;
    };
  });
  return { reached, letGo };
}

/** Waits for the restart that replaces a camera, and lays the new one out. */
async function afterRestartOf(view) {
  await waitFor(() => expect(camera().views.has(view)).toBe(false), { timeout: 60_000 });
  await reach('Scan');
}

function drawnOutline() {
  const path = screen.getByTestId('live-outline', { includeHiddenElements: true }).findByType(Path);
  const toScene = (length) => (length * SIZE.width) / STAGE.width;
  const { d } = path.props.jestAnimatedProps.value;
  return d.match(/[-\d.]+ [-\d.]+/g).map((point) => point.split(' ').map(toScene));
}

beforeEach(showLetter);

test.each([90, 180])('with stills turned %i°, outline and page match the preview', async (tilt) => {
  camera().tilt = tilt;
  await openCamera();
  await waitFor(() => expect(worstMiss(drawnOutline(), TRUTH)).toBeLessThan(12));
  await capture();
  await apply();
  await press('Colour', 'switch');
  await press('Save');
  const [red, green] = colourAt(await savedPage(), STAMP);
  expect(red - green).toBeGreaterThan(120);
});

test('Capture answers at once, and waits its turn behind a sample', async () => {
  const { reached, letGo } = holdUp(() => true);
  await openCamera();
  await reached;
  await press('Capture');
  await press('Capture');
  await screen.findByText('Hold still…');
  letGo();
  await reach('Adjust corners');
  expect(camera()).toMatchObject({ stills: 2, overlaps: 0 });
});

test('a capture that never settles is given up, and leaves nothing if it comes late', async () => {
  const { letGo } = holdUp(isCapture);
  await openCamera();
  await screen.findByText('Page found');
  const [view] = camera().views;
  await press('Capture');
  await afterRestartOf(view);
  await screen.findByText(NOT_TAKEN);

  letGo();
  await capture();
  await press('Retake');
  await press('Close scanner');
  await expectNothingLeft();
});

test('a sample that never settles restarts the camera, and the outline returns', async () => {
  const { reached } = holdUp(() => true);
  await openCamera();
  await reached;
  await afterRestartOf([...camera().views][0]);
  await screen.findByText('Page found');
});

test.each([
  ['has no uri and no image', async () => ({ width: 3024, height: 4032, format: 'jpg' })],
  ['is refused', () => Promise.reject(new Error('Camera is not ready yet'))],
])('a capture that %s is reported, and the next one works', async (_, answer) => {
  camera().interfere = async (options) => (isCapture(options) ? answer() : undefined);
  await openCamera();
  await press('Capture');
  await screen.findByText(NOT_TAKEN);
  camera().interfere = async () => {};
  await reach('Scan');
  await capture();
});

test('the camera is off in the background and under the lock', async () => {
  await prepare(async (library) => {
    await setPasscode(library, '1234');
    await library.saveSettings({ autoLockSeconds: 0 });
  });
  launch();
  await enterCode('1234');
  await press('Scan');
  await reach('Scan');
  await screen.findByText('Page found');

  await setAppState('background');
  await expectNothingLeft();
  const { stills } = camera();
  await setAppState('active');
  await screen.findByText('Enter passcode');
  expect(camera().views.size).toBe(0);
  expect(camera().stills).toBe(stills);
  await enterCode('1234');
  await reach('Scan');
  await screen.findByText('Page found');
});

test('with the outline off only Capture takes a still, silently and by torchlight', async () => {
  await prepare((library) => library.saveSettings({ liveOutline: false }));
  camera().interfere = jest.fn();
  await openCamera();
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Torch' })).toBeEnabled());
  await press('Torch', 'switch');
  await waitFor(() => expect(screen.getByTestId('camera').props.enableTorch).toBe(true));
  // On iOS a size that is not one of its presets would be refused.
  expect('pictureSize' in screen.getByTestId('camera').props).toBe(Platform.OS === 'android');
  await capture();
  expect(camera().interfere.mock.calls).toEqual([
    [expect.objectContaining({ shutterSound: false })],
  ]);
});
