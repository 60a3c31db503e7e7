import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import IconButton from '../components/basics/icon-button';
import Page from '../components/basics/page';
import Text from '../components/basics/text';
import Annotations from '../components/detail/annotations';
import PhotoActions from '../components/detail/photo-actions';
import PhotoViewer from '../components/detail/photo-viewer';
import TextSection from '../components/detail/text-section';
import { useIsCovered } from '../global/covered';
import { useLoaded } from '../global/library';
import { useNeighbours } from '../global/use-neighbours';
import { byteSize, dateAndTime } from '../global/wording';
import { loadPhoto } from '../photos/browse';

const SIDE_BY_SIDE_FROM = 800;
const TOPICS = ['photos', 'favourites', 'tags', 'text', 'reading'];

const loadWithSeq = async (library, request) => ({
  ...request,
  photo: await loadPhoto(library, request),
});

const factsOf = ({ takenAt, importedAt, source, width, height, byteSize: bytes }) =>
  [
    // The camera's own clock time is shown, whatever zone the phone is in now.
    takenAt && `Taken ${dateAndTime(takenAt.slice(0, 19))}`,
    `${source === 'scan' ? 'Scanned' : 'Imported'} ${dateAndTime(importedAt)}`,
    `${width} × ${height} · ${byteSize(bytes)}`,
  ]
    .filter(Boolean)
    .join('\n');

export default function PhotoDetail({ navigation, route }) {
  const { scope, seq } = route.params;
  const { photo, seq: loadedSeq } = useLoaded(loadWithSeq, { scope, seq }, TOPICS) ?? {};
  const { previous, next, position, dropCurrent } = useNeighbours(route.params, seq);
  const [isEnlarged, setEnlarged] = useState(false);
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
  // The header is outside the folder's cover, and must not count the photos in it.
  const title = (!useIsCovered() && position) || 'Photo';
  const stepTo = (other) => other && (() => navigation.setParams({ seq: other }));

  // A photo that was deleted, locked or unlocked has left this list: its neighbour takes over.
  const hasLeft = photo === null && loadedSeq === seq;
  const moveOn = useEffectEvent(() => {
    dropCurrent();
    (stepTo(next ?? previous) ?? navigation.goBack)();
  });
  useEffect(() => {
    if (hasLeft) moveOn();
  }, [hasLeft, seq]);

  useEffect(() => {
    navigation.setOptions({
      title,
      headerRight: () => (
        <IconButton
          icon={isEnlarged ? 'arrow-collapse' : 'arrow-expand'}
          label={isEnlarged ? 'Show details' : 'Hide details'}
          onPress={() => setEnlarged(!isEnlarged)}
        />
      ),
    });
  }, [navigation, title, isEnlarged]);

  if (!photo) return null;
  return (
    <View style={[styles.screen, isWide && styles.sideBySide]}>
      <PhotoViewer photo={photo} onPrevious={stepTo(previous)} onNext={stepTo(next)} />
      {!isEnlarged && (
        <View key={photo.id} style={isWide ? styles.beside : styles.below}>
          <PhotoActions photo={photo} scope={scope} />
          <Page>
            <Annotations photo={photo} />
            <TextSection photo={photo} scope={scope} />
            <Text testID="photo-facts" variant="caption" centred>
              {factsOf(photo)}
            </Text>
          </Page>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  below: { flex: 1.1 },
  beside: { width: 380 },
});
