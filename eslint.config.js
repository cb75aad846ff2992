import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const ROOT = import.meta.dirname;
const SOURCE = ['{packages,apps}/*/src/**/*.{ts,tsx}', 'apps/mobile/app/**/*.{ts,tsx}'];

/** A part of the server imports from its own line and the lines under it. */
const SERVER_LAYERS = [
  ['main.ts', 'cli', 'demo', 'stand-in', 'backup'],
  ['server.ts', 'app.ts'],
  ['realtime', 'privacy'],
  ['chat'],
  ['orders'],
  ['accounts', 'catalogue'],
  ['notifications', 'market', 'photos', 'places'],
  ['platform'],
].map((layer) => layer.map((part) => `apps/server/src/${part}`));

const IMPORT_ZONES = [
  { target: 'packages/domain', from: 'apps', message: 'The domain imports neither the app nor the server.' },
  { target: 'apps/mobile', from: 'apps/server', message: 'The app reaches the server through its API.' },
  { target: 'apps/server', from: 'apps/mobile', message: 'Put what both need in the domain.' },
  ...SERVER_LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: SERVER_LAYERS.slice(0, index + 1).flat(),
    message: 'That is a higher layer of the server: see SERVER_LAYERS in eslint.config.js.',
  })),
];

const COLOUR = String.raw`/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|[: ]#[0-9a-f]{6}\b|\b(rgb|hsl)a?\(/i`;
const NAMED_COLOUR = '/^(white|black|red|green|blue|orange|yellow|gr[ae]y)$/';
const COLOUR_LITERALS = [
  `Literal[value=${COLOUR}]`,
  `TemplateElement[value.raw=${COLOUR}]`,
  `:matches(JSXAttribute[name.name=/color$/i], Property[key.name=/color$/i]) > Literal[value=${NAMED_COLOUR}]`,
];

export default defineConfig(
  globalIgnores([
    '**/{dist,.cache,.expo,.tamagui,test-results}/',
    'data/',
    'apps/mobile/{ios,android}/',
    'apps/mobile/expo-env.d.ts',
  ]),
  js.configs.recommended,
  { ignores: ['apps/mobile/**'], languageOptions: { globals: globals.node } },
  {
    files: ['apps/mobile/**'],
    extends: [expo],
    // The compiler checks these, far faster.
    rules: {
      'import/named': 'off',
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['apps/mobile/*.js', 'apps/mobile/**/*.{cjs,mjs}', 'apps/mobile/test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  { files: ['**/*.{ts,tsx}'], extends: [tseslint.configs.recommended] },
  {
    files: SOURCE,
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: ROOT } },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { typescript: { project: `${ROOT}/apps/mobile/tsconfig.json` } },
    },
    plugins: importPlugin.flatConfigs.recommended.plugins,
    rules: {
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/no-duplicate-type-constituents': ['error', { ignoreUnions: true }],
      '@typescript-eslint/no-misused-spread': ['error', { allow: ['string'] }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: ROOT, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // A schema and its type share a name.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    files: ['apps/mobile/{app,src}/**'],
    rules: {
      // Metro takes pictures and fonts by require().
      '@typescript-eslint/no-require-imports': ['error', { allow: [String.raw`\.(png|ttf|woff2|json)$`] }],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: '@brickbid/domain/contract',
              allowTypeImports: true,
              message: 'Import only types from the contract, so that zod stays out of the app.',
            },
            {
              name: '@expo/vector-icons',
              message: 'Import @expo/vector-icons/Ionicons: this one brings every icon font.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['apps/mobile/{app,src}/**'],
    ignores: ['apps/mobile/src/styles/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...COLOUR_LITERALS.map((selector) => ({ selector, message: 'Take colours from src/styles.' })),
      ],
    },
  },
  {
    files: ['**/test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      // jest.mock() factories can't use imports.
      '@typescript-eslint/no-require-imports': 'off',
      // A Playwright fixture that needs no other takes `{}`.
      'no-empty-pattern': 'off',
    },
  },
);
