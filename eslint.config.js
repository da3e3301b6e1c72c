import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const forbidImports = (regex, message) => ({ 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] });
const SOURCE = ['.ts', '.tsx'];
const WORDS = '/[A-Za-z]{2}/';
const READ_OUT = '/^(label|title|subtitle|hint|message|placeholder|aria-label|accessibilityLabel|accessibilityHint)$/';

export default defineConfig(
  { ignores: ['dist', 'data', 'app/.expo', 'app/android', 'app/ios', 'test-results', 'playwright-report'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['{core,server,app}/src/**'],
    ignores: ['app/src/__tests__/**'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': SOURCE,
      'import-x/resolver-next': [createNodeResolver({ extensions: SOURCE })],
    },
    rules: { 'import-x/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['core/src/**'],
    rules: forbidImports('^(?!\\.|zod$|@?date-fns)|/(app|server)/', 'core is pure: only zod and date-fns.'),
  },
  {
    files: ['server/src/**', 'server/demo/**'],
    rules: forbidImports('@ms-monitoring/app|/app/src/', 'The server never imports the app.'),
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      ...forbidImports('@ms-monitoring/server|/server/src/', 'The app never imports the server.'),
    },
  },
  {
    files: ['app/src/**/*.tsx'],
    ignores: ['app/src/__tests__/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          `JSXText[value=${WORDS}]`,
          `JSXElement > JSXExpressionContainer > Literal[value=${WORDS}]`,
          `JSXElement > JSXExpressionContainer > ConditionalExpression > Literal[value=${WORDS}]`,
          `JSXElement > JSXExpressionContainer > TemplateLiteral > TemplateElement[value.raw=${WORDS}]`,
          `JSXAttribute[name.name=${READ_OUT}] > Literal[value=${WORDS}]`,
          `JSXAttribute[name.name=${READ_OUT}] > JSXExpressionContainer > TemplateLiteral > TemplateElement[value.raw=${WORDS}]`,
        ].map((selector) => ({ selector, message: 'Text that people read goes through i18next.' })),
      ],
    },
  },
  {
    files: ['app/src/__tests__/**', 'app/*.js'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
