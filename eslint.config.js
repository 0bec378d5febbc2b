import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const forbidImports = (files, group) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
});

const NOT_IN_SERVER = ['@barbershop/client', '../**/client/**'];

/** A folder of `server/services` may import only those before it. */
const SERVICE_ORDER = [
  'writes',
  'account',
  'payments',
  'notifications',
  'auth',
  'clients',
  'appointments',
  'calendar',
  'live',
  'stranded',
  'blocks',
  'memberships',
  'conversions',
  'salons',
  'catalog',
  'plans',
  'team',
  'tables',
  'privacy',
];

const serviceFolders = readdirSync(
  new URL('server/services', import.meta.url),
).filter((name) => !name.includes('.'));

/** A folder that is not listed may import none, so that it gets listed. */
function keepServiceOrder(folder) {
  const allowed = SERVICE_ORDER.slice(0, SERVICE_ORDER.indexOf(folder) + 1);
  const later = serviceFolders.filter((other) => !allowed.includes(other));
  return {
    ...forbidImports(
      [`server/services/${folder}/**`],
      [
        ...NOT_IN_SERVER,
        ...later.flatMap((other) => [`../${other}/*`, `../../${other}/*`]),
      ],
    ),
    ignores: ['**/*.test.ts'],
  };
}

/** Node and Chromium have these, so no test would notice. A phone's engine does not. */
const NOT_IN_HERMES = [
  { property: 'toSorted' },
  ...Object.entries({
    Array: ['fromAsync'],
    Intl: [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
    Map: ['groupBy'],
    Object: ['groupBy'],
    Promise: ['withResolvers'],
  }).flatMap(([object, names]) =>
    names.map((property) => ({ object, property })),
  ),
];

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
  {
    files: ['{core,client}/**/*.{ts,tsx}'],
    ignores: ['**/*.{test,web}.{ts,tsx}', '**/test/**'],
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
  {
    files: ['client/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^use.*Mutation$/]',
          message:
            'Write through useWrite, which handles keys and lost answers.',
        },
        {
          selector:
            'JSXElement[openingElement.name.name!=/Text$/] > JSXExpressionContainer > Literal',
          message: 'A phone cannot draw a string outside Text.',
        },
      ],
    },
  },
  forbidImports(
    ['core/**'],
    ['node:*', 'react*', '**/server/**', '**/client/**'],
  ),
  forbidImports(['server/**'], NOT_IN_SERVER),
  forbidImports(['server/models/**'], [...NOT_IN_SERVER, '../**/services/**']),
  serviceFolders.map(keepServiceOrder),
  {
    ...forbidImports(['client/**'], ['@barbershop/server', '../**/server/**']),
    ignores: ['client/test/**'],
  },
);
