import { defineConfig } from 'oxlint'
import { importRules } from './scripts/import-rules.ts'

export default defineConfig({
  plugins: ['typescript', 'unicorn', 'oxc', 'import', 'promise', 'react', 'vitest'],
  categories: { correctness: 'error' },
  options: { typeAware: true, denyWarnings: true, reportUnusedDisableDirectives: 'error' },
  rules: {
    eqeqeq: 'error',
    'array-callback-return': 'error',
    'no-fallthrough': 'error',
    'no-new-func': 'error',
    'no-param-reassign': 'error',
    'no-var': 'error',
    'no-warning-comments': 'error',
    'prefer-const': 'error',
    'import/no-cycle': 'error',
    'import/no-duplicates': 'error',
    'unicorn/prefer-node-protocol': 'error',
    'typescript/ban-ts-comment': 'error',
    'typescript/no-import-type-side-effects': 'error',
    'typescript/prefer-promise-reject-errors': 'error',
    'typescript/restrict-plus-operands': 'error',
    'typescript/no-explicit-any': 'error',
    'typescript/no-non-null-assertion': 'error',
    'typescript/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
    'typescript/explicit-module-boundary-types': 'error',
    'react/no-danger': 'error',
    'react/rules-of-hooks': 'error',
    // Tests assert through shared steps and over tables of cases, and carry no type annotations.
    'vitest/expect-expect': 'off',
    'vitest/no-conditional-expect': 'off',
    'vitest/require-mock-type-parameters': 'off',
  },
  overrides: [
    ...importRules(),
    {
      files: ['**/*.{test,spec}.{ts,tsx}', 'e2e/**', '**/*.js'],
      rules: { 'typescript/explicit-module-boundary-types': 'off' },
    },
  ],
})
