const TEST_DIRECTORY = '<rootDir>/../../test/native';

/** Packages that ship only ES modules or untranspiled source to React Native. */
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@10play',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
  'saxen',
];

function createProject(platform) {
  const preset = `jest-expo/${platform}`;
  return {
    displayName: platform,
    preset,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          plugins: ['@babel/plugin-transform-dynamic-import'],
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: [`${TEST_DIRECTORY}/mock-native-modules.ts`],
  };
}

module.exports = {
  projects: ['android', 'ios'].map(createProject),
  maxWorkers: 2,
  // Each test file leaves a copy of the app in its worker's heap.
  workerIdleMemoryLimit: '600MB',
  testTimeout: 120_000,
};
