import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CameraPreview, USUAL_SHAPE } from '../../device/camera';
import { discard } from '../../device/files';
import { useLibrary, useSettings } from '../../global/library';
import { useNotify } from '../../global/notices';
import { useLiveOutline } from '../../global/scanner/use-live-outline';
import { useAttempt, useTask } from '../../global/use-task';
import { explainFailure, Refusal } from '../../photos/failures';
import { placeIn } from '../../scanner/editing/mapping';
import { createShutter } from '../../scanner/live/shutter';
import IconButton from '../basics/icon-button';
import CameraControls from './camera-controls';
import Hint from './hint';
import LiveOutline from './live-outline';
import Stage from './stage';
import Step from './step';

const NOT_TAKEN = 'The camera could not take the picture. Try again.';

function hintFor({ isCapturing, isWatching, outline, isOverdue }) {
  if (isCapturing) return 'Hold still…';
  // A hint would cover the foot of a page, so the title says that one is found.
  if (!isWatching || outline) return null;
  return isOverdue ? 'No edges yet. Try a darker surface, or capture anyway.' : 'Point at a page';
}

/** The running camera. `onStall` and `onFailedCapture` ask for a fresh one. */
export default function LiveCamera(props) {
  const { exit, torch, canSample, onPicture, onChoose, onFault, onStall, onFailedCapture } = props;
  const library = useLibrary();
  const notify = useNotify();
  const attempt = useAttempt();
  const { liveOutline } = useSettings();
  const [shutter] = useState(() => createShutter((late) => discard(late.uri)));
  const [camera, setCamera] = useState(null);
  const { run, isBusy: isCapturing } = useTask(notify);
  const isWatching = Boolean(camera) && liveOutline && canSample && !isCapturing;
  const { outline, isOverdue } = useLiveOutline(shutter, isWatching, onStall);

  function onReady(readyCamera) {
    shutter.connect(readyCamera);
    setCamera(readyCamera);
  }

  async function capture() {
    const picture = await shutter.capture().catch(async (error) => {
      onFailedCapture();
      throw new Refusal(await explainFailure(error, NOT_TAKEN));
    });
    onPicture(picture);
  }

  const title = outline && liveOutline ? 'Page found' : 'Scan';
  const isLit = torch.isOn && Boolean(camera?.hasTorch);
  const torchButton = (
    <IconButton
      icon={isLit ? 'flashlight' : 'flashlight-off'}
      label="Torch"
      role="switch"
      aria-checked={isLit}
      tone={isLit ? 'highlight' : 'onStage'}
      disabled={!camera?.hasTorch}
      onPress={torch.toggle}
    />
  );
  const controls = (
    <CameraControls
      isCapturing={isCapturing}
      hasOutline={liveOutline}
      onCapture={() => run(capture)}
      onChoose={onChoose}
      onToggleOutline={() => attempt(() => library.saveSettings({ liveOutline: !liveOutline }))}
    />
  );
  return (
    <Step title={title} exit={exit} tool={torchButton} footer={controls}>
      <Stage>
        {(size) => {
          const { box } = placeIn(size, camera?.shape ?? USUAL_SHAPE);
          return (
            <>
              <View style={[styles.viewfinder, box]}>
                <CameraPreview isTorchOn={isLit} onReady={onReady} onFault={onFault} />
                {liveOutline && <LiveOutline outline={outline} view={box} />}
              </View>
              <Hint>{hintFor({ isCapturing, isWatching, outline, isOverdue })}</Hint>
            </>
          );
        }}
      </Stage>
    </Step>
  );
}

const styles = StyleSheet.create({ viewfinder: { position: 'absolute' } });
