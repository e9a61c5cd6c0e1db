const js = require('@eslint/js')
const { defineConfig } = require('eslint/config')
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript')
const { importX } = require('eslint-plugin-import-x')
const reactHooks = require('eslint-plugin-react-hooks')
const globals = require('globals')
const typescript = require('typescript-eslint')

const { hermesRules } = require('./scripts/lint/hermesRules')
const { importRules } = require('./scripts/lint/importRules')

module.exports = defineConfig(
  { ignores: ['.demo', 'dist', 'test-results', 'apps/mobile/{ios,android,vendor}'] },
  js.configs.recommended,
  reactHooks.configs.flat.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strictTypeChecked, typescript.configs.stylisticTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'max-depth': ['error', 3],
      'max-lines': ['error', 250],
      'no-nested-ternary': 'error',
    },
  },
  {
    // Tests need no annotations, so they are linted without types.
    files: ['**/*.test.{ts,tsx}'],
    extends: [typescript.configs.disableTypeChecked],
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: { ...globals.node, jest: 'readonly' },
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
  },
  hermesRules,
  importRules,
)
