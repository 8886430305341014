// No result may depend on the device's zone, so the tests run in one far from UTC and from Madrid.
process.env.TZ = 'Pacific/Chatham';

const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native(-community)?',
  '@formatjs',
  '@hookform',
  'expo',
  '@expo',
  'standard-navigation',
  'uuid',
];

const shared = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The package's react-native export is an .mjs file, which the Expo preset does not transform.
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  modulePathIgnorePatterns: ['<rootDir>/server'],
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
};

module.exports = {
  // The first screen test of a file loads every route.
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/__tests__/**/*.test.ts'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
    },
    {
      ...shared,
      displayName: 'screens',
      preset: 'jest-expo',
      setupFiles: ['<rootDir>/dev/screen-tests/setup.js'],
      testMatch: ['**/__tests__/**/*.test.tsx'],
    },
  ],
};
