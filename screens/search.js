import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReadingStatus from '../components/photos/reading-status';
import RecentSearches from '../components/search/recent-searches';
import SearchBar from '../components/search/search-bar';
import SearchFilters from '../components/search/search-filters';
import SearchResults from '../components/search/search-results';
import { useLibrary, useLoaded } from '../global/library';
import { COLUMN, PADDING } from '../global/theme';
import { useSettledText } from '../global/use-search';
import { useAttempt } from '../global/use-task';
import { counted } from '../global/wording';
import { OPEN_PHOTOS } from '../photos/browse';
import { rememberSearch } from '../photos/recent-searches';
import { loadTags } from '../photos/tags';

export default function Search() {
  const library = useLibrary();
  const attempt = useAttempt();
  const tags = useLoaded(loadTags, null, ['tags']) ?? [];
  const [typed, setTyped] = useState('');
  const [query, settle] = useSettledText(typed);
  const [chosen, setFilters] = useState({});
  // A tag that has been deleted must not go on filtering unseen.
  const filters = { ...chosen, tagId: tags.find((tag) => tag.id === chosen.tagId)?.id };
  const isSearching = query.trim() !== '' || Object.values(filters).some(Boolean);
  const remember = (text) => attempt(() => rememberSearch(library, text));

  function submit(text) {
    setTyped(text);
    settle(text);
    remember(text);
  }

  return (
    <View style={styles.screen}>
      <View style={styles.controls}>
        <SearchBar
          label="Search photos"
          query={typed}
          onChange={setTyped}
          onSubmit={() => submit(typed)}
        />
        <SearchFilters tags={tags} filters={filters} onChange={setFilters} />
        <ReadingStatus
          scope={OPEN_PHOTOS}
          describe={(count) => `${counted(count, 'photo')} still to be read`}
        />
      </View>
      {isSearching ? (
        <SearchResults
          scope={OPEN_PHOTOS}
          criteria={{ query, ...filters }}
          onOpen={() => remember(query)}
        />
      ) : (
        <RecentSearches onChoose={submit} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: { ...COLUMN, padding: PADDING, paddingBottom: 4, gap: 6 },
});
