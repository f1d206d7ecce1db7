const android = require('jest-expo/android/jest-preset');
const ios = require('jest-expo/ios/jest-preset');

/** Packages that ship only modules or untranspiled source. */
const TRANSPILED =
  '@?react-native|@?expo|@react-navigation|standard-navigation|@reduxjs|immer|react-redux|uuid|@exodus|ensure-string';

const shared = {
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED})`, '/@react-native/babel-preset/'],
};
// Metro compiles `import()` itself, so the preset leaves it as it is.
const plugins = [require.resolve('@babel/plugin-transform-dynamic-import')];
const babel = { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], plugins }] };

const onPhone = (preset) => ({
  ...preset,
  ...shared,
  transform: { ...preset.transform, ...babel },
  moduleNameMapper: {
    ...preset.moduleNameMapper,
    // Metro resolves it to this source. Babel cannot find the worklets in the CommonJS build.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  testMatch: ['<rootDir>/(device|test/phone)/**/*.test.ts?(x)'],
  setupFiles: [
    ...preset.setupFiles,
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/phone/nativeLibraries.ts',
  ],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      transform: babel,
      testMatch: ['<rootDir>/src/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/seedProperties.ts'],
    },
    ...[ios, android].map(({ watchPlugins: _, ...preset }) => onPhone(preset)),
  ],
};
