import { BackHandler } from 'react-native';

/** Calls `handle` with 'Back' for Android's back button. It returns whether it used the key. */
export function listenForKeys(handle) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => handle('Back'));
  return () => subscription.remove();
}
