import { View } from 'react-native';
import { themedStyles } from '../../global/theme';
import CropShape from './crop-shape';
import Picture from './picture';

const SIZE = 112;
const LENS = { width: SIZE, height: SIZE };
const ZOOM = 3;
const INSET = 8;

/**
 * Enlarges the stage around `focus`, from the top corner that the finger is not in. Without a
 * focus it is there unseen, so that its picture is decoded before the first touch.
 */
export default function Magnifier({ uri, stage, box, points, focus }) {
  const styles = useStyles();
  const [focusX, focusY] = focus ?? points[0];
  const enlarge = ([x, y]) => [SIZE / 2 + (x - focusX) * ZOOM, SIZE / 2 + (y - focusY) * ZOOM];
  const [translateX, translateY] = enlarge([box.left, box.top]);
  const picture = {
    width: box.width * ZOOM,
    height: box.height * ZOOM,
    transform: [{ translateX }, { translateY }],
  };
  const left =
    focusX > stage.width / 2
      ? Math.max(INSET, box.left - SIZE)
      : Math.min(stage.width - INSET - SIZE, box.left + box.width);
  const top = Math.max(INSET, box.top - SIZE);
  return (
    <View
      testID="magnifier"
      aria-hidden
      style={[styles.lens, { left, top, opacity: focus ? 1 : 0 }]}
    >
      <Picture uri={uri} style={picture} />
      <CropShape size={LENS} points={points.map(enlarge)} shade={0} />
      <View style={styles.rim} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  lens: {
    ...LENS,
    position: 'absolute',
    borderRadius: SIZE / 2,
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colours.stage,
  },
  rim: { ...LENS, borderRadius: SIZE / 2, borderWidth: 3, borderColor: colours.onStage },
}));
