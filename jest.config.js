const { readdirSync } = require('node:fs');

const inFolder = (name) => [`<rootDir>/test/${name}/**/*.test.js`];

// A file in test/doubles replaces the package of the same name.
const doubles = readdirSync(`${__dirname}/test/doubles`)
  .filter((file) => /^(expo|react-native)-/.test(file))
  .map((file) => [`^${file.replace(/\.js$/, '')}$`, `<rootDir>/test/doubles/${file}`]);

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: inFolder('phone'),
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.js'],
  moduleNameMapper: {
    ...Object.fromEntries(doubles),
    '^\\./ExpoSQLite$': '<rootDir>/test/doubles/native-sqlite.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify))',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [
    { displayName: 'unit', testMatch: inFolder('unit') },
    phone('ios'),
    phone('android'),
    { displayName: 'build', testMatch: inFolder('build') },
  ],
  testTimeout: 120_000,
};
