import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SWIPE_DISTANCE = 60;
const DOUBLE_TAP_SCALE = 2.5;

/**
 * Shows `children`, of size `content`, in the middle of `frame`. Pinch or double tap zooms; a drag
 * moves the zoomed content, and otherwise calls `onSwipe` with 1 for the next or -1 for the previous.
 */
export default function ZoomView({ frame, content, onSwipe, children }) {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const isPinched = useSharedValue(false);
  // A long screenshot must at least be able to fill the frame.
  const fillScale = Math.max(frame.width / content.width, frame.height / content.height);

  function place(newScale, newX, newY, ease) {
    'worklet';
    const slackX = Math.max(0, (content.width * newScale - frame.width) / 2);
    const slackY = Math.max(0, (content.height * newScale - frame.height) / 2);
    const reach = (value) => (ease ? withTiming(value) : value);
    scale.set(reach(newScale));
    x.set(reach(clamp(newX, -slackX, slackX)));
    y.set(reach(clamp(newY, -slackY, slackY)));
  }

  function zoomAround(pointX, pointY, wanted, ease) {
    'worklet';
    const newScale = clamp(wanted, 1, 6 * fillScale);
    const growth = newScale / scale.get();
    const anchorX = pointX - frame.width / 2;
    const anchorY = pointY - frame.height / 2;
    place(
      newScale,
      anchorX + (x.get() - anchorX) * growth,
      anchorY + (y.get() - anchorY) * growth,
      ease,
    );
  }

  const pinch = usePinchGesture({
    onUpdate: (event) => {
      'worklet';
      isPinched.set(true);
      zoomAround(event.focalX, event.focalY, scale.get() * event.scaleChange, false);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: (event) => {
      'worklet';
      zoomAround(
        event.x,
        event.y,
        scale.get() > 1 ? 1 : Math.max(DOUBLE_TAP_SCALE, fillScale),
        true,
      );
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onBegin: () => {
      'worklet';
      isPinched.set(false);
    },
    onUpdate: (event) => {
      'worklet';
      if (scale.get() > 1)
        place(scale.get(), x.get() + event.changeX, y.get() + event.changeY, false);
      else x.set(x.get() + event.changeX);
    },
    onDeactivate: (event) => {
      'worklet';
      if (scale.get() > 1) return;
      const isSwipe = !isPinched.get() && Math.abs(event.translationX) > SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, event.translationX < 0 ? 1 : -1);
      place(1, 0, 0, true);
    },
  });
  const gestures = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomed = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={gestures}>
      <View testID="zoom-view" collapsable={false} style={styles.frame}>
        <Animated.View style={[content, styles.content, zoomed]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  content: { pointerEvents: 'none' },
});
