import {
  Album,
  Asset,
  AssetField,
  getPermissionsAsync,
  MediaSubtype,
  MediaType,
  Query,
  requestPermissionsAsync,
} from 'expo-media-library';
import { Platform } from 'react-native';
import { onErrand } from './errands';

// Google Play asks apps to justify reading the gallery, so a build can leave the strip out.
const IS_BUILT_IN = process.env.EXPO_PUBLIC_SCREENSHOT_STRIP !== 'off';
const READ_PHOTOS = [false, ['photo']];

function accessOf({ granted, accessPrivileges, canAskAgain }) {
  // Limited access hides every new screenshot, and only the system's settings can widen it.
  if (accessPrivileges === 'limited') return 'blocked';
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'blocked';
}

/** 'granted', 'unasked', 'blocked' or 'unavailable'. Never prompts. */
export const screenshotAccess = async () =>
  IS_BUILT_IN ? accessOf(await getPermissionsAsync(...READ_PHOTOS)) : 'unavailable';

export const requestScreenshotAccess = async () =>
  accessOf(await onErrand(() => requestPermissionsAsync(...READ_PHOTOS)));

const newest = (query, key, limit) =>
  query.orderBy({ key, ascending: false }).limit(limit).exeForMetadata();

const bySubtype = (limit) =>
  newest(
    new Query().contains(AssetField.MEDIA_SUBTYPES, MediaSubtype.SCREENSHOT),
    AssetField.CREATION_TIME,
    limit,
  );

// Android has no screenshot flag, and vendors keep their own folders of that name.
async function byAlbum(limit) {
  const albums = (await Album.getAlbumsMetadata()).filter(({ title }) =>
    /^screenshots$/i.test(title),
  );
  const lists = await Promise.all(
    albums.map(({ id }) =>
      newest(
        new Query().album(new Album(id)).eq(AssetField.MEDIA_TYPE, MediaType.IMAGE),
        AssetField.MODIFICATION_TIME,
        limit,
      ),
    ),
  );
  return lists
    .flat()
    .sort((a, b) => b.modificationTime - a.modificationTime)
    .slice(0, limit);
}

/** `uri` is for showing; `locate` finds the file itself. */
export async function listScreenshots(limit) {
  if ((await screenshotAccess()) !== 'granted') return [];
  const assets = await (Platform.OS === 'ios' ? bySubtype(limit) : byAlbum(limit));
  return assets.map(({ id, filename, width, height }) => ({
    uri: id,
    assetId: id.replace('ph://', ''),
    fileName: filename,
    width,
    height,
    locate: () => new Asset(id).getUri(),
  }));
}
