import { useRef, useState } from 'react';
import { moveHandle, snapHandle } from '../../scanner/editing/crop';
import { minus } from '../../scanner/editing/points';

// In points. A drag too short to escape the snap is a correction, and stays where it is left.
const SNAP_RADIUS = 10;
const FINE_DRAG = 2 * SNAP_RADIUS;

const fingerOf = ({ nativeEvent }) => [nativeEvent.pageX, nativeEvent.pageY];

/**
 * Dragging for a crop that is drawn at `scale`. `dragProps(handle)` goes on each handle's view, and
 * `held` is the handle under the finger. A handle moves by as much as the finger does, so a touch
 * off its centre does not make it jump.
 */
export function useCropDrag({ frame, corners, scale, onChange }) {
  const [held, setHeld] = useState(null);
  const drag = useRef(null);

  function grab(handle, event) {
    drag.current = { handle, from: fingerOf(event), start: corners, latest: corners, travel: 0 };
    setHeld(handle);
  }

  function move(event) {
    // With a second finger down, an event may tell of either.
    if (event.nativeEvent.touches?.length > 1) return;
    const { handle, from, start } = drag.current;
    const [dx, dy] = minus(fingerOf(event), from);
    const latest = moveHandle(frame, start, handle, [dx / scale, dy / scale]);
    Object.assign(drag.current, { latest, travel: Math.hypot(dx, dy) });
    onChange(latest);
  }

  function release() {
    const { handle, latest, travel } = drag.current;
    if (travel > FINE_DRAG) onChange(snapHandle(frame, latest, handle, SNAP_RADIUS / scale));
    setHeld(null);
  }

  const dragProps = (handle) => ({
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: (event) => grab(handle, event),
    onResponderMove: move,
    onResponderRelease: release,
    onResponderTerminate: () => setHeld(null),
  });

  return { held, dragProps };
}
