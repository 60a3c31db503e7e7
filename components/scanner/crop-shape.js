import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColours } from '../../global/theme';
import { fullFrame } from '../../scanner/geometry';
import { closedPath } from './paths';

/** The crop's outline in a view of `size`, with all that it leaves out dimmed by `shade`. */
export default function CropShape({ size: { width, height }, points, shade }) {
  const { accent, stage } = useColours();
  const crop = closedPath(points);
  const outside = closedPath(fullFrame(width, height)) + crop;
  return (
    <Svg width={width} height={height} aria-hidden style={styles.shape}>
      <Path d={outside} fill={stage} fillOpacity={shade} fillRule="evenodd" />
      <Path d={crop} fill="none" stroke={accent} strokeWidth={2} strokeLinejoin="round" />
    </Svg>
  );
}

const styles = StyleSheet.create({ shape: { position: 'absolute', pointerEvents: 'none' } });
