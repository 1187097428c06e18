import { builtinModules } from 'node:module';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/test/**', 'e2e/**'];
const HERMES_MESSAGE = 'Hermes does not implement this.';
// @types/papaparse references Node's types, so the type checker accepts these globals and modules.
const NODE_GLOBALS = [
  'Buffer',
  'process',
  'global',
  'require',
  'module',
  'exports',
  '__dirname',
  '__filename',
  'setImmediate',
  'clearImmediate',
  'BroadcastChannel',
  'MessageChannel',
  'ReadableStream',
  'WritableStream',
  'TransformStream',
  'CompressionStream',
  'DecompressionStream',
];
// `buffer` is also an npm package, which the app depends on.
const NODE_MODULES = builtinModules.filter((name) => name !== 'buffer');
const NODE_MESSAGE = 'This code runs on a phone, without Node.';

export default defineConfig(
  globalIgnores(['app/android', 'app/ios', '**/dist', 'test-results']),
  js.configs.recommended,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.strict],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['app/{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    // This code runs on the phone, where the preview's browser would hide these faults.
    files: ['core/src/**', 'app/src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['TextDecoder', 'structuredClone', 'crypto'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
        ...NODE_GLOBALS.map((name) => ({ name, message: NODE_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...['abort', 'any', 'timeout'].map((property) => ({
          object: 'AbortSignal',
          property,
          message: HERMES_MESSAGE,
        })),
        ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
          (property) => ({ object: 'Intl', property, message: HERMES_MESSAGE }),
        ),
        { property: 'throwIfAborted', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name="signDisplay"]', message: HERMES_MESSAGE },
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"]) > JSXText[value=/\\S/]',
          message: 'A string outside <Text> crashes on a phone.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: NODE_MODULES.map((name) => ({ name, message: NODE_MESSAGE })),
          patterns: [{ regex: '^node:', message: NODE_MESSAGE }],
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'echarts', 'echarts/charts', 'echarts/components'].map(
            (name) => ({
              name,
              allowTypeImports: true,
              message: 'Metro does not tree-shake. Import the single module.',
            }),
          ),
        },
      ],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  { files: ['app/index.js'], languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } } },
  {
    files: ['**/*.config.js', '**/*.cjs'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
  },
);
