import { digest, discard } from '../device/files';
import { findCopyOf } from '../storage/photos';
import { addPhoto } from './add';
import { explainFailure } from './failures';
import { inspectPicture } from './inspect';

async function importOne(library, picked) {
  const { isScreenshot, ...facts } = await inspectPicture(picked);
  const contentHash = await digest(picked.uri);
  const identity = { assetId: picked.assetId, contentHash };
  if (await library.database.read((sql) => findCopyOf(sql, identity))) return 'duplicates';
  await addPhoto(library, picked, {
    ...facts,
    contentHash,
    source: 'import',
    isScreenshot: Number(isScreenshot),
    originalAssetId: picked.assetId,
  });
  return 'added';
}

/** Imports picked files one at a time and in order. A bad file does not stop the rest. */
export async function importPhotos(library, files, onEach) {
  const outcome = { added: 0, duplicates: 0, failures: [] };
  for (const picked of files) {
    try {
      outcome[await importOne(library, picked)] += 1;
    } catch (error) {
      outcome.failures.push({ name: picked.name, cause: await explainFailure(error) });
    }
    discard(picked.uri);
    onEach?.();
  }
  return outcome;
}

export const summariseImport = ({ added, duplicates, failures }) =>
  [
    added > 0 && `${added} added`,
    duplicates > 0 && `${duplicates} already in the app`,
    failures.length > 0 && `${failures.length} failed`,
  ]
    .filter(Boolean)
    .join(', ');
