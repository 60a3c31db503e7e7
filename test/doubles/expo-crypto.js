import { createHash, randomBytes } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export const getRandomBytesAsync = async (count) => new Uint8Array(randomBytes(count));

export const digestStringAsync = async (algorithm, text) =>
  createHash(algorithm).update(text).digest('hex');
