import { useEffect } from 'react';
import { scrubDeletedWords } from '../storage/search-leftovers';
import { useLibrary } from './library';
import { useAppState } from './use-app-state';

const QUIET_MS = 10_000;
// Every screen waits while the file is rewritten, so a larger one is left until the user goes.
const MOST_BYTES_IN_FOREGROUND = 20e6;

/** Clears deleted words from the database file when the app is left, or has been quiet a while. */
export function useScrubbing() {
  const library = useLibrary();
  const isAway = useAppState() === 'background';

  useEffect(() => {
    const mostBytes = isAway ? Infinity : MOST_BYTES_IN_FOREGROUND;
    // A scrub that fails, as on a full disk, stays due.
    const scrub = () => scrubDeletedWords(library.database, mostBytes).catch(() => {});
    let timer;
    function postpone() {
      clearTimeout(timer);
      timer = setTimeout(scrub, QUIET_MS);
    }
    if (isAway) scrub();
    postpone();
    const unsubscribe = library.subscribe(postpone);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [library, isAway]);
}
