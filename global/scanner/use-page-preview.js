import { useEffect, useState } from 'react';
import { PixelRatio, useWindowDimensions } from 'react-native';
import { discard } from '../../device/files';
import { explainFailure } from '../../photos/failures';
import { renderPage } from '../../photos/scan';

// Finer than this, a phone's wait grows and its screen shows little more.
const LARGEST_PREVIEW = 1200;

/**
 * A screen-sized file of the page, made as the saved one will be. The last `preview` stays while
 * the next is made, with `isStale` set.
 */
export function usePagePreview(frame, corners, colour) {
  const { width, height } = useWindowDimensions();
  const maxSide = Math.min(LARGEST_PREVIEW, Math.max(width, height) * PixelRatio.get() * 1.5);
  const [{ preview, problem, isColour }, setOutcome] = useState({});

  useEffect(() => {
    const work = new AbortController();
    const { signal } = work;
    renderPage(frame, corners, { colour, maxSide }, { signal }).then(
      (file) =>
        signal.aborted ? discard(file.uri) : setOutcome({ preview: file, isColour: colour }),
      async (error) => {
        const problem = await explainFailure(error);
        if (!signal.aborted) setOutcome({ problem, isColour: colour });
      },
    );
    return () => work.abort();
  }, [frame, corners, colour, maxSide]);

  useEffect(() => (preview ? () => discard(preview.uri) : undefined), [preview]);

  return { preview, problem, isStale: isColour !== colour };
}
