import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useLoaded } from '../../global/library';
import { PADDING } from '../../global/theme';
import { loadTiles } from '../../photos/browse';
import PhotoTile from './photo-tile';

const GAP = 4;
const FEWEST_COLUMNS = 3;
const WIDEST_TILE = 190;
const ROWS_IN_A_STEP = 3;

/**
 * Draws only the tiles within a screen of the view, so a long list costs no more than a short one.
 * They are placed one by one, not in rows, and so keep their pictures when an import shifts them.
 */
export default function PhotoGrid({ scope, seqs, selection, footRoom, onPress, onLongPress }) {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const [scrolled, setScrolled] = useState(0);

  const inner = width - 2 * PADDING + GAP;
  const columns = Math.max(FEWEST_COLUMNS, Math.ceil(inner / WIDEST_TILE));
  const pitch = inner / columns;
  const step = pitch * ROWS_IN_A_STEP;
  const height = Math.ceil(seqs.length / columns) * pitch;
  const indexAt = (y) => Math.max(0, Math.floor(y / pitch)) * columns;
  const top = Math.min(scrolled, height);
  const first = indexAt(top - window.height);
  const drawn = seqs.slice(first, indexAt(top + step + 1.5 * window.height));
  const tiles = useLoaded(loadTiles, { scope, seqs: drawn }, ['photos', 'favourites']);

  return (
    <ScrollView
      testID="photo-grid"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) =>
        setScrolled(Math.floor(nativeEvent.contentOffset.y / step) * step)
      }
      // Measured on the content, which leaves out a desktop's scroll bar. Hidden, it measures 0.
      onContentSizeChange={(measured) => measured > 0 && setWidth(measured)}
    >
      <View style={{ height: height + footRoom }}>
        {drawn.map((seq, offset) => (
          <PhotoTile
            key={seq}
            seq={seq}
            {...tiles?.get(seq)}
            left={PADDING + (offset % columns) * pitch}
            top={Math.floor((first + offset) / columns) * pitch}
            side={pitch - GAP}
            isSelected={selection?.has(seq)}
            onPress={onPress}
            onLongPress={onLongPress}
          />
        ))}
      </View>
    </ScrollView>
  );
}
