import { StyleSheet, View } from 'react-native';
import Button from '../components/basics/button';
import EmptyState from '../components/basics/empty-state';
import ImportStatus from '../components/photos/import-status';
import PhotoBrowser from '../components/photos/photo-browser';
import ScreenshotStrip from '../components/photos/screenshot-strip';
import { useImports } from '../global/imports';
import { OPEN_PHOTOS } from '../photos/browse';

export default function Library({ navigation }) {
  const { choosePhotos } = useImports();
  const scan = { label: 'Scan', icon: 'line-scan', onPress: () => navigation.navigate('Scanner') };
  const importing = { label: 'Import', icon: 'image-plus', onPress: choosePhotos };
  return (
    <View style={styles.screen}>
      <ScreenshotStrip />
      <ImportStatus />
      <PhotoBrowser
        scope={OPEN_PHOTOS}
        buttons={[scan, importing]}
        whenEmpty={
          <EmptyState
            icon="image-multiple-outline"
            title="No photos yet"
            hint="Bring in photos or scan a page, then find them by the words in them. Everything stays on this device."
          >
            <Button title="Import" {...importing} />
            <Button title="Scan" kind="outlined" {...scan} />
          </EmptyState>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
