import { reloadAppAsync } from 'expo';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { onErrand } from './errands';
import { sizeOf } from './files';

const describe = (result) =>
  Promise.all(
    (result?.assets ?? []).map(async ({ uri, fileName, assetId, width, height }, index) => ({
      uri,
      width,
      height,
      name: fileName ?? `Photo ${index + 1}`,
      assetId: assetId ?? null,
      size: await sizeOf(uri),
    })),
  );

let isPicking = false;

/** Temporary copies of the chosen pictures. The system picker needs no permission. */
export async function pickPictures({ multiple }) {
  isPicking = true;
  const picking = onErrand(() =>
    launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: multiple,
      orderedSelection: true,
      // Anything less than 1 would recompress the original.
      quality: 1,
    }),
  );
  return describe(await picking.finally(() => (isPicking = false)));
}

/** What was picked while Android had destroyed the app's activity. Call it as the screens start. */
export async function takeInterruptedPick() {
  // If the process outlived the activity, Expo never settles that pick, and answers every later
  // one as cancelled until its modules are made anew.
  if (isPicking) await reloadAppAsync('A pick outlived its activity');
  return describe(await getPendingResultAsync());
}
