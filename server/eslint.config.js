import eslint from '@eslint/js'
import importPlugin from 'eslint-plugin-import'
import { defineConfig } from 'eslint/config'
import typescriptEslint from 'typescript-eslint'

const developmentImports = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Production code must not import from dev/, test/ or bench/.',
}

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns: [developmentImports, ...patterns] }] }
}

export default defineConfig(
  { ignores: ['dist', 'drizzle', '.media'] },
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': ['.ts'],
      'import/resolver': { node: { extensions: ['.ts'] } },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['src/**/*.ts'],
    ignores: ['**/*.test.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...restrictImports(),
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['src/**/*-service.ts'],
    rules: restrictImports({
      group: ['**/*-router', '**/*-routes', '**/api/**'],
      message: 'Imports run from router to service to db.',
    }),
  },
  {
    files: ['src/db/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: restrictImports({
      group: ['**/features/**', '**/api/**'],
      message: 'Imports run from router to service to db.',
    }),
  },
)
