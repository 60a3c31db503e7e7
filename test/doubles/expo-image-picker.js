import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import { newCacheUri, phone } from './phone';

/** Each pick is `{ bytes, name, assetId, width, height }`, and is copied to the cache. */
export function resultOf(picks) {
  const assets = picks.map(({ bytes, name, assetId, width, height }) => {
    const uri = newCacheUri('ImagePicker', 'jpeg');
    writeFileSync(fileURLToPath(uri), bytes);
    return { uri, width, height, fileName: name, assetId: Platform.OS === 'ios' ? assetId : null };
  });
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const launchImageLibraryAsync = async () => resultOf(await phone.nextPick);

export async function getPendingResultAsync() {
  const result = Platform.OS === 'android' ? phone.interruptedPick : null;
  phone.interruptedPick = null;
  return result;
}
