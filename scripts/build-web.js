// Exports the browser build, with addresses that work from any folder of any static server.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const OUT = process.env.WEB_BUILD ?? 'dist';
const SCRIPTS = '_expo/static/js/web';

execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', OUT],
  { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);

// Expo writes addresses from the server's root. A page resolves relative ones against itself, and
// a worker against its own script.
const scripts = readdirSync(`${OUT}/${SCRIPTS}`).map((name) => `${SCRIPTS}/${name}`);
for (const name of ['index.html', ...scripts]) {
  const root = name.includes('/worker-') ? '../../../../' : './';
  const text = readFileSync(`${OUT}/${name}`, 'utf8');
  writeFileSync(`${OUT}/${name}`, text.replace(/"\/(?=assets\/|_expo\/|favicon)/g, `"${root}`));
}
