import { useEffect, useState } from 'react';
import { openSystemSettings } from '../device/links';
import { requestScreenshotAccess, screenshotAccess } from '../device/screenshots';
import { useLibrary } from './library';
import { useAppState } from './use-app-state';
import { useAttempt } from './use-task';

/** The permission to read screenshots, checked again on each return from the system's settings. */
export function useScreenshotAccess() {
  const library = useLibrary();
  const attempt = useAttempt();
  const appState = useAppState();
  const [access, setAccess] = useState('unavailable');

  useEffect(() => {
    screenshotAccess().then(setAccess, () => setAccess('unavailable'));
  }, [appState]);

  const ask = () =>
    attempt(async () => {
      if (access !== 'unasked') return openSystemSettings();
      setAccess(await requestScreenshotAccess());
      library.announce('photos');
    });
  return { access, ask };
}
