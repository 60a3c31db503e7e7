import { useCropDrag } from '../../global/scanner/use-crop-drag';
import { handlePoint, moveHandle } from '../../scanner/editing/crop';
import { placeIn } from '../../scanner/editing/mapping';
import CropHandle from './crop-handle';
import CropShape from './crop-shape';
import Magnifier from './magnifier';
import Picture from './picture';

// Room for a whole handle on the picture's border, clear of the system's edge gestures.
const MARGIN = 28;

// Corners come last, so that they lie on top where they overlap a side.
const HANDLES = [
  { label: 'Top side', handle: [0, 1], outward: [0, -1] },
  { label: 'Right side', handle: [1, 2], outward: [1, 0] },
  { label: 'Bottom side', handle: [2, 3], outward: [0, 1] },
  { label: 'Left side', handle: [3, 0], outward: [-1, 0] },
  { label: 'Top left corner', handle: [0], outward: [-1, -1] },
  { label: 'Top right corner', handle: [1], outward: [1, -1] },
  { label: 'Bottom right corner', handle: [2], outward: [1, 1] },
  { label: 'Bottom left corner', handle: [3], outward: [-1, 1] },
];

/** The captured picture on a stage of `size`, with handles that change its `corners`. */
export default function CropEditor({ size, uri, frame, corners, onChange }) {
  const { box, scale, toView } = placeIn(size, frame, MARGIN);
  const { held, dragProps } = useCropDrag({ frame, corners, scale, onChange });
  const points = corners.map(toView);
  const focus = held && handlePoint(points, held);

  function renderHandle({ handle, ...props }) {
    const [x, y] = handlePoint(corners, handle);
    const nudge = ([dx, dy]) =>
      onChange(moveHandle(frame, corners, handle, [dx / scale, dy / scale]));
    return (
      <CropHandle
        key={props.label}
        points={handle.map((index) => points[index])}
        share={[x / frame.width, y / frame.height]}
        isHeld={held === handle}
        onNudge={nudge}
        {...dragProps(handle)}
        {...props}
      />
    );
  }

  return (
    <>
      <Picture testID="captured-picture" uri={uri} label="Captured picture" style={box} />
      <CropShape size={size} points={points} shade={0.45} />
      {HANDLES.map(renderHandle)}
      <Magnifier uri={uri} stage={size} box={box} points={points} focus={focus} />
    </>
  );
}
