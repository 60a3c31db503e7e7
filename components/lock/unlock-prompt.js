import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useIsCovered } from '../../global/covered';
import { useLibrary, useLoaded, useSettings } from '../../global/library';
import { useLock } from '../../global/lock';
import { useAppState } from '../../global/use-app-state';
import { useBlockCountdown } from '../../global/use-block-countdown';
import { checkBiometrics, checkPasscode, loadPasscodeLength } from '../../lock/passcode';
import { Refusal } from '../../photos/failures';
import Button from '../basics/button';
import ConfirmDialog from '../basics/confirm-dialog';
import EmptyState from '../basics/empty-state';
import CodeEntry from './code-entry';

const loadBoxes = () => loadPasscodeLength().catch(() => null);

const waitOf = (seconds) =>
  seconds > 60 ? `${Math.floor(seconds / 60)} min ${seconds % 60} s` : `${seconds} s`;

function ForgotPasscode() {
  const { erase } = useLock();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button title="Forgot passcode" kind="plain" onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title="Erase everything in this app?"
          message="A forgotten passcode cannot be recovered. The only way out is to erase every photo, scan, tag and note in the app. This cannot be undone."
          action="Erase everything"
          onConfirm={erase}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** Offers the face or fingerprint check by itself once, as soon as the prompt is in view. */
function useBiometricOffer(isOffered, onUnlock) {
  const library = useLibrary();
  const navigation = use(NavigationContext);
  const isActive = useAppState() === 'active';
  const isCovered = useIsCovered();
  const wasOffered = useRef(false);
  const offer = async () => (await checkBiometrics(library)) && onUnlock();
  const offerOnce = useEffectEvent(() => {
    if (wasOffered.current || navigation?.isFocused() === false) return;
    wasOffered.current = true;
    offer();
  });
  useEffect(() => {
    if (isOffered && isActive && !isCovered) offerOnce();
  }, [isOffered, isActive, isCovered]);
  return offer;
}

/** Every passcode prompt is this one, so all share one count of wrong codes. */
export default function UnlockPrompt({ title, offersBiometrics, onUnlock }) {
  const library = useLibrary();
  const { biometricEnabled } = useSettings();
  const [retries, setRetries] = useState(0);
  // The keychain cannot be read while the phone is locked, so each return reads it again.
  const appState = useAppState();
  const boxes = useLoaded(loadBoxes, { retries, appState }, []);
  const seconds = useBlockCountdown();
  const hasBiometrics = offersBiometrics && biometricEnabled && Boolean(boxes) && seconds === 0;
  const offerBiometrics = useBiometricOffer(hasBiometrics, onUnlock);

  async function check(code) {
    if (!(await checkPasscode(library, code))) throw new Refusal('Wrong passcode');
    onUnlock();
  }

  if (boxes === undefined) return null;
  if (boxes === null) {
    return (
      <EmptyState
        icon="lock-alert-outline"
        title="The passcode could not be read"
        hint="Your photos stay locked until it can be."
      >
        <Button title="Try again" onPress={() => setRetries(retries + 1)} />
        <ForgotPasscode />
      </EmptyState>
    );
  }
  return (
    <CodeEntry
      title={title}
      boxes={boxes}
      blocked={seconds > 0 ? `Too many wrong codes. Try again in ${waitOf(seconds)}` : null}
      extraKey={
        hasBiometrics && {
          label: 'Use face or fingerprint',
          icon: 'fingerprint',
          onPress: offerBiometrics,
        }
      }
      onSubmit={check}
    >
      <ForgotPasscode />
    </CodeEntry>
  );
}
