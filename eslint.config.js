const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const UI_LAYERS = ['screens', 'navigation', 'hooks', 'stores', 'providers', 'components'];
const DATA_LAYERS = ['storage', 'export', 'backup', 'photos', 'api', 'services'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Forbids `files` to import from `directories`, `packages`, dev/ or test/. */
function restrictImports(files, directories, packages = []) {
  const names = ['dev', 'test', ...directories].join('|');
  const patterns = [
    { regex: `^(\\.\\./)+(${names})(/|$)`, message: 'Imports must point to a lower layer.' },
    ...packages.map((name) => ({ regex: `^@?${name}`, message: 'The domain must stay pure.' })),
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'server/',
    'test-results/',
    '**/dist/',
    '**/.expo/',
    '**/migrations/',
    '**/*.generated.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // tsc checks these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'parseFloat'],
    },
  },
  // Playwright requires a destructuring pattern even for a fixture with no dependencies.
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  restrictImports(['src/**'], []),
  restrictImports(['src/{hooks,stores}/**'], ['screens']),
  restrictImports(['src/components/**'], ['screens', 'navigation', 'stores', 'storage']),
  restrictImports([`src/{${DATA_LAYERS}}/**`], UI_LAYERS),
  restrictImports(
    ['src/domain/**'],
    [...UI_LAYERS, ...DATA_LAYERS, 'i18n', 'theme'],
    ['react', 'expo', 'drizzle'],
  ),
]);
