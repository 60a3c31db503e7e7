import { useState } from 'react';
import { useNotify } from '../../global/notices';
import { useCameraAccess } from '../../global/scanner/use-camera-access';
import { useTask } from '../../global/use-task';
import { choosePicture } from '../../photos/scan';
import Spinner from '../basics/spinner';
import CameraFault from './camera-fault';
import LiveCamera from './live-camera';
import Step from './step';

// A camera that keeps stalling on samples is left in peace for the capture.
const MOST_STALLS = 2;

/** Gets a picture for `onPicture`, from the camera or from the device. */
export default function CameraStep({ torch, onPicture, onClose }) {
  const { state, reportFault, retry } = useCameraAccess();
  const { run, isBusy: isChoosing } = useTask(useNotify());
  const [stalls, setStalls] = useState(0);
  const [failures, setFailures] = useState(0);
  const exit = { icon: 'close', label: 'Close scanner', onPress: onClose };

  const choose = () =>
    run(async () => {
      const picture = await choosePicture();
      if (picture) onPicture(picture);
    });

  if (state === 'on' && !isChoosing) {
    return (
      <LiveCamera
        key={stalls + failures}
        exit={exit}
        torch={torch}
        canSample={stalls < MOST_STALLS}
        onPicture={onPicture}
        onChoose={choose}
        onFault={reportFault}
        onStall={() => setStalls((count) => count + 1)}
        onFailedCapture={() => setFailures((count) => count + 1)}
      />
    );
  }
  return (
    <Step title="Scan" exit={exit}>
      {isChoosing && <Spinner label="Opening the photo" />}
      {!isChoosing && state !== 'waiting' && (
        <CameraFault fault={state} onRetry={retry} onChoose={choose} />
      )}
    </Step>
  );
}
