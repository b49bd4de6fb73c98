const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** Each directory under src/ and the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  domain: ['formats', 'storage', 'platform', 'app', 'ui'],
  formats: ['storage', 'platform', 'app', 'ui'],
  storage: ['platform', 'app', 'ui'],
  platform: ['app', 'ui'],
  app: ['ui'],
};
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'globalThis', 'global'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign({}, ...typescriptEslint.configs.recommended.map(({ rules }) => rules)),
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', 'src/**', 'dev/**/*.{ts,tsx}', 'bench/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test', './bench'] },
            ...Object.entries(FORBIDDEN_IMPORTS).map(([target, sources]) => ({
              target: `./src/${target}`,
              from: sources.map((source) => `./src/${source}`),
            })),
          ],
        },
      ],
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS, ...BROWSER_GLOBALS],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import from lucide-react-native/icons/<name>.',
        },
        { name: 'date-fns', message: 'Import from date-fns/<function>.' },
        { name: 'expo/fetch', message: 'The app makes no network calls.' },
      ],
    },
  },
  {
    files: ['src/domain/**', 'src/formats/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|@react|@expo|@reduxjs)' }] }],
    },
  },
]);
