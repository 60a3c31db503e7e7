// Each of `phone.gallery.assets` is { id, fileUri, filename, time, album, isScreenshot }.
import { Platform } from 'react-native';
import { phone } from './phone';

export const AssetField = {
  CREATION_TIME: 'creationTime',
  MODIFICATION_TIME: 'modificationTime',
  MEDIA_TYPE: 'mediaType',
  MEDIA_SUBTYPES: 'mediaSubtypes',
};
export const MediaType = { IMAGE: 'image' };
export const MediaSubtype = { SCREENSHOT: 'screenshot' };

export const getPermissionsAsync = async () => phone.gallery.permission;

export async function requestPermissionsAsync() {
  phone.gallery.requests += 1;
  phone.gallery.permission = { granted: true, canAskAgain: true, accessPrivileges: 'all' };
  return phone.gallery.permission;
}

function assets() {
  if (!phone.gallery.permission.granted) throw new Error('Missing permission');
  return phone.gallery.assets.map((asset) => ({
    ...asset,
    mediaType: 'image',
    mediaSubtypes: asset.isScreenshot ? ['screenshot'] : [],
    creationTime: Platform.OS === 'ios' ? asset.time : null,
    modificationTime: asset.time,
  }));
}

export class Asset {
  constructor(id) {
    this.id = id;
  }

  getUri = async () => assets().find(({ id }) => id === this.id).fileUri;
}

export class Album {
  constructor(id) {
    this.id = id;
  }

  static getAlbumsMetadata = async () =>
    [...new Set(assets().map(({ album }) => album))].map((id) => ({
      id,
      title: id.split('/').pop(),
    }));
}

export class Query {
  found = assets();

  keep(test) {
    this.found = this.found.filter(test);
    return this;
  }

  contains(field, value) {
    if (Platform.OS !== 'ios') throw new Error('Query.contains is not available on android');
    return this.keep((asset) => asset[field].includes(value));
  }

  eq = (field, value) => this.keep((asset) => asset[field] === value);

  album = ({ id }) => this.keep((asset) => asset.album === id);

  limit = (limit) => this.keep((_, index) => index < limit);

  orderBy({ key, ascending = true }) {
    this.found.sort((a, b) => (a[key] - b[key]) * (ascending ? 1 : -1));
    return this;
  }

  exeForMetadata = async () => this.found;
}
