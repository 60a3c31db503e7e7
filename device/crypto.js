import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomBytesAsync,
  randomUUID,
} from 'expo-crypto';

export const newId = () => randomUUID();

export const toHex = (bytes) =>
  Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');

export const newSalt = async () => toHex(await getRandomBytesAsync(16));

export const sha256 = (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
