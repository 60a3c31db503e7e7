import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

function installed() {
  const onPath = process.env.PATH.split(path.delimiter).flatMap((folder) =>
    NAMES.map((name) => path.join(folder, name)),
  );
  return [process.env.CHROME_PATH, ...onPath, ...USUAL_PLACES, chromium.executablePath()].find(
    (file) => file && existsSync(file),
  );
}

function install() {
  const sudo = process.getuid?.() === 0 ? '' : 'sudo ';
  const isDebian = existsSync('/etc/debian_version') && !existsSync('/etc/lsb-release');
  const command = isDebian
    ? `${sudo}apt-get update && ${sudo}apt-get install -y chromium`
    : 'npx playwright install --with-deps chromium';
  execSync(command, { stdio: 'inherit' });
  return installed();
}

/** Playwright's launch options for the machine's Chrome or Chromium, installed if there is none. */
export const launchOptions = (args = []) => ({ executablePath: installed() ?? install(), args });
