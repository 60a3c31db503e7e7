import { removeAllStored, sweepTemporary } from '../device/files';
import { forgetShownPictures } from '../device/pictures';
import { eraseSecret } from '../device/secrets';
import { connect, deleteDatabase } from '../device/sqlite';
import { openDatabase } from '../storage/database';
import { selectLoose } from '../storage/loose-files';
import { selectSettings, upsertSettings } from '../storage/settings';
import { clearLooseFiles } from './loose-files';

const DEFAULT_SETTINGS = {
  theme: 'system',
  lockEnabled: false,
  biometricEnabled: false,
  autoLockSeconds: 60,
  failedAttempts: 0,
  lockoutUntil: null,
  recentSearches: [],
  scanInColour: false,
  liveOutline: true,
};

/**
 * The open library, which every rule takes first. A change names its topic, so that each screen
 * reloads only for what it shows: 'photos' (which there are, and on which side of the lock),
 * 'favourites', 'tags', 'text', 'reading' or 'settings'.
 */
export async function openLibrary() {
  const database = await openDatabase(await connect());
  const listeners = new Set();
  const announce = (topic) => [...listeners].forEach((listener) => listener(topic));

  const library = {
    database,
    settings: { ...DEFAULT_SETTINGS, ...(await database.read(selectSettings)) },
    announce,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async change(topic, job) {
      const result = await database.write(job);
      announce(topic);
      return result;
    },
    /** `alongside` runs in the same transaction. */
    async saveSettings(values, alongside) {
      await database.write(async (sql) => {
        await alongside?.(sql);
        await upsertSettings(sql, values);
      });
      library.settings = { ...library.settings, ...values };
      announce('settings');
    },
  };

  // Listed before any import can begin, so these are leftovers of an earlier run.
  const leftovers = await database.read(selectLoose);
  library.tidied = clearLooseFiles(library, leftovers);
  return library;
}

/** The database, which holds the lock, goes after the photos: an interrupted erase shows none. */
export async function eraseLibrary(library) {
  await removeAllStored();
  await sweepTemporary();
  await forgetShownPictures();
  await library.database.close();
  await deleteDatabase();
  await eraseSecret();
}
