import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'bench/**'];
const SERVER = ['@golf/server/*'];
const BOX = 'JSXElement[openingElement.name.name=/^(View|Pressable|ScrollView|Card)$/]';

/** Imports run one way: screens → components and hooks → stores and services → core, and server → core. */
function mayNotImport(files, group) {
  const message = 'Imports run one way; see docs/architecture.md.';
  return { files, ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] } };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'app/ios', 'app/android', 'data', 'data-demo', 'test-results']),
  js.configs.recommended,
  tseslint.configs.recommended,
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['app/*.{js,cjs}', '**/testing/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }] } },
  {
    files: ['{app,core,server}/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'app/tsconfig.json' })],
    },
    rules: { 'import-x/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    // A Drizzle table's type is its declaration, so those files infer theirs.
    files: ['{app,core,server}/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/tables.ts', 'server/src/database/columns.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error', 'no-console': 'error' },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'app/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Every colour lives in theme/.' },
        {
          selector: `${BOX} > JSXText[value=/\\S/], ${BOX} > JSXExpressionContainer[expression.type=/Literal$/]`,
          message: 'A phone allows text only inside a Text, though a browser draws it anywhere.',
        },
      ],
    },
  },
  mayNotImport(['core/src/**'], ['node:*', 'react', 'react-native*', '@golf/*']),
  mayNotImport(['server/src/**'], ['@/*', '@golf/app/*', 'react', 'react-native*']),
  mayNotImport(['app/src/**'], SERVER),
  mayNotImport(['app/src/{components,hooks}/**'], [...SERVER, '@/screens/*']),
  mayNotImport(['app/src/{stores,services,utils}/**'], [...SERVER, '@/screens/*', '@/components/*', '@/hooks/*']),
  {
    files: ['core/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: 'Core has no clock.' },
        { selector: "MemberExpression[object.name='Date'][property.name='now']", message: 'Core has no clock.' },
      ],
    },
  },
);
