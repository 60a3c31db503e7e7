import { useEffect, useState } from 'react';
import { loadAlbum } from '../photos/browse';
import { findPhotos } from '../search/find';
import { useLibrary } from './library';

/**
 * The photos on either side of `seq`, in the album or the search results that it was opened from.
 * The list is taken once, so that unstarring a favourite does not pull it from under the user.
 */
export function useNeighbours({ scope, found }, seq) {
  const library = useLibrary();
  const [list, setList] = useState(found ?? { seqs: [] });
  const index = list.seqs.indexOf(seq);
  const isAtEnd = index === list.seqs.length - 1;

  // A list that cannot load leaves the photo itself usable, with no neighbours.
  useEffect(() => {
    if (!found) loadAlbum(library, scope).then((seqs) => setList({ seqs }), noNeighbours);
  }, [library, scope, found]);

  useEffect(() => {
    if (!isAtEnd || !list.next) return;
    findPhotos(library.database, list.criteria, list.next).then(({ items, next }) => {
      const more = items.map((item) => item.seq);
      setList((now) => ({ ...now, seqs: [...new Set([...now.seqs, ...more])], next }));
    }, noNeighbours);
  }, [library, list, isAtEnd]);

  return {
    previous: list.seqs[index - 1],
    next: index < 0 ? undefined : list.seqs[index + 1],
    position: index < 0 ? null : `${index + 1} of ${list.seqs.length}${list.next ? '+' : ''}`,
    dropCurrent: () => setList({ ...list, seqs: list.seqs.filter((each) => each !== seq) }),
  };
}

function noNeighbours() {}
