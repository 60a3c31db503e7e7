import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { camera } from '../doubles/expo-camera';
import { phone } from '../doubles/phone';
import { LETTER_RATIO, STAMP } from '../pictures/camera-scenes';
import { colourAt, shareOf } from '../support/scans';
import { press, pressBack, setAppState } from './harness';
import {
  apply,
  capture,
  expectNothingLeft,
  openCamera,
  openScanner,
  reach,
  savedPage,
  showLetter,
  SIZE,
  storedPages,
} from './scanner-harness';

const placeOf = (label) => screen.getByLabelText(label).props['aria-valuetext'];

beforeEach(showLetter);

test('check 7: a double tap on Save makes one lossless page, and leaves nothing', async () => {
  await openCamera();
  await screen.findByText('Page found');
  await capture();
  await apply();
  const save = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(save);
  fireEvent.press(save);

  const page = await savedPage();
  expect(page.name).toMatch(/\.png$/);
  expect(page.width / page.height).toBeCloseTo(LETTER_RATIO, 1);
  expect(shareOf(page, ({ red }) => red > 245)).toBeGreaterThan(0.8);
  expect(shareOf(page, ({ red }) => red < 128)).toBeGreaterThan(0.01);
  await expectNothingLeft();
});

test('check 8: a denied camera is asked for once, and checked again on return', async () => {
  camera().isAllowed = false;
  await openScanner();
  await screen.findByText(/needs the camera/);
  await press('Open settings');
  await waitFor(() => expect(phone.opened).toEqual(['app-settings:']));
  await setAppState('background');
  camera().isAllowed = true;
  await setAppState('active');
  await reach('Scan');
  await screen.findByText('Page found');
  expect(camera().prompts).toBe(1);
});

test('a full disk is reported, and the same capture saves once there is room', async () => {
  await openCamera();
  await capture();
  await apply();
  phone.beforeWrite = ({ kind }) => {
    if (kind === 'file') throw new Error('ENOSPC');
  };
  await press('Save');
  await screen.findByText('Not saved. Not enough space');
  expect(storedPages()).toEqual([]);

  phone.beforeWrite = () => {};
  await press('Save');
  await savedPage();
  await expectNothingLeft();
});

test('a screen reader moves a corner, and the back button steps back with it kept', async () => {
  await openCamera();
  await capture();
  const found = placeOf('Top left corner');
  const action = { nativeEvent: { actionName: 'Right' } };
  fireEvent(screen.getByLabelText('Top left corner'), 'accessibilityAction', action);
  await waitFor(() => expect(placeOf('Top left corner')).not.toBe(found));
  const moved = placeOf('Top left corner');

  await apply();
  await pressBack();
  await reach('Adjust corners');
  await waitFor(() => expect(placeOf('Top left corner')).toBe(moved));
  await pressBack();
  await screen.findByRole('button', { name: 'Capture' });
  await pressBack();
  await expectNothingLeft();
});

test('a chosen photo that is stored sideways is scanned upright, with no camera', async () => {
  const bytes = await sharp(camera().scene).rotate(-90).withMetadata({ orientation: 6 }).toBuffer();
  phone.nextPick = [{ ...SIZE, bytes, name: 'letter.jpg' }];
  camera().startsUp = false;
  await openCamera();
  await screen.findByText('The camera did not start');
  await press('Choose a photo');
  await reach('Adjust corners');
  await apply();
  await press('Colour', 'switch');
  await press('Save');

  const [red, green] = colourAt(await savedPage(), STAMP);
  expect(red - green).toBeGreaterThan(120);
  await expectNothingLeft();
});
