import { SETTINGS_ADVICE } from '../../device/camera';
import { openSystemSettings } from '../../device/links';
import { useNotify } from '../../global/notices';
import { useAttempt } from '../../global/use-task';
import Button from '../basics/button';
import EmptyState from '../basics/empty-state';

const WHY = 'The scanner needs the camera to photograph a page. Pictures stay on this device.';

const FAULTS = {
  denied: { title: 'Camera access is off', hint: [WHY, SETTINGS_ADVICE].join(' ').trim() },
  missing: { title: 'No camera found', hint: 'You can still scan a photo of a page.' },
  failed: {
    title: 'The camera did not start',
    hint: 'Another app may be using it, or this device may have none.',
  },
};

/** Says why there is no picture, and offers the ways on. */
export default function CameraFault({ fault, onRetry, onChoose }) {
  const notify = useNotify();
  const attempt = useAttempt();
  const isDenied = fault === 'denied';
  const openSettings = () =>
    SETTINGS_ADVICE ? notify(SETTINGS_ADVICE) : attempt(openSystemSettings);
  return (
    <EmptyState icon="camera-off-outline" {...FAULTS[fault]}>
      {isDenied && <Button title="Open settings" onPress={openSettings} />}
      <Button title="Choose a photo" kind={isDenied ? 'outlined' : 'filled'} onPress={onChoose} />
      {(!isDenied || SETTINGS_ADVICE) && (
        <Button title="Try again" kind="plain" onPress={onRetry} />
      )}
    </EmptyState>
  );
}
