// expo-camera's browser side films at 640 × 480, too coarse for print, and mirrors a webcam.
import { useEffect, useEffectEvent, useRef } from 'react';
import { LARGEST_SIDE } from './pixels-formats';
import { openBitmap } from './pixels.web';
import { drawnWithin, intoFrame } from './workers/canvas';

const FINEST = { facingMode: 'environment', width: LARGEST_SIDE, height: LARGEST_SIDE * 0.75 };
const FAULTS = { NotAllowedError: 'denied', NotFoundError: 'missing' };

export const USUAL_SHAPE = { width: 3, height: 4 };

export const SETTINGS_ADVICE =
  'In a browser, allow the camera from the icon beside the address, then try again.';

// The browser asks when the preview starts, and a refusal arrives there as a fault.
export const isCameraAllowed = async () => true;
export const askForCamera = isCameraAllowed;

async function openStream() {
  // A page that is not served securely is offered no devices at all.
  if (!navigator.mediaDevices) throw new DOMException('No camera', 'NotFoundError');
  return navigator.mediaDevices.getUserMedia({ video: { ...FINEST, resizeMode: 'none' } });
}

function stop(track) {
  // Chromium keeps a stopped track for a while, and through its handler the whole captured picture.
  track.onended = null;
  track.stop();
}

const trackOf = (video) => video.srcObject?.getVideoTracks()[0];
const hasTorch = (video) => Boolean(trackOf(video)?.getCapabilities?.().torch);

const nextFrame = (video) => new Promise((resolve) => video.requestVideoFrameCallback(resolve));

function cameraOf(video) {
  const size = () => ({ width: video.videoWidth, height: video.videoHeight });
  return {
    shape: size(),
    hasTorch: hasTorch(video),
    async capture() {
      // A camera's first frame can be announced before it can be copied.
      await nextFrame(video);
      return openBitmap(await createImageBitmap(video));
    },
    sample: async (side) => intoFrame(drawnWithin(video, size(), side)),
  };
}

export function CameraPreview({ isTorchOn, onReady, onFault }) {
  const video = useRef(null);
  const report = useEffectEvent(onFault);

  useEffect(() => {
    const element = video.current;
    let isWanted = true;
    const opening = openStream().then(
      (stream) => {
        if (isWanted) element.srcObject = stream;
        stream.getVideoTracks()[0].onended = () => report('failed');
        return stream;
      },
      (error) => void (isWanted && report(FAULTS[error.name] ?? 'failed')),
    );
    return () => {
      isWanted = false;
      element.srcObject = null;
      opening.then((stream) => stream?.getTracks().forEach(stop));
    };
  }, []);

  useEffect(() => light(video.current, isTorchOn), [isTorchOn]);

  // The video resizes when it starts and when the device is turned, each time before it has a frame.
  const onResize = ({ target }) => nextFrame(target).then(() => onReady(cameraOf(target)));

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      onResize={onResize}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}

function light(video, torch) {
  if (!hasTorch(video)) return;
  // A torch that refuses leaves the camera working.
  trackOf(video)
    .applyConstraints({ advanced: [{ torch }] })
    .catch(() => {});
}
