import { useEffect, useRef, useState } from 'react';
import { discard } from '../../device/files';
import { findCrop } from '../../scanner/editing/crop';
import { fullFrame } from '../../scanner/geometry';

/**
 * The scan in the making, or null before a capture: its picture (`uri`, `frame`), the corners that
 * were `found`, the `corners` and `quarterTurns` chosen, and whether the crop `isApplied`.
 */
export function useDraft() {
  const [draft, setDraft] = useState(null);
  const accepts = useRef(false);
  const uri = draft?.uri;

  useEffect(() => {
    if (uri) return () => discard(uri);
    accepts.current = true;
    return () => {
      accepts.current = false;
    };
  }, [uri]);

  function begin(picture) {
    // A slow camera can answer after the screen has gone, or after another picture was chosen.
    if (!accepts.current) return discard(picture.uri);
    const { frame } = picture;
    const found = findCrop(frame);
    const corners = found ?? fullFrame(frame.width, frame.height);
    accepts.current = false;
    setDraft({ ...picture, found, corners, quarterTurns: 0, isApplied: false });
  }

  return {
    draft,
    begin,
    change: (changes) => setDraft((current) => current && { ...current, ...changes }),
    retake: () => setDraft(null),
  };
}
