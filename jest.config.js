const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native(-community)?',
  '@formatjs',
  '@hookform',
  'expo',
  '@expo',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server'],
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
};

module.exports = {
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
      testMatch: ['**/__tests__/**/*.test.tsx'],
    },
  ],
};
