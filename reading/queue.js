import { openStored } from '../device/files';
import { indexPhoto } from '../search/indexing';
import { updateTexts } from '../storage/photos';
import {
  claimPending,
  requeueAll,
  requeueInterrupted,
  requeueOne,
  settleClaim,
} from '../storage/reading';
import { recognise } from './recognise';

// A picture whose reading keeps killing the app must not do so at every launch.
const MAX_STARTS = 5;

async function readOnce({ fileName, width, height }) {
  const file = await openStored(fileName);
  return recognise(file.uri, { width, height }).finally(file.close);
}

async function readWithRetry(photo) {
  if (photo.ocrStarts > MAX_STARTS) return null;
  return readOnce(photo)
    .catch(() => readOnce(photo))
    .catch(() => null);
}

// A failed reading leaves the photo's earlier text in place.
async function record(sql, seq, reading) {
  const status = !reading ? 'failed' : reading.text ? 'done' : 'none';
  if (!(await settleClaim(sql, seq, status)) || !reading) return;
  await updateTexts(sql, seq, { ocrText: reading.text, ocrLang: reading.lang });
  await indexPhoto(sql, seq);
}

/** Reads waiting photos one at a time, between `resume` and `pause`. */
export function createReadingQueue(library, onError) {
  let isPaused = true;
  let hasNews = false;
  let running = null;

  async function drain() {
    await library.database.write(requeueInterrupted);
    while (!isPaused) {
      const photo = await library.database.write(claimPending);
      if (!photo) return;
      const reading = await readWithRetry(photo);
      await library.change('text', (sql) => record(sql, photo.seq, reading));
    }
  }

  async function run() {
    while (hasNews && !isPaused) {
      hasNews = false;
      await drain().catch(onError);
    }
    running = null;
  }

  function wake() {
    hasNews = true;
    if (!isPaused) running ??= run();
    return running;
  }

  library.subscribe((topic) => (topic === 'photos' || topic === 'reading') && wake());
  return {
    /** Resolves once nothing is left to read. */
    resume() {
      isPaused = false;
      return wake();
    },
    pause() {
      isPaused = true;
    },
  };
}

export const rereadAll = (library) => library.change('reading', requeueAll);

export const reread = (library, seq) => library.change('reading', (sql) => requeueOne(sql, seq));
