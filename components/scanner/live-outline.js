import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useColours } from '../../global/theme';
import { placeIn } from '../../scanner/editing/mapping';
import { closedPath } from './paths';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const FADE = { duration: 160 };
const LONGEST_GLIDE_MS = 300;

/** Draws `outline` over a preview of size `view`, gliding from each sample to the next. */
export default function LiveOutline({ outline, view: { width, height } }) {
  const { accent } = useColours();
  const coordinates = useSharedValue(Array(8).fill(0));
  const opacity = useSharedValue(0);
  const movedAt = useRef(null);

  useEffect(() => {
    const before = movedAt.current;
    movedAt.current = outline ? Date.now() : null;
    if (!outline) return opacity.set(withTiming(0, FADE));

    const target = outline.corners.flatMap(placeIn({ width, height }, outline.size).toView);
    if (before) {
      // A glide as long as the last wait ends just as the next sample arrives.
      const duration = Math.min(movedAt.current - before, LONGEST_GLIDE_MS);
      coordinates.set(withTiming(target, { duration, easing: Easing.linear }));
    } else {
      coordinates.set(target);
      opacity.set(withTiming(1, FADE));
    }
  }, [outline, width, height, coordinates, opacity]);

  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const shape = useAnimatedProps(() => ({
    d: closedPath([0, 2, 4, 6].map((at) => coordinates.get().slice(at, at + 2))),
  }));

  return (
    <Animated.View testID="live-outline" aria-hidden style={[StyleSheet.absoluteFill, fading]}>
      <Svg width={width} height={height}>
        <AnimatedPath
          animatedProps={shape}
          fill={accent}
          fillOpacity={0.14}
          stroke={accent}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}
