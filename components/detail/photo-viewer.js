import { useState } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../global/theme';
import { useKeys } from '../../global/use-keys';
import { photoLabel } from '../../global/wording';
import { placeIn } from '../../scanner/editing/mapping';
import EmptyState from '../basics/empty-state';
import IconButton from '../basics/icon-button';
import Spinner from '../basics/spinner';
import StoredImage from '../photos/stored-image';
import ZoomView from './zoom-view';

// Beyond this, a phone decodes the picture at the size of its view instead of in full.
const MOST_PIXELS_IN_FULL = 25e6;

// Without a margin, a white page would run into the white bars around it.
const MARGIN = 6;

function fitted(photo, frame) {
  const { width, height } = placeIn(frame, photo, MARGIN).box;
  return { width, height };
}

/** `onPrevious` and `onNext` are left out at the ends of the list. */
export default function PhotoViewer({ photo, onPrevious, onNext }) {
  const styles = useStyles();
  const [frame, setFrame] = useState(null);
  useKeys({ ArrowLeft: onPrevious, ArrowRight: onNext });

  function onLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0 && layout.height > 0)
      setFrame({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="photo-viewer" onLayout={onLayout} style={styles.stage}>
      {frame && (
        <ZoomView
          key={`${photo.id} ${frame.width} ${frame.height}`}
          frame={frame}
          content={fitted(photo, frame)}
          onSwipe={(step) => (step > 0 ? onNext : onPrevious)?.()}
        >
          <StoredImage
            testID="photo"
            name={photo.fileName}
            label={photoLabel(photo)}
            contentFit="contain"
            allowDownscaling={photo.width * photo.height > MOST_PIXELS_IN_FULL}
            whenOpening={<Spinner label="Opening the photo" />}
            whenMissing={
              <EmptyState icon="image-broken-variant" title="The image file is missing" />
            }
          />
        </ZoomView>
      )}
      {onPrevious && (
        <IconButton
          kind="overlay"
          icon="chevron-left"
          label="Previous photo"
          onPress={onPrevious}
          style={styles.previous}
        />
      )}
      {onNext && (
        <IconButton
          kind="overlay"
          icon="chevron-right"
          label="Next photo"
          onPress={onNext}
          style={styles.next}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colours.stage },
  previous: { position: 'absolute', left: 8, bottom: 8 },
  next: { position: 'absolute', right: 8, bottom: 8 },
}));
