import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmptyState from '../components/basics/empty-state';
import PhotoBrowser from '../components/photos/photo-browser';
import SearchBar from '../components/search/search-bar';
import SearchResults from '../components/search/search-results';
import { useLock } from '../global/lock';
import { COLUMN, PADDING } from '../global/theme';
import { useSettledText } from '../global/use-search';
import { LOCKED_PHOTOS } from '../photos/browse';

export default function LockedFolder() {
  const { setFolderOpen } = useLock();
  const { bottom } = useSafeAreaInsets();
  const [typed, setTyped] = useState('');
  const [query, settle] = useSettledText(typed);

  useEffect(() => () => setFolderOpen(false), [setFolderOpen]);

  return (
    <View style={styles.screen}>
      <View style={styles.controls}>
        <SearchBar
          label="Search locked photos"
          query={typed}
          onChange={setTyped}
          onSubmit={() => settle(typed)}
        />
      </View>
      {query.trim() === '' ? (
        <PhotoBrowser
          scope={LOCKED_PHOTOS}
          bottomInset={bottom}
          whenEmpty={
            <EmptyState
              icon="lock-outline"
              title="No locked photos"
              hint="Open a photo and tap Lock to hide it from the rest of the app."
            />
          }
        />
      ) : (
        <SearchResults scope={LOCKED_PHOTOS} criteria={{ query }} bottomInset={bottom} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: { ...COLUMN, padding: PADDING, paddingBottom: 8 },
});
