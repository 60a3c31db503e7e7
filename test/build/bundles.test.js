import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { newFolder, ROOT, run } from './expo-cli';

const HERMES_MAGIC = 'c61fbc03c103191f';
const BROWSER_ONLY = /onnxruntime|ocr-models|libheif|comlink|canvaskit|react-native-web\//;
const NOT_FOR_PHONES = /^(test|bench|samples|scripts|public|device\/workers)\/|\.web\.js$/;
const NETWORK_CALL = /\b(fetch\(|XMLHttpRequest|WebSocket|downloadFileAsync|upload\w*\()/;
const EXPORT_MS = 15 * 60_000;

const output = newFolder();
const read = (file) => readFileSync(join(output, file));

beforeAll(() => {
  const options = '--platform android --platform ios --source-maps --dump-assetmap --max-workers 2';
  run('cli', ['export', ...options.split(' '), '--output-dir', output], { cwd: ROOT });
}, EXPORT_MS);

afterAll(() => rmSync(output, { recursive: true }));

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  const exported = () => JSON.parse(read('metadata.json')).fileMetadata[platform];
  const modules = () =>
    JSON.parse(read(`${exported().bundle}.map`)).sources.map((file) => file.replace(/^\//, ''));
  const ownModules = () => modules().filter((file) => !file.includes('node_modules/'));

  test('is Hermes bytecode', () => {
    expect(read(exported().bundle).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  test("holds the phone's text engine and not the browser's", () => {
    expect(modules()).toEqual(
      expect.arrayContaining([
        'device/text-engine.js',
        'node_modules/expo-mlkit-ocr/build/index.js',
      ]),
    );
    expect(modules().filter((file) => BROWSER_ONLY.test(file))).toEqual([]);
  });

  test('holds no test double, sample or browser twin', () => {
    expect(ownModules()).toContain('App.js');
    expect(ownModules().filter((file) => NOT_FOR_PHONES.test(file))).toEqual([]);
  });

  test('has no network call in the code of the app', () => {
    const isOnline = (file) => NETWORK_CALL.test(readFileSync(join(ROOT, file), 'utf8'));
    expect(
      ownModules()
        .filter((file) => /^\w.*\.js$/.test(file))
        .filter(isOnline),
    ).toEqual([]);
  });

  test('ships only fonts and icons as assets', () => {
    const types = new Set(exported().assets.map((asset) => asset.ext));
    expect([...types].sort()).toEqual(['png', 'ttf']);
  });
});

test("the app's own assets all come from assets/", () => {
  const files = Object.values(JSON.parse(read('assetmap.json'))).flatMap((asset) => asset.files);
  const own = files.filter((file) => !file.includes('node_modules'));
  expect(own).toContain(join(ROOT, 'assets/logo.png'));
  expect(own.filter((file) => !file.startsWith(join(ROOT, 'assets')))).toEqual([]);
});
