import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readFrame } from '../../bench/support/frames';
import { camera } from '../doubles/expo-camera';
import { phone } from '../doubles/phone';
import { photograph, tiltedCorners } from '../pictures/camera-scenes';
import { launch, press } from './harness';
import { filesIn } from './pictures';

export const SIZE = { width: 480, height: 640 };
export const TRUTH = tiltedCorners(SIZE);
export const STAGE = { width: 360, height: 480 };

let scene;

/** Lays the letter under the camera. */
export async function showLetter() {
  scene ??= await photograph(SIZE, TRUTH);
  camera().scene = scene;
}

/** No layout runs under Jest, so each step's stage is told its size. */
export async function reach(title) {
  await screen.findByRole('heading', { name: title });
  const stage = await screen.findByTestId('scanner-stage');
  fireEvent(stage, 'layout', { nativeEvent: { layout: STAGE } });
}

export async function openScanner() {
  launch();
  await screen.findByText('No photos yet');
  await press('Scan');
}

export async function openCamera() {
  await openScanner();
  await reach('Scan');
}

export async function capture() {
  await press('Capture');
  await reach('Adjust corners');
}

export async function apply() {
  await press('Apply');
  await reach('Check the page');
  await screen.findByTestId('page-preview');
}

export const storedPages = () =>
  filesIn('Documents', 'photos').filter((name) => !name.includes('.thumb.'));

/** Waits for Photo detail, then returns the one stored scan's `name` and pixels. */
export async function savedPage() {
  expect(await screen.findByTestId('photo-facts')).toHaveTextContent(/Scanned/);
  // The double of the text engine finds none, which shows that the page went through the queue.
  await screen.findByText('No text found');
  expect(storedPages()).toHaveLength(1);
  const [name] = storedPages();
  const bytes = readFileSync(path.join(phone.root, 'Documents', 'photos', name));
  return { name, ...(await readFrame(bytes)) };
}

export const expectNothingLeft = () =>
  waitFor(() => {
    expect(camera().views.size).toBe(0);
    expect(filesIn('Caches')).toEqual([]);
    expect(phone.unreleasedImages).toBe(0);
  });
