/** Packages that ship only ES modules or untransformed React Native syntax. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'gifted-charts-core',
  '@tanstack/(react-table|table-core|react-store|store)',
]

function createAppProject(platform, testPattern) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['app', 'components', 'features', 'lib'].map((directory) => `<rootDir>/${directory}`),
    testMatch: [testPattern],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/empty-module.ts',
      '^@/(.*)$': '<rootDir>/$1',
      // Metro uses this source too. In the CommonJS build the worklets plugin misses the gestures.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
  }
}

module.exports = {
  testTimeout: 120_000,
  globalSetup: '<rootDir>/test/compile-native-css.js',
  projects: [
    {
      displayName: 'emissions',
      roots: ['<rootDir>/packages'],
      transform: {
        '\\.ts$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
    },
    // Screen tests run on both platforms; tests without a screen need only one.
    createAppProject('ios', '**/*.test.{ts,tsx}'),
    createAppProject('android', '**/*.test.tsx'),
  ],
}
