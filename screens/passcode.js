import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import ConfirmDialog from '../components/basics/confirm-dialog';
import NewPasscode from '../components/lock/new-passcode';
import UnlockPrompt from '../components/lock/unlock-prompt';
import { useLibrary } from '../global/library';
import { useNotify } from '../global/notices';
import { useAttempt } from '../global/use-task';
import { LOCKED_NOTICE } from '../global/wording';
import { setLocked } from '../lock/locked-photos';
import { setPasscode, turnLockOff } from '../lock/passcode';

/**
 * `purpose` is 'set', 'change', 'remove' or 'biometrics'; all but the first need the current code.
 * `lockSeq` is a photo to lock once there is a passcode.
 */
export default function Passcode({ navigation, route }) {
  const { purpose, lockSeq } = route.params;
  const library = useLibrary();
  const notify = useNotify();
  const attempt = useAttempt();
  const [isAllowed, setAllowed] = useState(!library.settings.lockEnabled);

  async function save(code) {
    await setPasscode(library, code);
    navigation.goBack();
    if (!lockSeq) return notify('Passcode saved');
    await attempt(async () => {
      await setLocked(library, lockSeq, true);
      notify(LOCKED_NOTICE);
    });
  }

  async function enableBiometrics() {
    await attempt(() => library.saveSettings({ biometricEnabled: true }));
    navigation.goBack();
  }

  function step() {
    if (!isAllowed) {
      const onUnlock = purpose === 'biometrics' ? enableBiometrics : () => setAllowed(true);
      return <UnlockPrompt title="Enter your current passcode" onUnlock={onUnlock} />;
    }
    if (purpose !== 'remove') {
      return <NewPasscode hint={lockSeq && 'Locking a photo needs one.'} onChosen={save} />;
    }
    return (
      <ConfirmDialog
        title="Turn the lock off?"
        message="Photos in the Locked folder will become visible in the Library again."
        action="Turn off"
        onConfirm={() => turnLockOff(library)}
        onClose={navigation.goBack}
      />
    );
  }

  return (
    <SafeAreaView edges={['bottom']} style={styles.screen}>
      {step()}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
