import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import ts from 'typescript-eslint';

const tests = [
  '**/*.test.{ts,tsx}',
  '**/*.{access,test-support}.ts',
  'e2e/**/*.ts',
  'testing/**/*.ts',
  'apps/client/test/**',
];

const wholeIconSet = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the index bundles every icon.',
};

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.dev',
    'test-results',
    'apps/client/{public/vendor,android,ios}',
    'apps/server/src/core/database/tables.ts',
  ]),
  js.configs.recommended,
  ts.configs.strict,
  ts.configs.stylistic,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...tests, '*.config.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      eqeqeq: 'error',
    },
  },
  {
    files: ['apps/client/src/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    rules: { 'no-restricted-imports': ['error', wholeIconSet] },
  },
  {
    files: ['apps/client/src/{app,core,features,screens}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        wholeIconSet,
        {
          name: 'react-native',
          message: 'Draw with the kit in ui/, and reach the device through platform/.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXText[value=/[a-z]/i], JSXAttribute[name.name=/^(label|title|subtitle|message|hint)$/] > Literal',
          message: "Put words in the feature's strings.ts.",
        },
      ],
    },
  },
  {
    files: ['packages/contract/src/**/*.ts'],
    ignores: [...tests, '**/core/{errors,problems}.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(CallExpression[callee.property], Property[key.name=error]) > Literal[value=/^[A-Z].* .*\\.$/]',
          message: 'Wrap it in saying(), which checks that it has been translated.',
        },
      ],
    },
  },
  // Fixtures of Vitest and Playwright name what they need in an object pattern, even if that is nothing.
  {
    files: tests,
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
);
