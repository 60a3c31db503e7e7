import { useEffect, useRef, useState } from 'react';
import { findPhotos } from '../search/find';
import { followChanges, useLibrary } from './library';

const TYPING_PAUSE_MS = 250;
const TOPICS = ['photos', 'favourites', 'tags', 'text'];

/** `text` once typing has paused, and a way to take it at once. */
export function useSettledText(text) {
  const [settled, settle] = useState(text);
  useEffect(() => {
    const timer = setTimeout(settle, TYPING_PAUSE_MS, text);
    return () => clearTimeout(timer);
  }, [text]);
  return [settled, settle];
}

async function extend({ database }, criteria, start, wanted) {
  let results = start ?? (await findPhotos(database, criteria));
  while (results.next && results.items.length < wanted) {
    const page = await findPhotos(database, criteria, results.next);
    results = { items: [...results.items, ...page.items], next: page.next };
  }
  return { ...results, criteria };
}

/** Pages of results for `criteria`, kept fresh. */
export function useSearch(criteria) {
  const library = useLibrary();
  const [outcome, setOutcome] = useState({});
  const loadMore = useRef(null);
  const request = JSON.stringify(criteria);

  useEffect(() => {
    const criteria = JSON.parse(request);
    let isWanted = true;
    let results = null;
    let lastLoad = Promise.resolve();
    const load = (isMore) =>
      (lastLoad = lastLoad.then(async () => {
        try {
          const shown = results?.items.length ?? 0;
          results = await extend(library, criteria, isMore ? results : null, shown + isMore);
          if (isWanted) setOutcome({ results });
        } catch (error) {
          if (isWanted) setOutcome({ error });
        }
      }));
    loadMore.current = () => results?.next && load(true);
    const stop = followChanges(library, TOPICS, () => load(false));
    return () => {
      isWanted = false;
      stop();
    };
  }, [library, request]);

  if (outcome.error) throw outcome.error;
  return { results: outcome.results, loadMore: () => loadMore.current?.() };
}
