import { useNavigation } from '@react-navigation/native';
import { hasBiometrics } from '../../device/biometrics';
import { useLibrary, useLoaded, useSettings } from '../../global/library';
import { useAttempt } from '../../global/use-task';
import Row from '../basics/row';
import { ChoiceRow, SwitchRow } from '../basics/setting-rows';

const TIMEOUTS = [
  ['Immediately', 0],
  ['1 min', 60],
  ['5 min', 300],
];

export default function LockSettings() {
  const library = useLibrary();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { lockEnabled, biometricEnabled, autoLockSeconds } = useSettings();
  const canUseBiometrics = useLoaded(hasBiometrics, null, []) || biometricEnabled;
  const save = (values) => attempt(() => library.saveSettings(values));
  const askFor = (purpose) => navigation.navigate('Passcode', { purpose });

  return (
    <>
      <SwitchRow
        icon="lock-outline"
        title="Passcode lock"
        subtitle="Hides your photos from others. It does not encrypt them."
        isOn={lockEnabled}
        onPress={() => askFor(lockEnabled ? 'remove' : 'set')}
      />
      {lockEnabled && canUseBiometrics && (
        <SwitchRow
          icon="fingerprint"
          title="Face or fingerprint"
          subtitle="Unlock without typing the passcode"
          isOn={biometricEnabled}
          onPress={() =>
            biometricEnabled ? save({ biometricEnabled: false }) : askFor('biometrics')
          }
        />
      )}
      {lockEnabled && (
        <>
          <ChoiceRow
            icon="timer-outline"
            title="Auto-lock"
            subtitle="After you leave the app"
            options={TIMEOUTS}
            value={autoLockSeconds}
            onChoose={(seconds) => save({ autoLockSeconds: seconds })}
          />
          <Row
            icon="form-textbox-password"
            title="Change passcode"
            onPress={() => askFor('change')}
          />
        </>
      )}
    </>
  );
}
