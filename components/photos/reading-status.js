import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLoaded } from '../../global/library';
import { useColours } from '../../global/theme';
import { loadUnreadCount } from '../../photos/browse';
import Text from '../basics/text';

/** Shown while photos wait to be read; `describe` words their count. */
export default function ReadingStatus({ scope, describe, style }) {
  const colours = useColours();
  const count = useLoaded(loadUnreadCount, scope, ['photos', 'text', 'reading']);
  if (!count) return null;
  return (
    <View testID="reading-status" style={[styles.status, style]}>
      <ActivityIndicator aria-hidden color={colours.accent} style={styles.spinner} />
      <Text variant="detail" style={styles.words}>
        {describe(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 4 },
  spinner: { transform: [{ scale: 0.7 }] },
  words: { flexShrink: 1 },
});
