const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'e2e/**'];
const PRODUCT_DIRECTORIES = [
  './app',
  './components',
  './constants',
  './contexts',
  './hooks',
  './lib',
];
const LIB_SERVICE_DIRECTORIES = [
  './lib/api',
  './lib/holidays',
  './lib/notifications',
  './lib/preferences',
  './lib/session',
  './lib/sync',
];

const IMPORT_ZONES = [
  { target: ['./components', './hooks', './contexts', './lib', './constants'], from: './app' },
  { target: ['./hooks', './contexts', './lib', './constants'], from: './components' },
  { target: ['./contexts', './lib', './constants'], from: './hooks' },
  { target: ['./lib', './constants'], from: './contexts' },
  { target: './lib/stores', from: LIB_SERVICE_DIRECTORIES },
  { target: './lib/domain', from: './lib', except: ['./domain', './api/schema.generated.ts'] },
  { target: './components/ui', from: './components', except: ['./ui'] },
  { target: './components/ui', from: './lib/domain' },
  { target: [...PRODUCT_DIRECTORIES, './index.ts'], from: './dev' },
  {
    target: [
      './app',
      './components',
      './contexts',
      './hooks',
      './lib/stores',
      ...LIB_SERVICE_DIRECTORIES,
    ],
    from: './lib/adapters/device',
    message: 'Only entry points import device adapters.',
  },
];

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', '**/android', '**/ios', '**/*.generated.ts']),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message:
                'The root import bundles every icon. Import lucide-react-native/icons/<name>.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['lib/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
    },
  },
]);
