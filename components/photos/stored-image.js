import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { openForDisplay } from '../../device/pictures';
import { themedStyles } from '../../global/theme';
import Icon from '../basics/icon';

function useDisplayUri(name) {
  const [opened, setOpened] = useState({});
  useEffect(() => {
    let isWanted = true;
    const opening = openForDisplay(name).catch(() => null);
    opening.then((file) => isWanted && setOpened({ name, uri: file?.uri, isMissing: !file }));
    return () => {
      isWanted = false;
      opening.then((file) => file?.close());
    };
  }, [name]);
  const onError = () => setOpened({ name, isMissing: true });
  return opened.name === name ? { ...opened, onError } : {};
}

/** A library file filling its parent, on paper so that dark text on a transparent ground shows. */
export default function StoredImage({ name, label = '', whenOpening, whenMissing, ...props }) {
  const styles = useStyles();
  const { uri, isMissing, onError } = useDisplayUri(name);
  const [loadedUri, setLoadedUri] = useState(null);
  if (isMissing) {
    return (
      <View style={styles.missing}>{whenMissing ?? <Icon name="image-broken-variant" />}</View>
    );
  }
  if (!uri) return whenOpening;
  return (
    <Image
      source={{ uri }}
      // A disk cache would keep copies of deleted and locked photos.
      cachePolicy="memory"
      accessibilityLabel={label}
      draggable={false}
      onLoad={() => setLoadedUri(uri)}
      onError={onError}
      style={[StyleSheet.absoluteFill, loadedUri === uri && styles.paper]}
      {...props}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  paper: { backgroundColor: colours.paper },
  missing: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.disc,
  },
}));
