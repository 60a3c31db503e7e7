import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { PADDING } from '../../global/theme';
import { placeIn, turnedSize } from '../../scanner/editing/mapping';
import Picture from './picture';

const TURN = { duration: 220 };
const FILL = { width: '100%', height: '100%' };

/** The finished page on a stage of `size`. A turn moves the view, so it waits for no pixels. */
export default function PagePreview({ size, preview, quarterTurns }) {
  const upright = placeIn(size, preview, PADDING);
  const scale = placeIn(size, turnedSize(preview, quarterTurns), PADDING).scale / upright.scale;
  const turning = useAnimatedStyle(() => ({
    transform: [
      { rotate: withTiming(`${quarterTurns * 90}deg`, TURN) },
      { scale: withTiming(scale, TURN) },
    ],
  }));
  return (
    <Animated.View testID="page-preview" style={[{ position: 'absolute' }, upright.box, turning]}>
      <Picture uri={preview.uri} label="Scanned page" style={FILL} />
    </Animated.View>
  );
}
