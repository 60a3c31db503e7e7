import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { phone, uriAt } from './phone';

export function showSheet(library, uris) {
  if (!uris.every((uri) => uri.startsWith(uriAt('Caches')))) throw new Error('Not in the cache');
  phone.shares.push({ library, files: uris.map((uri) => readFileSync(fileURLToPath(uri))) });
  return phone.shareSheet;
}

export const shareAsync = async (uri) => showSheet('expo-sharing', [uri]);
