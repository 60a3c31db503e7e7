import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { coverInAppSwitcher } from '../../device/switcher-cover';
import { useSettings } from '../../global/library';
import { useLock } from '../../global/lock';
import { useKeys } from '../../global/use-keys';
import Covered from './covered';
import UnlockPrompt from './unlock-prompt';

function LockScreen() {
  const { setAppLocked } = useLock();
  // Otherwise the back button would steer the screens behind the lock.
  useKeys({ Back: () => BackHandler.exitApp() });
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <UnlockPrompt title="Enter passcode" offersBiometrics onUnlock={() => setAppLocked(false)} />
    </SafeAreaView>
  );
}

export default function AppLock({ children }) {
  const { isAppLocked } = useLock();
  const { lockEnabled } = useSettings();

  useEffect(() => {
    coverInAppSwitcher(lockEnabled);
  }, [lockEnabled]);

  return <Covered cover={isAppLocked && <LockScreen />}>{children}</Covered>;
}
