import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLoaded } from '../../global/library';
import { PADDING } from '../../global/theme';
import { useKeys } from '../../global/use-keys';
import { counted } from '../../global/wording';
import { loadAlbum } from '../../photos/browse';
import Button from '../basics/button';
import FloatingButtons, { roomForButtons } from '../basics/floating-buttons';
import IconButton from '../basics/icon-button';
import Text from '../basics/text';
import PhotoGrid from './photo-grid';
import ReadingStatus from './reading-status';
import SelectionActions from './selection-actions';

const topicsOf = ({ favourites, tagId, untagged }) =>
  ['photos', favourites && 'favourites', (tagId || untagged) && 'tags'].filter(Boolean);

/** A set, in the order of choosing, that drops photos which have left the album. */
function useSelection(seqs) {
  const [chosen, setChosen] = useState(null);
  const selection = useMemo(() => {
    if (!chosen || !seqs?.length) return null;
    const present = new Set(seqs);
    return new Set([...chosen].filter((seq) => present.has(seq)));
  }, [chosen, seqs]);
  const toggle = useCallback(
    (seq) =>
      setChosen((before) => {
        const after = new Set(before);
        if (!after.delete(seq)) after.add(seq);
        return after;
      }),
    [],
  );
  if (chosen && !selection) setChosen(null);
  return { selection, setChosen, toggle };
}

/** An album's grid with its selection mode. `scope` must keep its identity between renders. */
export default function PhotoBrowser({ scope, whenEmpty, buttons = [], bottomInset = 0 }) {
  const navigation = useNavigation();
  const seqs = useLoaded(loadAlbum, scope, topicsOf(scope));
  const { selection, setChosen, toggle } = useSelection(seqs);
  const open = useCallback(
    (seq) => navigation.navigate('Photo', { scope, seq }),
    [navigation, scope],
  );
  const endSelection = () => setChosen(null);
  useKeys({ Back: selection && endSelection });

  if (!seqs) return null;
  if (seqs.length === 0) return whenEmpty;
  return (
    <View style={styles.browser}>
      {selection ? (
        <View style={styles.countBar}>
          <IconButton icon="close" label="Cancel selection" onPress={endSelection} />
          <Text variant="heading" aria-live="polite" style={styles.count}>
            {selection.size.toLocaleString('en')} selected
          </Text>
          <Button
            title="Select all"
            kind="plain"
            onPress={() => setChosen(new Set([...selection, ...seqs]))}
          />
        </View>
      ) : (
        <View style={[styles.countBar, styles.resting]}>
          <View style={[styles.count, styles.summary]}>
            <Text variant="detail">{counted(seqs.length, 'photo')}</Text>
            <ReadingStatus scope={scope} describe={(count) => `Reading text… ${count} left`} />
          </View>
          <Button title="Select" kind="plain" onPress={() => setChosen(new Set())} />
        </View>
      )}
      <PhotoGrid
        scope={scope}
        seqs={seqs}
        selection={selection}
        footRoom={roomForButtons(buttons.length) + bottomInset}
        onPress={selection ? toggle : open}
        onLongPress={toggle}
      />
      {selection ? (
        <SelectionActions
          scope={scope}
          seqs={[...selection]}
          bottomInset={bottomInset}
          onDone={endSelection}
        />
      ) : (
        <FloatingButtons buttons={buttons} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1 },
  countBar: { flexDirection: 'row', alignItems: 'center', padding: 4 },
  resting: { paddingLeft: PADDING },
  count: { flex: 1 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
});
