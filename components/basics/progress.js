import { View } from 'react-native';
import { themedStyles } from '../../global/theme';
import Text from './text';

/** `fraction` runs from 0 to 1. */
export default function Progress({ label, fraction, tone, style }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.progress, style]}
    >
      <Text variant="detail" tone={tone}>
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  progress: { gap: 6 },
  track: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: colours.border },
  fill: { height: 4, backgroundColor: colours.accent },
}));
