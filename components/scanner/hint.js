import { View } from 'react-native';
import { PADDING, themedStyles } from '../../global/theme';
import Text from '../basics/text';

/** A few words over the foot of a picture, read aloud when they change. */
export default function Hint({ children }) {
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={styles.slot}>
      {children && (
        <View style={styles.pill}>
          <Text variant="detail" tone="onStage" centred maxFontSizeMultiplier={1.6}>
            {children}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  slot: {
    position: 'absolute',
    left: PADDING,
    right: PADDING,
    bottom: 12,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    maxWidth: 280,
    paddingHorizontal: PADDING,
    paddingVertical: 8,
    borderRadius: 20,
    backgroundColor: colours.card,
  },
}));
