/** Packages that ship JSX or ES modules, which jest must compile. */
const UNCOMPILED = [
  ...['react-native', '@react-native', '@react-navigation', 'expo', '@expo', '@rnmapbox', '@bugsnag'],
  ...['uuid', 'uqr', 'd3-', 'internmap', 'standard-navigation'],
];

/** Every test runs twice, against the iOS and the Android form of each module. */
function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.ts?(x)'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`, '/@react-native/babel-preset/'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@golf/core/(.*)$': '<rootDir>/../core/src/$1',
      '^icon-paths$': '<rootDir>/src/testing/iconPaths.ts',
      '^@react-native-vector-icons/material-design-icons$': '<rootDir>/src/components/common/SvgIcon.tsx',
    },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
