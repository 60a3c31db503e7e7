import DataLoader from 'dataloader';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, VirtualizedList } from 'react-native';
import { useLibrary, useLoaded } from '../../global/library';
import { PADDING } from '../../global/theme';
import { loadTiles } from '../../photos/browse';
import PhotoTile from './photo-tile';

const GAP = 4;
const FEWEST_COLUMNS = 3;
const WIDEST_TILE = 190;

function GridRow({ seqs, load, selection, ...tileProps }) {
  const tiles = useLoaded(load, seqs, ['photos', 'favourites']);
  return (
    <View style={styles.row}>
      {seqs.map((seq) => (
        <PhotoTile
          key={seq}
          tile={tiles?.find((tile) => tile?.seq === seq)}
          isSelected={selection?.has(seq)}
          {...tileProps}
        />
      ))}
    </View>
  );
}

/** Holds only the `seqs` of a long list. The rows in view fetch their tiles, in one query. */
export default function PhotoGrid({ scope, seqs, footRoom, ...rowProps }) {
  const library = useLibrary();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const load = useMemo(() => {
    const fetchTiles = (asked) => loadTiles(library, { scope, seqs: asked });
    const loader = new DataLoader(fetchTiles, { cache: false });
    return (_, asked) => Promise.all(asked.map((seq) => loader.load(seq)));
  }, [library, scope]);

  const inner = width - 2 * PADDING + GAP;
  const columns = Math.max(FEWEST_COLUMNS, Math.ceil(inner / WIDEST_TILE));
  const pitch = inner / columns;

  return (
    <VirtualizedList
      testID="photo-grid"
      data={seqs}
      getItemCount={() => Math.ceil(seqs.length / columns)}
      getItem={(_, row) => seqs.slice(row * columns, (row + 1) * columns)}
      getItemLayout={(_, index) => ({ index, length: pitch, offset: index * pitch })}
      keyExtractor={(_, row) => String(row)}
      renderItem={({ item }) => (
        <GridRow seqs={item} side={pitch - GAP} load={load} {...rowProps} />
      )}
      initialNumToRender={Math.ceil(window.height / pitch)}
      windowSize={5}
      // Measured on the content, which leaves out a desktop's scroll bar. Hidden, it measures 0.
      onContentSizeChange={(measured) => measured > 0 && setWidth(measured)}
      contentContainerStyle={{ paddingBottom: footRoom }}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP, paddingLeft: PADDING, paddingBottom: GAP },
});
