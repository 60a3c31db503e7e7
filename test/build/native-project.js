import { XML } from 'expo/config-plugins';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { newFolder, ROOT, run } from './expo-cli';

const INPUTS = ['package.json', 'app.json', 'app.config.js', 'assets', 'modules', 'plugins'];

/** A copy of the project in a temporary folder, to generate the native projects in. */
export function copyProject() {
  const cwd = newFolder();
  INPUTS.forEach((name) => cpSync(join(ROOT, name), join(cwd, name), { recursive: true }));
  symlinkSync(join(ROOT, 'node_modules'), join(cwd, 'node_modules'), 'junction');
  const path = (file) => join(cwd, file);
  return {
    path,
    read: (file) => readFileSync(path(file), 'utf8'),
    list: (folder) => readdirSync(path(folder), { recursive: true }),
    prebuild: (args, env) => run('cli', ['prebuild', '--no-install', ...args], { cwd, env }),
    autolink: (command, platform) =>
      JSON.parse(run('autolinking', [command, '--platform', platform, '--json'], { cwd })),
    remove: () => rmSync(cwd, { recursive: true }),
  };
}

export const readXml = (path) => XML.readXMLAsync({ path });

/**
 * The permissions of a build `variant`, by the rule of Android's manifest merger: the variant's
 * manifest outranks the app's, which outranks those of the `libraries` (their source folders).
 */
export async function mergedPermissions(project, variant, libraries) {
  const manifests = [...libraries, project.path('android/app')]
    .flatMap((folder) => ['main', variant].map((set) => join(folder, 'src', set)))
    .map((folder) => join(folder, 'AndroidManifest.xml'))
    .filter(existsSync);
  const permissions = new Set();
  for (const { manifest } of await Promise.all(manifests.map(readXml))) {
    for (const { $ } of manifest['uses-permission'] ?? []) {
      const name = $['android:name'].replace('android.permission.', '');
      if ($['tools:node'] === 'remove') permissions.delete(name);
      else permissions.add(name);
    }
  }
  return [...permissions].sort();
}
