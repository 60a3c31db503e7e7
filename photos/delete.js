import { forgetShownPictures } from '../device/pictures';
import { markLoose } from '../storage/loose-files';
import { deletePhotoRows } from '../storage/photos';
import { clearLooseFiles } from './loose-files';

const SMALLEST_BATCH = 25;
const LARGEST_BATCH = 500;
const PROGRESS_STEPS = 10;

/** Rows go before files, so no photo is ever listed without its picture. */
export async function deletePhotos(library, seqs, onProgress) {
  const evenShare = Math.ceil(seqs.length / PROGRESS_STEPS);
  const batchSize = Math.min(LARGEST_BATCH, Math.max(SMALLEST_BATCH, evenShare));
  try {
    for (let done = 0; done < seqs.length; done += batchSize) {
      const batch = seqs.slice(done, done + batchSize);
      const files = await library.database.write(async (sql) => {
        const names = await deletePhotoRows(sql, batch);
        await markLoose(sql, names);
        return names;
      });
      await clearLooseFiles(library, files);
      onProgress?.(done + batch.length);
    }
  } finally {
    library.announce('photos');
    await forgetShownPictures();
  }
}
