import { useEffect, useState } from 'react';
import { secondsBlocked } from '../lock/lockout';
import { correctBlockForClock } from '../lock/passcode';
import { useLibrary, useSettings } from './library';

const TICK_MS = 250;

/** The seconds until passcodes are taken again. */
export function useBlockCountdown() {
  const library = useLibrary();
  const { lockoutUntil } = useSettings();
  const [seconds, setSeconds] = useState(() => secondsBlocked(library.settings, Date.now()));

  useEffect(() => {
    if (lockoutUntil === null) return;
    function tick() {
      // If the correction cannot be saved, the longer block stands.
      correctBlockForClock(library).catch(() => {});
      setSeconds(secondsBlocked(library.settings, Date.now()));
    }
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, [library, lockoutUntil]);

  return lockoutUntil === null ? 0 : seconds;
}
