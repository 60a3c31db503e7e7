import { SafeAreaView } from 'react-native-safe-area-context';
import { useLock } from '../../global/lock';
import Covered from './covered';
import UnlockPrompt from './unlock-prompt';

/** Wraps every screen of the Locked folder, which shows only while the folder is open. */
export default function FolderGate({ children }) {
  const { isFolderOpen, setFolderOpen } = useLock();

  const prompt = (
    <SafeAreaView edges={['bottom']} style={{ flex: 1 }}>
      <UnlockPrompt title="Enter passcode" offersBiometrics onUnlock={() => setFolderOpen(true)} />
    </SafeAreaView>
  );
  return <Covered cover={!isFolderOpen && prompt}>{children}</Covered>;
}
