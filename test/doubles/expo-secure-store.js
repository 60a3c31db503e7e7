import { phone } from './phone';

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

function keychain() {
  if (phone.keychainError) throw phone.keychainError;
  return phone.keychain;
}

export const getItemAsync = async (key) => keychain().get(key) ?? null;

export async function setItemAsync(key, value) {
  keychain().set(key, value);
}

export async function deleteItemAsync(key) {
  phone.keychain.delete(key);
}
