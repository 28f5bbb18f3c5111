import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const STAND_INS = ['**/dev/**', '**/test/**', '**/bench/**'];
const FRAMEWORKS = ['react', 'react-*', '@react-*/**', '@shopify/**', 'expo', 'expo-*'];
const folders = (...names) => names.map((name) => `**/${name}/**`);

const forbidImports = (files, group) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group: [...group, ...STAND_INS], message: 'See docs/architecture.md.' }] },
    ],
  },
});

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/']),
  expo,
  { languageOptions: { ecmaVersion: 'latest' }, rules: { 'no-empty': 'error', 'prefer-const': 'error' } },
  {
    files: ['{server,dev,test,bench,.ci}/**', '*.config.js'],
    languageOptions: { globals: globals.node },
    // Under Node, a CommonJS package has only its default export.
    rules: { 'import/no-named-as-default-member': 'off' },
  },

  // Imports run one way: screens → components and hooks → state → lib.
  forbidImports(['App.js', 'index.js', 'app.config.js', 'server/**'], []),
  forbidImports(['src/platform/**'], folders('screens', 'components', 'hooks', 'contexts', 'state')),
  forbidImports(['src/{screens,navigation}/**'], folders('platform')),
  forbidImports(['src/{components,hooks,contexts}/**'], folders('platform', 'screens')),
  forbidImports(
    ['src/state/**'],
    [...folders('platform', 'screens', 'components', 'hooks', 'contexts'), ...FRAMEWORKS],
  ),
  forbidImports(
    ['src/{lib,constants,locales}/**'],
    [...folders('platform', 'screens', 'components', 'hooks', 'contexts', 'state'), ...FRAMEWORKS],
  ),
  {
    files: ['src/**', 'App.js', 'index.js'],
    ignores: ['src/platform/browser/**'],
    rules: { 'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage'] },
  },
]);
