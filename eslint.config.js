const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

// A layer may import only from the layers after it.
const layers = ['screens', 'components', 'hooks', 'store', 'services', 'db', 'domain', 'schemas'];
const testFiles = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'jest.setup.js'];

const importZones = [
  ...layers.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: layers.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
    message: `Imports run one way: ${layers.join(' → ')}.`,
  })),
  {
    target: ['./src/screens', './src/components'],
    from: ['./src/services', './src/db'],
    message: 'Screens and components reach data through hooks.',
  },
  {
    target: ['./src', './modules', './App.tsx', './index.ts'],
    from: './dev',
    message: 'Production code never imports from dev/.',
  },
];

const bareTextRestriction = {
  selector:
    'JSXElement[openingElement.name.name!=/(Text|Label)$/] > ' +
    ':matches(JSXText[value=/\\S/], [expression.type=/Literal$/], [expression.callee.name="t"])',
  message: 'A string outside a text component renders in the preview, and fails on a phone.',
};

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'android', 'ios', '**/*.generated.ts']),
  expoConfig,
  prettierConfig,
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-syntax': ['error', bareTextRestriction],
    },
  },
  {
    files: ['src/**', 'modules/**', 'App.tsx', 'index.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'zod', message: 'Import zod/v3. Metro bundles the main entry with every locale.' },
      ],
    },
  },
]);
