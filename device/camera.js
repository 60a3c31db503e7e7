import { Camera, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { onErrand } from './errands';
import { discard } from './files';
import { withImage } from './manipulator';
import { squareOf } from './picture-sizes';
import { pictureAt } from './pixels';
import { LARGEST_SIDE, PHOTOGRAPHIC } from './pixels-formats';

const IS_ANDROID = Platform.OS === 'android';
const START_MS = 10_000;
// Android decodes every sample at this size, and iOS's default, "Photo", is already 4:3.
const SIZING = IS_ANDROID ? { ratio: '4:3', pictureSize: '3264x2448' } : {};

/** iOS crops a still to the preview's shape and Android does not, so both take the sensor's. */
export const USUAL_SHAPE = { width: 3, height: 4 };

/** What to say where "Open settings" cannot open them. */
export const SETTINGS_ADVICE = null;

export const isCameraAllowed = async () => (await Camera.getCameraPermissionsAsync()).granted;

export const askForCamera = async () =>
  (await isCameraAllowed()) || (await onErrand(Camera.requestCameraPermissionsAsync)).granted;

/**
 * A still as the preview shows it, as `{ uri, frame }`. Android turns stills by the phone's tilt,
 * which is anyone's guess above a table. With `exif` it leaves them as the sensor lies, a quarter
 * turn from the portrait preview.
 */
async function takeStill(view, maxSide, quality) {
  const options = { pictureRef: true, shutterSound: false, exif: IS_ANDROID, quality };
  const still = await view.takePictureAsync(options);
  if (!still?.release) throw new Error('The camera returned no picture');
  try {
    const edit = (context) => IS_ANDROID && still.width > still.height && context.rotate(90);
    const { uri } = await withImage(still, { limit: squareOf(maxSide), edit }, (image) =>
      image.saveAsync({ format: 'jpeg', compress: PHOTOGRAPHIC.quality }),
    );
    return await pictureAt(uri);
  } finally {
    still.release();
  }
}

const cameraOf = (view) => ({
  shape: USUAL_SHAPE,
  hasTorch: true,
  capture: () => takeStill(view, LARGEST_SIDE, 1),
  async sample(side) {
    const { uri, frame } = await takeStill(view, side, 0.5);
    discard(uri);
    return frame;
  },
});

/**
 * The rear camera's picture, filling its parent. `onReady` gets `{ shape, hasTorch, sample(side),
 * capture() }`, and `onFault` gets 'denied', 'missing' or 'failed'.
 */
export function CameraPreview({ isTorchOn, onReady, onFault }) {
  const view = useRef(null);
  const [isReady, setReady] = useState(false);

  // A camera that another app holds sends neither event.
  const giveUp = useEffectEvent(() => onFault('failed'));
  useEffect(() => {
    if (isReady) return;
    const timer = setTimeout(() => giveUp(), START_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  function onCameraReady() {
    setReady(true);
    onReady(cameraOf(view.current));
  }

  return (
    <CameraView
      ref={view}
      facing="back"
      animateShutter={false}
      enableTorch={isTorchOn}
      onCameraReady={onCameraReady}
      onMountError={() => onFault('failed')}
      style={StyleSheet.absoluteFill}
      {...SIZING}
    />
  );
}
