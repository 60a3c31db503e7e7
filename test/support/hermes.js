import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const BINARIES = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes',
};

/** Hermes 0.12 lacks classes and mis-scopes `let`, so code passes through the app's own preset. */
function compile(entryFile) {
  const { outputFiles } = buildSync({
    stdin: {
      contents: `import './test/support/hermes-globals'; import entry from ${JSON.stringify(resolve(entryFile))}; globalThis.entry = entry;`,
      resolveDir: '.',
    },
    bundle: true,
    external: ['expo-*'],
    write: false,
  });
  return transformSync(outputFiles[0].text, {
    filename: 'bundle.js',
    babelrc: false,
    configFile: false,
    presets: [
      [
        '@react-native/babel-preset',
        { enableBabelRuntime: false, unstable_transformProfile: 'default' },
      ],
    ],
  }).code;
}

/**
 * Calls the default export of `entryFile` under Hermes, the phone's engine, and returns its result.
 * Input and result travel as JSON. The entry can time itself with `Date.now()`.
 */
export function runInHermes(entryFile, input = null) {
  const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
  try {
    const script = join(folder, 'script.js');
    const argument = `JSON.parse(${JSON.stringify(JSON.stringify(input))})`;
    const call = `print(JSON.stringify(entry(${argument})));`;
    writeFileSync(script, `${compile(entryFile)}\n${call}`);
    const hermes = resolve('node_modules/hermes-engine-cli', BINARIES[process.platform]);
    const printed = execFileSync(hermes, ['-O', '-w', script], {
      encoding: 'utf8',
      maxBuffer: 2 ** 28,
    });
    return JSON.parse(printed.trimEnd().split('\n').pop());
  } finally {
    rmSync(folder, { recursive: true });
  }
}
