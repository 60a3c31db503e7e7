import { discard, store } from '../device/files';
import { makeThumbnail } from '../device/pictures';
import { newId } from '../device/crypto';
import { markLoose, unmarkLoose } from '../storage/loose-files';
import { insertPhoto } from '../storage/photos';
import { explainFailure, Refusal, requireSpace } from './failures';
import { clearLooseFiles } from './loose-files';

export const UNDECODABLE = 'The image is damaged, or this device cannot open its format';

/**
 * Makes a photo of a temporary file, `{ uri, size, width, height }`, which stays the caller's to
 * discard. The files are listed as loose until the row that owns them commits, so a failure or a
 * crash at any point leaves nothing. Returns the photo's `seq`.
 */
export async function addPhoto(library, picture, { extension, ...columns }) {
  await requireSpace(picture.size);
  const thumbnail = await makeThumbnail(picture).catch(async (error) => {
    throw new Refusal(await explainFailure(error, UNDECODABLE));
  });
  const id = newId();
  const names = [`${id}.${extension}`, `${id}.thumb.webp`];
  const [fileName, thumbName] = names;
  try {
    await library.database.write((sql) => markLoose(sql, names));
    await store(picture.uri, fileName);
    await store(thumbnail.uri, thumbName);
    return await library.change('photos', async (sql) => {
      await unmarkLoose(sql, names);
      return insertPhoto(sql, {
        ...columns,
        ...thumbnail.original,
        id,
        fileName,
        thumbName,
        byteSize: picture.size,
        importedAt: Date.now(),
      });
    });
  } catch (error) {
    await clearLooseFiles(library, names);
    throw error;
  } finally {
    discard(thumbnail.uri);
  }
}
