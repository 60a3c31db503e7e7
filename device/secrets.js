import * as SecureStore from 'expo-secure-store';

const KEY = 'passcode';
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const readSecret = () => SecureStore.getItemAsync(KEY, OPTIONS);

export const writeSecret = (value) => SecureStore.setItemAsync(KEY, value, OPTIONS);

export const eraseSecret = () => SecureStore.deleteItemAsync(KEY, OPTIONS);
