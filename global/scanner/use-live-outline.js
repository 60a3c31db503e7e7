import { useEffect, useEffectEvent, useState } from 'react';
import { watchForPage } from '../../scanner/live/watch';

const PATIENCE_MS = 3000;

/**
 * The page in the camera's view while `isWatching`, as `{ corners, size }` or null. `isOverdue`
 * says that none has been seen for three seconds.
 */
export function useLiveOutline(shutter, isWatching, onStall) {
  const [outline, setOutline] = useState(null);
  const [isOverdue, setOverdue] = useState(false);
  const reportStall = useEffectEvent(onStall);

  useEffect(() => {
    if (!isWatching) return;
    const watch = new AbortController();
    watchForPage(shutter, { signal: watch.signal, onOutline: setOutline }).catch(() =>
      reportStall(),
    );
    return () => watch.abort();
  }, [shutter, isWatching]);

  const isSearching = isWatching && !outline;
  useEffect(() => {
    if (!isSearching) return;
    const timer = setTimeout(setOverdue, PATIENCE_MS, true);
    return () => {
      clearTimeout(timer);
      setOverdue(false);
    };
  }, [isSearching]);

  return { outline, isOverdue };
}
