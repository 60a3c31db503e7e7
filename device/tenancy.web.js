// A browser may evict storage, and may run the app in two tabs when only one can open the database.
const LOCK = 'photo-organizer.library';
const PATIENCE_MS = 500;

let claim;

/** Resolves once this tab has the library to itself; `onWait` is called if another holds it. */
export function claimStorage(onWait) {
  if (!isSecureContext)
    throw new Error('The browser keeps data only for https and localhost pages.');
  navigator.storage.persist();
  claim ??= new Promise((resolve) => {
    const timer = setTimeout(onWait, PATIENCE_MS);
    navigator.locks.request(LOCK, () => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => {});
    });
  });
  return claim;
}
