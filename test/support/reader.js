import { execSync } from 'node:child_process';
import { chromium } from '@playwright/test';
import { buildSync } from 'esbuild';
import { launchOptions } from './chromium';
import { serve } from './serve';

const bundleReadingPath = () =>
  buildSync({
    entryPoints: ['reading/recognise.js'],
    resolveExtensions: ['.web.js', '.js'],
    bundle: true,
    globalName: 'reading',
    write: false,
  }).outputFiles[0].text;

/** Runs in the page: calls one of reading/recognise.js's functions on a picture. */
async function callWithPicture([name, base64]) {
  const blob = await (await fetch(`data:;base64,${base64}`)).blob();
  const bitmap = await createImageBitmap(blob);
  const size = { width: bitmap.width, height: bitmap.height };
  bitmap.close();
  const fileUri = URL.createObjectURL(blob);
  try {
    return await window.reading[name](fileUri, size);
  } finally {
    URL.revokeObjectURL(fileUri);
  }
}

/**
 * The app's reading path in Chromium, without the app. `read` gives the text that would be stored
 * for a picture's bytes, and `readLines` the engine's lines before the Latin-only filter.
 */
export async function openReader() {
  execSync('npm run --silent build:engines', { stdio: 'inherit' });
  const server = await serve('public');
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage();
  await page.route(server.url, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(server.url);
  await page.addScriptTag({ content: bundleReadingPath() });
  const call = (name, bytes) =>
    page.evaluate(callWithPicture, [name, Buffer.from(bytes).toString('base64')]);
  return {
    page,
    read: async (bytes) => (await call('recognise', bytes)).text,
    readLines: (bytes) => call('readLines', bytes),
    async close() {
      await browser.close();
      server.close();
    },
  };
}
