import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';
import { COLUMN, PADDING } from '../../global/theme';
import { useSearch } from '../../global/use-search';
import EmptyState from '../basics/empty-state';
import ResultRow from './result-row';

export default function SearchResults({ scope, criteria, bottomInset = 0, onOpen }) {
  const navigation = useNavigation();
  const { results, loadMore } = useSearch({ ...criteria, ...scope });
  if (!results) return null;
  if (results.items.length === 0) {
    return (
      <EmptyState
        icon="image-search-outline"
        title="No photos match"
        hint="Try fewer or shorter words. Text in non-Latin scripts, such as Chinese, Arabic or Russian, is not read from photos and cannot be searched."
      />
    );
  }

  function open(seq) {
    const { items, ...paging } = results;
    onOpen?.();
    navigation.navigate('Photo', {
      scope,
      seq,
      found: { ...paging, seqs: items.map((item) => item.seq) },
    });
  }

  return (
    <FlatList
      key={JSON.stringify(results.criteria)}
      data={results.items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <ResultRow result={item} onPress={() => open(item.seq)} />}
      onEndReached={loadMore}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[styles.list, { paddingBottom: PADDING + bottomInset }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { ...COLUMN, paddingHorizontal: PADDING, paddingTop: 4 },
});
