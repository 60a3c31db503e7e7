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

/** Temporary copies of the chosen pictures. The system picker needs no permission. */
export const pickPictures = ({ multiple }) =>
  onErrand(() =>
    launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: multiple,
      orderedSelection: true,
      // Anything less than 1 would recompress the original.
      quality: 1,
    }),
  ).then(describe);

/** What was picked while Android had destroyed the app's activity. */
export const takeInterruptedPick = () => getPendingResultAsync().then(describe);
