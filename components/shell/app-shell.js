import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ImportProvider } from '../../global/imports';
import { LibraryContext, useSettings } from '../../global/library';
import { LockProvider } from '../../global/lock';
import { TITLE_FONT } from '../../global/theme';
import { useOpenedLibrary } from '../../global/use-opened-library';
import { useReadingQueue } from '../../global/use-reading-queue';
import { useScrubbing } from '../../global/use-scrubbing';
import EmptyState from '../basics/empty-state';
import AppLock from '../lock/app-lock';
import Failure, { FailureBoundary } from './failure';
import Notices from './notices';
import Themed from './themed';

const FONTS = {
  ...MaterialCommunityIcons.font,
  [TITLE_FONT]: require('../../assets/fonts/Poppins-SemiBold.ttf'),
};

function BackgroundWork({ children }) {
  useReadingQueue();
  useScrubbing();
  return <ImportProvider>{children}</ImportProvider>;
}

function OpenLibrary({ erase, children }) {
  return (
    <Themed choice={useSettings().theme}>
      <LockProvider erase={erase}>
        <AppLock>
          <Notices>
            <BackgroundWork>
              <FailureBoundary>{children}</FailureBoundary>
            </BackgroundWork>
          </Notices>
        </AppLock>
      </LockProvider>
    </Themed>
  );
}

function Launch({ children }) {
  const [hasFonts, fontError] = useFonts(FONTS);
  const { library, isOpenElsewhere, problem, retry, erase } = useOpenedLibrary();
  if (!hasFonts && !fontError) return null;
  if (library) {
    return (
      <LibraryContext value={library}>
        <OpenLibrary erase={erase}>{children}</OpenLibrary>
      </LibraryContext>
    );
  }
  if (!isOpenElsewhere && !problem) return null;
  return (
    <Themed>
      {problem ? (
        <Failure title="The library could not be opened" cause={problem} onRetry={retry} />
      ) : (
        <EmptyState
          icon="tab"
          title="Already open in another tab"
          hint="Only one tab can use your library at a time. Close the other tab and this one carries on."
        />
      )}
    </Themed>
  );
}

/** Opens the library, then shows `children` inside the theme, the lock and the notices. */
export default function AppShell({ children }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Launch>{children}</Launch>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
