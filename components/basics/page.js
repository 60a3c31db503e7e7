import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, PADDING } from '../../global/theme';

/** A scrolling column of cards. It lets taps through to its dialogs while the keyboard is up. */
export default function Page({ children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, { paddingBottom: bottom + PADDING }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { ...COLUMN, padding: PADDING, gap: 10 },
});
