import { createContext, use, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { isOnErrand } from '../device/errands';
import { closedByAbsence } from '../lock/absence';
import { useLibrary } from './library';

const LockContext = createContext(null);

export const useLock = () => use(LockContext);

/** Whether the app and the Locked folder are open. Neither outlives the process. */
export function LockProvider({ erase, children }) {
  const library = useLibrary();
  const [isAppLocked, setAppLocked] = useState(library.settings.lockEnabled);
  const [isFolderOpen, setFolderOpen] = useState(false);

  useEffect(() => {
    let absence = null;
    // Face ID makes iOS 'inactive', which is not leaving. Timers stop in the background, so the
    // absence is measured when it begins and again when it ends.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') absence ??= { since: Date.now(), isErrand: isOnErrand() };
      if (!absence) return;
      const { lockEnabled, autoLockSeconds } = library.settings;
      const closed = closedByAbsence(absence, autoLockSeconds, Date.now());
      if (closed.folder) setFolderOpen(false);
      if (closed.app && lockEnabled) setAppLocked(true);
      if (state === 'active') absence = null;
    });
    return () => subscription.remove();
  }, [library]);

  const lock = useMemo(
    () => ({ isAppLocked, setAppLocked, isFolderOpen, setFolderOpen, erase }),
    [isAppLocked, isFolderOpen, erase],
  );
  return <LockContext value={lock}>{children}</LockContext>;
}
