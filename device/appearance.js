import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

// The splash stays until the stored theme is known, so that a dark start shows nothing light.
preventAutoHideAsync();

export const revealApp = () => hide();

/** Makes keyboards, system sheets and the window behind the app follow the theme. */
export function applyAppearance({ choice, background }) {
  Appearance.setColorScheme(choice === 'system' ? 'auto' : choice);
  setBackgroundColorAsync(background);
}
