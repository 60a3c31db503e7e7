import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColours } from '../../global/theme';

/** Turns in the middle of its parent. */
export default function Spinner({ label }) {
  const { accent } = useColours();
  return <ActivityIndicator size="large" color={accent} aria-label={label} style={styles.middle} />;
}

const styles = StyleSheet.create({
  middle: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
