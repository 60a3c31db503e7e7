import { Image } from 'expo-image';
import { ScrollView, View } from 'react-native';
import { useLoaded } from '../../global/library';
import { useNotify } from '../../global/notices';
import { PADDING, RADIUS, themedStyles } from '../../global/theme';
import { useAppState } from '../../global/use-app-state';
import { useTask } from '../../global/use-task';
import { loadScreenshots, shareScreenshot } from '../../photos/screenshots';
import Text from '../basics/text';
import Touchable from '../basics/touchable';

// A gallery that cannot be read hides the strip, as a missing permission does.
const loadOrHide = (library) => loadScreenshots(library).catch(() => []);

export default function ScreenshotStrip() {
  const styles = useStyles();
  const { run } = useTask(useNotify());
  // Taking a screenshot or returning from elsewhere changes the app's state, and so reloads.
  const screenshots = useLoaded(loadOrHide, useAppState(), ['photos']);
  if (!screenshots?.length) return null;
  return (
    <View style={styles.strip}>
      <Text variant="heading" role="heading" style={styles.heading}>
        Recent screenshots
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {screenshots.map((screenshot, index) => (
          <Touchable
            key={screenshot.uri}
            label={`Share screenshot ${index + 1}`}
            onPress={() => run(() => shareScreenshot(screenshot))}
          >
            <Image source={{ uri: screenshot.uri }} cachePolicy="memory" style={styles.picture} />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { paddingTop: 12, gap: 6 },
  heading: { paddingHorizontal: PADDING },
  row: { paddingHorizontal: PADDING, gap: 8 },
  picture: { width: 56, height: 80, borderRadius: RADIUS, backgroundColor: colours.border },
}));
