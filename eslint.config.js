const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** For each layer under src/, the layers that it may import. */
const ALLOWED_IMPORTS = {
  app: ['features', 'stores', 'components', 'ui', 'i18n', 'domain'],
  features: ['stores', 'components', 'ui', 'i18n', 'domain'],
  stores: ['storage', 'domain'],
  storage: ['domain'],
  components: ['ui', 'i18n', 'domain'],
  ui: ['i18n'],
  i18n: [],
  domain: [],
};

/** Packages that only one module may import. */
const WRAPPER_MODULES = {
  'react-native-mmkv': 'src/storage/mmkv-storage.ts',
  '@gorhom/bottom-sheet': 'src/ui/sheet/sheet.tsx',
  'react-native-gifted-charts': 'src/ui/chart/line-chart.tsx',
  'expo-haptics': 'src/ui/controls/haptics.ts',
};

const layerNames = Object.keys(ALLOWED_IMPORTS);
const layerZones = layerNames.map((layerName) => ({
  target: `./src/${layerName}`,
  from: layerNames
    .filter((otherName) => otherName !== layerName && !ALLOWED_IMPORTS[layerName].includes(otherName))
    .map((otherName) => `./src/${otherName}`),
}));
const featureZones = readdirSync(path.join(__dirname, 'src/features')).map((featureName) => ({
  target: `./src/features/${featureName}`,
  from: './src/features',
  except: [`./${featureName}`],
}));
const releaseZone = { target: ['./src', './index.ts'], from: ['./dev', './e2e', './test', './tools'] };

function restrictWrappedPackages(allowedPackageName) {
  const paths = Object.entries(WRAPPER_MODULES)
    .filter(([name]) => name !== allowedPackageName)
    .map(([name, modulePath]) => ({ name, message: `Import ${modulePath}.`, allowTypeImports: true }));
  return { 'no-restricted-imports': ['error', { paths }] };
}

module.exports = defineConfig([
  globalIgnores(['build', 'dev/dist', 'android', 'ios', '**/.expo', '**/expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@(test)?/' },
    rules: {
      'import/no-unresolved': ['error', { ignore: ['^@test/'] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones, releaseZone] }],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictWrappedPackages(),
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({ name, message: 'The app is offline.' })),
        ...['window', 'document', 'localStorage'].map((name) => ({ name, message: 'Browser only.' })),
        ...['WebAssembly', 'structuredClone'].map((name) => ({ name, message: 'Not in Hermes.' })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Not in Hermes; use sortBy from remeda.' },
        { object: 'Intl', allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'] },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name="signDisplay"]', message: 'Hermes on iOS ignores signDisplay.' },
        { selector: 'Property[key.name="fontWeight"]', message: 'Android needs one fontFamily per weight.' },
        { selector: 'Literal[value="web"]', message: 'src/ has no web-only code.' },
        {
          selector:
            'JSXOpeningElement[name.name="TextInput"] > JSXAttribute[name.name=/^(value|maxLength)$/]',
          message: 'value and maxLength break CJK composition on iOS; use defaultValue and validate on save.',
        },
      ],
    },
  },
  ...Object.entries(WRAPPER_MODULES).map(([packageName, modulePath]) => ({
    files: [modulePath],
    rules: restrictWrappedPackages(packageName),
  })),
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\.|@/domain/|remeda$)', message: 'The domain imports only remeda.' }] },
      ],
    },
  },
  {
    files: ['**/*.test.{ts,tsx}', 'test/**/*.{js,ts,tsx}'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/no-conditional-in-test': 'error' },
  },
]);
