// expo-file-system has no browser side: files live in the origin's private file system.
import { toHex } from './crypto';

const FOLDER = 'photos';

const root = () => navigator.storage.getDirectory();
const photoFolder = async () => (await root()).getDirectoryHandle(FOLDER, { create: true });

function unlessMissing(error) {
  if (error.name !== 'NotFoundError') throw error;
}

export const blobAt = async (uri) => (await fetch(uri)).blob();

export async function freeBytes() {
  const { quota, usage } = await navigator.storage.estimate();
  return quota - usage;
}

export const sizeOf = async (uri) => (await blobAt(uri)).size;

export async function digest(uri) {
  const hash = await crypto.subtle.digest('SHA-256', await (await blobAt(uri)).arrayBuffer());
  return toHex(new Uint8Array(hash));
}

export const readBytes = async (uri, start, length) =>
  new Uint8Array(await (await blobAt(uri)).slice(start, start + length).arrayBuffer());

export async function store(uri, name) {
  const handle = await (await photoFolder()).getFileHandle(name, { create: true });
  await (await blobAt(uri)).stream().pipeTo(await handle.createWritable());
}

export async function openStored(name) {
  const handle = await (await photoFolder()).getFileHandle(name);
  const uri = URL.createObjectURL(await handle.getFile());
  return { uri, close: () => discard(uri) };
}

export async function removeStored(names) {
  const folder = await photoFolder();
  await Promise.all(names.map((name) => folder.removeEntry(name).catch(unlessMissing)));
}

export const removeAllStored = async () =>
  (await root()).removeEntry(FOLDER, { recursive: true }).catch(unlessMissing);

export const discard = (uri) => URL.revokeObjectURL(uri);

/** Temporary files are blob URLs, which end with the page. */
export async function sweepTemporary() {}
