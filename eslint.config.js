import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const forbidImports = (files, group) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'data', 'test-results']),
  {
    files: ['client/**'],
    extends: [expo],
    // The type checker already resolves every import.
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  { ignores: ['client/**'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  forbidImports(
    ['core/**'],
    ['node:*', 'react*', '**/server/**', '**/client/**'],
  ),
  forbidImports(['server/**'], ['@barbershop/client', '../**/client/**']),
  {
    ...forbidImports(['client/**'], ['@barbershop/server', '../**/server/**']),
    ignores: ['client/test/**'],
  },
);
