import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';

export const LibraryContext = createContext(null);

export const useLibrary = () => use(LibraryContext);

export function useSettings() {
  const library = useLibrary();
  return useSyncExternalStore(library.subscribe, () => library.settings);
}

/** Runs `refresh` now and after changes on `topics`, never twice at once. Returns how to stop. */
export function followChanges(library, topics, refresh) {
  let isStale = false;
  let isRunning = false;
  async function run() {
    isStale = true;
    if (isRunning) return;
    isRunning = true;
    while (isStale) {
      isStale = false;
      await refresh();
    }
    isRunning = false;
  }
  run();
  const unsubscribe = library.subscribe((topic) => topics.includes(topic) && run());
  return () => {
    isStale = false;
    unsubscribe();
  };
}

/**
 * The result of `load(library, argument)`, kept fresh across changes on `topics`. It is undefined
 * at first, and the last result stays while the next loads. A failure goes to the error boundary.
 */
export function useLoaded(load, argument, topics) {
  const library = useLibrary();
  const [outcome, setOutcome] = useState({});
  const request = JSON.stringify({ argument, topics });

  useEffect(() => {
    const { argument, topics } = JSON.parse(request);
    let isWanted = true;
    const stop = followChanges(library, topics, () =>
      load(library, argument).then(
        (data) => isWanted && setOutcome({ data }),
        (error) => isWanted && setOutcome({ error }),
      ),
    );
    return () => {
      isWanted = false;
      stop();
    };
  }, [library, load, request]);

  if (outcome.error) throw outcome.error;
  return outcome.data;
}
