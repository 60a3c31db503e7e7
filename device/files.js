import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { newId } from './crypto';

// Stored names are relative, because iOS moves the app's folder between versions.
const photoFolder = () => new Directory(Paths.document, 'photos');
const CAMERA_FOLDER = 'Camera';
const TEMPORARY_FOLDERS = ['ImagePicker', 'ImageManipulator', CAMERA_FOLDER];

function remove(entry) {
  if (entry.exists) entry.delete();
}

export const freeBytes = async () => Paths.availableDiskSpace;

export const sizeOf = async (uri) => new File(uri).size;

export const digest = (uri) => new File(uri).digest('SHA-256');

export async function readBytes(uri, start, length) {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return await handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export async function store(uri, name) {
  photoFolder().create({ idempotent: true });
  await new File(uri).copy(new File(photoFolder(), name));
}

export async function openStored(name) {
  const file = new File(photoFolder(), name);
  if (!file.exists) throw new Error('The file is missing');
  return { uri: file.uri, close() {} };
}

export async function removeStored(names) {
  for (const name of names) remove(new File(photoFolder(), name));
}

export const removeAllStored = async () => remove(photoFolder());

/** Lets go of a temporary file. One that resists is swept at the next launch. */
export function discard(uri) {
  // For a pick of unknown type, Android's picker gives the original's `content:` URI, not a copy.
  if (!uri.startsWith('file:')) return;
  try {
    remove(new File(uri));
  } catch {}
}

/** Returns the URI of a new temporary file, which the caller discards. */
export async function writeTemporary(bytes, extension) {
  const folder = new Directory(Paths.cache, CAMERA_FOLDER);
  folder.create({ idempotent: true });
  const file = new File(folder, `${newId()}.${extension}`);
  try {
    await file.write(bytes);
  } catch (error) {
    discard(file.uri);
    throw error;
  }
  return file.uri;
}

/** Removes the temporary files made before `before`, except the URIs in `kept`. */
export async function sweepTemporary({ before = Infinity, kept = [] } = {}) {
  TEMPORARY_FOLDERS.map((name) => new Directory(Paths.cache, name))
    .flatMap((folder) => (folder.exists ? folder.list() : []))
    .filter((file) => !(file.lastModified >= before) && !kept.includes(file.uri))
    .forEach((file) => discard(file.uri));
}
