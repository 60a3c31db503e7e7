import { Platform, View } from 'react-native';
import { themedStyles, TOUCH } from '../../global/theme';
import { centreOf, minus } from '../../scanner/editing/points';
import { distance } from '../../scanner/geometry';

const CORNER_TARGET = 56;
const ROOM_FOR_A_BAR = 84;
// In points: a key press, one with Shift, and a screen reader's action.
const [FINE_STEP, LARGE_STEP, SPOKEN_STEP] = [2, 16, 8];

const DIRECTIONS = { Left: [-1, 0], Right: [1, 0], Up: [0, -1], Down: [0, 1] };
const ACTIONS = [
  { name: 'increment' },
  { name: 'decrement' },
  ...Object.keys(DIRECTIONS).map((name) => ({ name, label: `Move ${name.toLowerCase()}` })),
];

/** A corner's target is a square on it. A side's runs along its whole length. */
function targetOn(points, isSide) {
  const [x, y] = centreOf(points);
  const width = isSide ? Math.max(TOUCH, distance(...points)) : CORNER_TARGET;
  const height = isSide ? TOUCH : CORNER_TARGET;
  const [alongX, alongY] = minus(points.at(-1), points[0]);
  const transform = [{ rotate: `${Math.atan2(alongY, alongX)}rad` }];
  return { left: x - width / 2, top: y - height / 2, width, height, transform };
}

/**
 * The grip on a corner (one of `points`) or a side (two). `share` is where it lies in the picture,
 * from 0 to 1 each way, and `outward` the direction that enlarges the crop.
 */
export default function CropHandle({ label, points, share, outward, isHeld, onNudge, ...props }) {
  const styles = useStyles();
  const isSide = points.length === 2;
  const isCrowded = isSide && distance(...points) < ROOM_FOR_A_BAR;
  const [across, down] = share.map((part) => Math.round(part * 100));
  const directions = { ...DIRECTIONS, increment: outward, decrement: minus([0, 0], outward) };
  const nudge = (name, step) => onNudge(directions[name].map((part) => part * step));

  function onKeyDown(event) {
    const name = event.key?.replace('Arrow', '');
    if (!(name in DIRECTIONS)) return;
    event.preventDefault();
    nudge(name, event.shiftKey ? LARGE_STEP : FINE_STEP);
  }

  return (
    <View
      accessible
      tabIndex={0}
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={outward[0] === 0 ? down : across}
      aria-valuetext={`${across}% across, ${down}% down`}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName, SPOKEN_STEP)}
      onKeyDown={onKeyDown}
      style={[styles.target, targetOn(points, isSide)]}
      {...props}
    >
      {!isCrowded && <View style={[isSide ? styles.bar : styles.ring, isHeld && styles.held]} />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  target: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_TARGET / 2,
    ...Platform.select({ web: { cursor: 'move', touchAction: 'none', userSelect: 'none' } }),
  },
  // Hollow, so that the paper's own corner shows through.
  ring: {
    width: 30,
    height: 30,
    borderRadius: 15,
    borderWidth: 4,
    borderColor: colours.accent,
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: colours.onAccent,
  },
  bar: {
    width: 32,
    height: 10,
    borderRadius: 5,
    borderWidth: 2,
    borderColor: colours.onAccent,
    backgroundColor: colours.accent,
  },
  held: { transform: [{ scale: 1.3 }] },
}));
