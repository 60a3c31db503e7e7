import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, PADDING } from '../../global/theme';

/** A scrolling column of cards that ends clear of the home bar. */
export default function Page({ children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={[styles.column, { paddingBottom: bottom + PADDING }]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { ...COLUMN, padding: PADDING, gap: 10 },
});
