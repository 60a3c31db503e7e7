const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const RULES = ['photos', 'search', 'reading', 'scanner', 'lock'];
// Each layer may import from those below it, never from those above.
const LAYERS = [
  ['routes'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['global'],
  RULES,
  ['storage'],
  ['device'],
];
const folders = (names) => names.map((name) => `./${name}`);
const zones = LAYERS.map((layer, depth) => ({
  target: folders(layer),
  from: folders([...LAYERS.slice(0, depth).flat(), 'test', 'bench', 'scripts']),
}));
const forbid = (regex, message) => ['error', { patterns: [{ regex, message }] }];

module.exports = defineConfig([
  globalIgnores(['dist', 'out', 'android', 'ios', 'public/engines', '.expo']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...zones,
            { target: folders(['screens', 'components']), from: './storage' },
            { target: './scanner', from: folders(['storage', 'device']) },
          ],
        },
      ],
    },
  },
  {
    files: [...RULES, 'storage'].map((name) => `${name}/**`),
    rules: {
      'no-restricted-imports': forbid('^(react|expo|@expo|@shopify)', 'Go through device/.'),
    },
  },
  {
    files: ['*.config.js', 'bench/**', 'plugins/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
