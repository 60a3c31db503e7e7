import { confirmWithBiometrics } from '../device/biometrics';
import { newSalt, sha256 } from '../device/crypto';
import { eraseSecret, readSecret, writeSecret } from '../device/secrets';
import { Refusal } from '../photos/failures';
import { unlockEveryPhoto } from '../storage/photos';
import { afterFailure, correctedEnd, NO_FAILURES, secondsBlocked } from './lockout';

export const MIN_DIGITS = 4;
export const MAX_DIGITS = 6;

const VALID_CODE = new RegExp(`^\\d{${MIN_DIGITS},${MAX_DIGITS}}$`);

async function loadSecret() {
  const secret = await readSecret()
    .then(JSON.parse)
    .catch(() => null);
  if (secret?.passcodeHash && secret.salt && secret.digits) return secret;
  throw new Refusal('The saved passcode could not be read, so the app stays locked.');
}

export const loadPasscodeLength = async () => (await loadSecret()).digits;

/** The secret is saved first: the lock is never on without one. */
export async function setPasscode(library, code) {
  if (!VALID_CODE.test(code)) {
    throw new Refusal(`A passcode has ${MIN_DIGITS} to ${MAX_DIGITS} digits`);
  }
  const salt = await newSalt();
  const passcodeHash = await sha256(salt + code);
  await writeSecret(JSON.stringify({ passcodeHash, salt, digits: code.length }));
  await library.saveSettings({ lockEnabled: true, ...NO_FAILURES });
}

/** The try is counted before the check, so closing the app cannot take it back. */
export async function checkPasscode(library, code) {
  if (secondsBlocked(library.settings, Date.now()) > 0) return false;
  const { passcodeHash, salt } = await loadSecret();
  await library.saveSettings(afterFailure(library.settings, Date.now()));
  const isRight = (await sha256(salt + code)) === passcodeHash;
  if (isRight) await library.saveSettings(NO_FAILURES);
  return isRight;
}

/** A failed, cancelled or broken check is simply false, which leaves the passcode. */
export async function checkBiometrics(library) {
  if (!library.settings.biometricEnabled) return false;
  return confirmWithBiometrics('Unlock your photos').catch(() => false);
}

export async function correctBlockForClock(library) {
  const lockoutUntil = correctedEnd(library.settings, Date.now());
  if (lockoutUntil !== library.settings.lockoutUntil) await library.saveSettings({ lockoutUntil });
}

export async function turnLockOff(library) {
  await library.saveSettings({ lockEnabled: false, biometricEnabled: false }, unlockEveryPhoto);
  library.announce('photos');
  await eraseSecret();
}

/** The iOS keychain outlives an uninstall. A secret left there opens nothing, so this may fail. */
export async function dropStaleSecret(library) {
  if (!library.settings.lockEnabled) await eraseSecret().catch(() => {});
}
