import { ScrollView, StyleSheet, View } from 'react-native';
import { useLibrary, useSettings } from '../../global/library';
import { COLUMN, PADDING, TOUCH } from '../../global/theme';
import { useAttempt } from '../../global/use-task';
import { clearSearches } from '../../photos/recent-searches';
import Button from '../basics/button';
import EmptyState from '../basics/empty-state';
import Icon from '../basics/icon';
import Text from '../basics/text';
import Touchable from '../basics/touchable';

export default function RecentSearches({ onChoose }) {
  const library = useLibrary();
  const attempt = useAttempt();
  const { recentSearches } = useSettings();
  if (recentSearches.length === 0) {
    return (
      <EmptyState
        icon="text-search"
        title="Find a photo by its words"
        hint="Type a word from the picture, or from its tags, note or link."
      />
    );
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    >
      <View style={styles.line}>
        <Text variant="heading" role="heading" style={styles.words}>
          Recent searches
        </Text>
        <Button
          title="Clear"
          label="Clear recent searches"
          kind="plain"
          onPress={() => attempt(() => clearSearches(library))}
        />
      </View>
      {recentSearches.map((query) => (
        <Touchable
          key={query}
          testID="recent-search"
          label={query}
          onPress={() => onChoose(query)}
          style={styles.line}
        >
          <Icon name="history" tone="secondary" />
          <Text numberOfLines={1} style={styles.words}>
            {query}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { ...COLUMN, paddingHorizontal: PADDING, paddingBottom: PADDING },
  line: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
