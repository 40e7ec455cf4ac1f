import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const readonly = (names) => Object.fromEntries(names.split(' ').map((name) => [name, 'readonly']));

export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.data',
    'test-results',
    'frontend/android',
    'frontend/ios',
    '**/expo-env.d.ts',
  ]),
  { files: ['frontend/**'], extends: [expo], settings: { 'import/resolver': { typescript: { project: 'frontend' } } } },
  { ignores: ['frontend/**'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{backend,cli,contract}/src/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['frontend/src/platform/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@|\\.\\.)/(components|services|stores|hooks|push|schedule)(/|$)',
              message: 'platform/ wraps the system, and knows nothing of the app.',
            },
          ],
        },
      ],
    },
  },
  { files: ['frontend/*.js', 'frontend/plugins/*.js'], languageOptions: { globals: readonly('__dirname') } },
  {
    files: ['frontend/test/**'],
    languageOptions: { globals: readonly('jest describe test expect beforeAll beforeEach afterAll afterEach') },
    // Jest's mock factories cannot import.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
