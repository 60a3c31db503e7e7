// Puts the browser's workers, runtimes and models under public/, which Expo serves and exports.
import { cpSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { TEXT_ENGINE_FILES } from './text-engine-files';

const OUT = 'public/engines';

buildSync({
  entryPoints: ['device/workers/*.worker.js'],
  outdir: OUT,
  bundle: true,
  minify: true,
  format: 'esm',
  splitting: true,
  external: ['fs', 'path', 'crypto', 'node:*'],
  logLevel: 'warning',
});
for (const [name, source] of Object.entries(TEXT_ENGINE_FILES)) cpSync(source, `${OUT}/${name}`);
