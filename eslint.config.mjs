import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'web/tests/**']
const message = 'Hermes does not implement this API.'

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...[
      'crypto',
      'CompressionStream',
      'DecompressionStream',
      'TextDecoder',
      'Buffer',
      'document',
      'window',
    ].map((name) => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
      object: 'Intl',
      property,
      message,
    })),
  ],
  'no-restricted-syntax': ['error', { selector: 'Literal[regex.flags=/v/]', message }],
}

export default defineConfig(
  globalIgnores([
    '**/{dist,lib,.expo,.cache}/',
    'dev/public/',
    'test-results/',
    'playwright-report/',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{core,mobile,web,dev}/**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.strictTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // An adapter over a synchronous API is async so that its exceptions become rejections.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  { files: ['{mobile,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['{core,mobile}/src/**'], ignores: TEST_FILES, rules: hermesRules },
  { files: [...TEST_FILES, '**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
)
