import { execFileSync } from 'node:child_process';
import { mkdtempSync, realpathSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const ROOT = resolve(__dirname, '../..');

const SETTINGS = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_SCREENSHOT_STRIP: undefined,
  // Jest's "test" would change what Babel makes.
  NODE_ENV: undefined,
};

export const newFolder = () => realpathSync(mkdtempSync(join(tmpdir(), 'phone-build-')));

/** Runs one of Expo's commands with no network. */
export function run(command, args, { cwd, env }) {
  return execFileSync(process.execPath, [join(ROOT, 'node_modules/expo/bin', command), ...args], {
    cwd,
    env: { ...process.env, ...SETTINGS, ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
