import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { setLocked } from '../../lock/locked-photos';
import { checkPasscode, setPasscode } from '../../lock/passcode';
import { openLibrary } from '../../photos/library';
import { phone } from '../doubles/phone';
import {
  enterCode,
  findTiles,
  launch,
  prepare,
  press,
  pressBack,
  relaunch,
  setAppState,
} from './harness';
import { addPictures, filesIn, pictureOf } from './pictures';

const MINUTE = 60_000;
const realNow = Date.now;

const shiftClock = (ms) => jest.spyOn(Date, 'now').mockImplementation(() => realNow() + ms);
const findLock = () => screen.findByText('Enter passcode');

const prepareLocked = (settings = {}, more) =>
  prepare(async (library) => {
    const seqs = await addPictures(library, 'Passport number', 'Bakery open');
    await setPasscode(library, '1234');
    await library.saveSettings(settings);
    await more?.(library, seqs);
  });

async function launchUnlocked(settings, more) {
  await prepareLocked(settings, more);
  launch();
  await enterCode('1234');
  await findTiles();
}

async function leaveFor(ms) {
  await setAppState('background');
  shiftClock(ms);
  await setAppState('active');
}

async function failFiveTimes(library) {
  for (let tries = 0; tries < 5; tries++) await checkPasscode(library, '0000');
}

async function expectLocked() {
  await findLock();
  expect(screen.queryAllByTestId('photo-tile')).toEqual([]);
}

test('the secret is a salted hash, and the database does not hold the code', async () => {
  await prepare((library) => setPasscode(library, '918273'));
  const first = JSON.parse(phone.keychain.get('passcode'));
  await prepare((library) => setPasscode(library, '918273'));
  const second = JSON.parse(phone.keychain.get('passcode'));
  expect(second.passcodeHash).toBe(
    createHash('sha256').update(`${second.salt}918273`).digest('hex'),
  );
  expect(second.salt).not.toBe(first.salt);
  expect(readFileSync(`${phone.root}/Documents/SQLite/library.db`).includes('918273')).toBe(false);
});

test('a try that cannot be counted is not checked', async () => {
  await prepareLocked();
  const library = await openLibrary();
  phone.beforeWrite = () => {
    throw new Error('database or disk is full');
  };
  await expect(checkPasscode(library, '1234')).rejects.toThrow('full');
});

test('a block outlasts a restart, refuses the right code, and then ends', async () => {
  await prepareLocked({}, failFiveTimes);
  expect(await prepare((library) => checkPasscode(library, '1234'))).toBe(false);
  launch();
  await screen.findByText(/Try again in \d+ s/);
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
  shiftClock(31_000);
  await waitFor(() => expect(screen.getByRole('button', { name: '1' })).toBeEnabled());
  await enterCode('1234');
  expect(await findTiles()).toHaveLength(2);
});

test('a clock set back neither ends a block nor makes it last a year', async () => {
  await prepareLocked({}, failFiveTimes);
  shiftClock(-365 * 24 * 60 * MINUTE);
  launch();
  await screen.findByText(/Try again in [123]\d s/);
  await expectLocked();
});

test('the app locks after its timeout or a clock set back, and opens where it was', async () => {
  await launchUnlocked({ autoLockSeconds: 300 });
  await press('Settings');
  await leaveFor(4 * MINUTE);
  expect(screen.queryByText('Enter passcode')).toBeNull();
  for (const clock of [10 * MINUTE, -MINUTE]) {
    await leaveFor(clock);
    await findLock();
    expect(screen.queryByText('Storage used')).toBeNull();
    await enterCode('1234');
    await screen.findByText('Storage used');
  }
});

test('going inactive, as Face ID makes iOS do, does not lock', async () => {
  await launchUnlocked({ autoLockSeconds: 0 });
  await setAppState('inactive');
  await setAppState('active');
  expect(screen.queryByText('Enter passcode')).toBeNull();
});

test('an open dialog is gone under the lock, and comes back with its text', async () => {
  await launchUnlocked({ autoLockSeconds: 0 });
  fireEvent.press((await findTiles())[0]);
  await press('Edit note');
  fireEvent.changeText(await screen.findByLabelText('Note'), 'half a thought');
  await leaveFor(0);
  await findLock();
  expect(screen.queryByDisplayValue('half a thought', { includeHiddenElements: true })).toBeNull();
  await enterCode('1234');
  await screen.findByDisplayValue('half a thought');
});

test('the back button leaves the app and does not pass the lock', async () => {
  await launchUnlocked({ autoLockSeconds: 0 });
  await press('Settings');
  await leaveFor(0);
  await findLock();
  await pressBack();
  expect(BackHandler.exitApp).toHaveBeenCalled();
  await expectLocked();
  await enterCode('1234');
  await screen.findByText('Storage used');
});

test.each([
  ['missing', () => phone.keychain.clear()],
  ['unreadable', () => (phone.keychainError = new Error('User interaction is not allowed'))],
  ['damaged', () => phone.keychain.set('passcode', '{"salt":')],
])('a %s secret keeps the app locked, and a retry can recover', async (_, breakSecret) => {
  await prepareLocked({ biometricEnabled: true });
  const keychain = new Map(phone.keychain);
  breakSecret();
  launch();
  await screen.findByText('The passcode could not be read');
  expect(screen.queryAllByTestId('photo-tile')).toEqual([]);
  Object.assign(phone, { keychain, keychainError: null });
  await press('Try again');
  expect(await findTiles()).toHaveLength(2);
});

test('a secret left by an earlier install is erased and locks nothing', async () => {
  phone.keychain.set('passcode', '{"passcodeHash":"a","salt":"b","digits":4}');
  launch();
  await screen.findByText('No photos yet');
  expect(phone.keychain.size).toBe(0);
});

test("a cancelled biometric prompt falls back to the app's passcode, never the phone's", async () => {
  await prepareLocked({ biometricEnabled: true });
  phone.biometrics.answer = { success: false, error: 'user_cancel' };
  launch();
  await waitFor(() => expect(phone.biometrics.prompts).toHaveLength(1));
  expect(phone.biometrics.prompts[0]).toMatchObject({
    disableDeviceFallback: true,
    biometricsSecurityLevel: 'strong',
  });
  await expectLocked();
  phone.biometrics.answer = { success: true };
  await press('Use face or fingerprint');
  expect(await findTiles()).toHaveLength(2);
});

test.each([
  [MINUTE, false],
  [10 * MINUTE, true],
])('"immediately" loses no import from a picker open for %i ms', async (ms, locks) => {
  await launchUnlocked({ autoLockSeconds: 0 });
  let finishPick;
  phone.nextPick = new Promise((resolve) => (finishPick = resolve));
  await press('Import');
  await leaveFor(ms);
  finishPick([await pictureOf()]);
  expect(screen.queryByText('1 added')).toBeNull();
  if (locks) await enterCode('1234');
  await screen.findByText('3 photos');
});

test('"immediately" does not interrupt a share', async () => {
  await launchUnlocked({ autoLockSeconds: 0 });
  phone.shareSheet = new Promise((resolve) => (phone.closeSheet = resolve));
  fireEvent.press((await findTiles())[0]);
  await press('Share');
  await waitFor(() => expect(phone.shares).toHaveLength(1));
  await leaveFor(20_000);
  phone.closeSheet();
  expect(screen.queryByText('Enter passcode')).toBeNull();
  expect(filesIn('Caches')).toHaveLength(1);
});

test('the Locked folder, and a photo opened from it, close on leaving the app', async () => {
  await launchUnlocked({ autoLockSeconds: 300 }, (library, [seq]) => setLocked(library, seq, true));
  await press('Locked folder');
  await enterCode('1234');
  await screen.findByLabelText('Search locked photos');
  fireEvent.press((await findTiles())[0]);
  await press('Copy');
  await waitFor(() => expect(phone.clipboard.options.android).toEqual({ isSensitive: true }));
  await leaveFor(1000);
  await findLock();
  expect(screen.queryByText('Passport number')).toBeNull();
  await enterCode('1234');
  await screen.findByText('Passport number');
});

test('a forgotten passcode leads to a warned erase of everything', async () => {
  await prepareLocked();
  launch();
  await press('Forgot passcode');
  expect(phone.isCoveredInSwitcher).toBe(true);
  await screen.findByText(/cannot be undone/);
  await press('Erase everything');
  await screen.findByText('No photos yet');
  expect(filesIn('Documents', 'photos')).toEqual([]);
  expect(phone.keychain.size).toBe(0);
  expect(phone.isCoveredInSwitcher).toBe(false);
  relaunch();
  await screen.findByText('No photos yet');
});
