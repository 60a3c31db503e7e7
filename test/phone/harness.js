import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import App from '../../App';
import { openLibrary } from '../../photos/library';
import { killApp, phone } from '../doubles/phone';

configure({ asyncUtilTimeout: 20_000 });

/** Prepares the stored library before the app starts. */
export async function prepare(job) {
  const library = await openLibrary();
  const result = await job(library);
  await library.database.close();
  return result;
}

export const launch = () => render(<App />);

export function relaunch() {
  screen.unmount();
  killApp();
  launch();
}

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export const setAppState = (state) =>
  act(async () => {
    AppState.currentState = state;
    [...phone.stateListeners].forEach((listener) => listener(state));
  });

/** Android's back button: the newest listener that wants it takes it. */
export const pressBack = () =>
  act(async () => [...phone.backListeners].reverse().some((listener) => listener()));

export async function enterCode(code) {
  for (const digit of code) await press(digit);
}

export const findTiles = () => screen.findAllByTestId('photo-tile');
