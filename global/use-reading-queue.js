import { useEffect, useState } from 'react';
import { explainFailure } from '../photos/failures';
import { createReadingQueue } from '../reading/queue';
import { useLibrary } from './library';
import { useNotify } from './notices';
import { useAppState } from './use-app-state';

/** Reads waiting photos for as long as the app is in the foreground. */
export function useReadingQueue() {
  const library = useLibrary();
  const notify = useNotify();
  const isAway = useAppState() === 'background';
  const [queue] = useState(() =>
    createReadingQueue(library, async (error) => notify(await explainFailure(error))),
  );

  useEffect(() => {
    if (isAway) return;
    queue.resume();
    return queue.pause;
  }, [queue, isAway]);
}
