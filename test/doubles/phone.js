import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** The hardware and system behind every double. Tests set and read it directly. */
export const phone = {};

export function discardPhone() {
  killApp();
  rmSync(phone.root, { recursive: true });
}

export function unboxPhone() {
  const root = mkdtempSync(path.join(tmpdir(), 'phone-'));
  for (const folder of ['Documents', 'Caches', 'Gallery']) mkdirSync(path.join(root, folder));
  for (const key of Object.keys(phone)) delete phone[key];
  Object.assign(phone, {
    root,
    freeBytes: 64e9,
    // Called before each write, and may throw.
    beforeWrite: () => {},
    connections: new Set(),
    unreleasedImages: 0,
    keychain: new Map(),
    keychainError: null,
    biometrics: { level: 3, answer: { success: true }, prompts: [] },
    // What the picker answers, as a promise if it should stay open.
    nextPick: [],
    interruptedPick: null,
    // Test pictures are of one colour each: [{ colour, read() }].
    pictures: [],
    gallery: { permission: { granted: false, canAskAgain: true }, requests: 0, assets: [] },
    shares: [],
    shareSheet: Promise.resolve(),
    clipboard: null,
    opened: [],
  });
}

/** Ends the process as far as storage can tell: open transactions are never committed. */
export function killApp() {
  phone.connections.forEach((connection) => connection.close());
  phone.connections.clear();
}

export const uriAt = (...parts) => pathToFileURL(path.join(phone.root, ...parts)).href;

let lastFile = 0;

/** The URI for a new file in one of the cache's folders. */
export function newCacheUri(folder, extension) {
  mkdirSync(path.join(phone.root, 'Caches', folder), { recursive: true });
  lastFile += 1;
  return uriAt('Caches', folder, `${lastFile}.${extension}`);
}
