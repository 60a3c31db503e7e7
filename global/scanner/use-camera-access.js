import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { askForCamera, isCameraAllowed } from '../../device/camera';
import { useIsCovered } from '../covered';
import { useAppState } from '../use-app-state';

/**
 * Whether the camera may run: `state` is 'on', 'waiting', or a fault ('denied', 'missing' or
 * 'failed'). It waits while the screen is hidden, locked or in the background. The user is asked
 * once; after that the permission is only checked, on each return and on `retry`.
 */
export function useCameraAccess() {
  const isFocused = useIsFocused();
  const isCovered = useIsCovered();
  const isInView = useAppState() !== 'background' && isFocused && !isCovered;
  const [state, setState] = useState('waiting');
  const [attempt, setAttempt] = useState(0);
  const question = useRef(null);

  useEffect(() => {
    if (!isInView) return;
    let isWanted = true;
    question.current ??= askForCamera();
    question.current
      .then(isCameraAllowed)
      .then((isAllowed) => (isAllowed ? 'on' : 'denied'))
      .catch(() => 'failed')
      .then((found) => isWanted && setState(found));
    return () => {
      isWanted = false;
      setState('waiting');
    };
  }, [isInView, attempt]);

  return {
    state: isInView ? state : 'waiting',
    reportFault: setState,
    retry: () => setAttempt((count) => count + 1),
  };
}
