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

/** The directories of src/domain. Each imports only from the rows above its own. */
const DOMAIN_ROWS = [
  ['tiles', 'rules'],
  ['shanten', 'scoring', 'placement'],
  ['situation'],
  ['notation', 'odds', 'danger'],
  ['round-model', 'settings'],
  ['advice'],
];

/** Packages that only one module may import. */
const WRAPPER_MODULES = {
  'react-native-mmkv': 'src/storage/mmkv-storage.ts',
  '@gorhom/bottom-sheet': 'src/ui/sheet/sheet.tsx',
  'react-native-gifted-charts': 'src/ui/chart/line-chart.tsx',
  'expo-haptics': 'src/ui/controls/haptics.ts',
};

/** Controls that lack the double-tap guard, the font or the input workarounds of their src/ui counterparts. */
const UNWRAPPED_CONTROLS = ['react-native', 'react-native-gesture-handler'].map((name) => ({
  name,
  importNames: ['Pressable', 'Touchable', 'TouchableOpacity', 'Button', 'TextInput'],
  message: 'Use the control from src/ui/controls.',
  allowTypeImports: true,
}));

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
const domainZones = DOMAIN_ROWS.flatMap((directoryNames, rowIndex) =>
  directoryNames.map((directoryName) => ({
    target: `./src/domain/${directoryName}`,
    from: './src/domain',
    except: [directoryName, ...DOMAIN_ROWS.slice(0, rowIndex).flat(), 'text-length.ts'],
    message: 'A domain directory imports only from earlier rows of DOMAIN_ROWS.',
  })),
);
const releaseZone = { target: ['./src', './index.ts'], from: ['./dev', './e2e', './test', './tools'] };

function restrictWrappedPackages(allowedPackageName) {
  const paths = Object.entries(WRAPPER_MODULES)
    .filter(([name]) => name !== allowedPackageName)
    .map(([name, modulePath]) => ({ name, message: `Import ${modulePath}.`, allowTypeImports: true }));
  return { 'no-restricted-imports': ['error', { paths: [...paths, ...UNWRAPPED_CONTROLS] }] };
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
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, ...domainZones, releaseZone] },
      ],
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
        {
          selector: 'ObjectExpression:has(> [key.name="fontFamily"][value.type="Literal"])',
          message:
            'Use FONT_FAMILY with a fontWeight; Android selects the weight of CJK glyphs by fontWeight.',
        },
        {
          selector:
            'JSXOpeningElement:has(> [name.name="selectTextOnFocus"]):not(:has(> [name.name="autoFocus"]))',
          message: 'Without autoFocus, selectTextOnFocus can select the text during typing on Android.',
        },
        {
          selector: 'JSXElement[openingElement.name.name="Sheet"] JSXOpeningElement[name.name="TextField"]',
          message: 'The keyboard covers a text field in a sheet on edge-to-edge Android.',
        },
        {
          selector: 'JSXAttribute[name.name=/^(accessibilityLiveRegion|aria-live)$/]',
          message: 'Live regions are Android-only; use useAnnouncement.',
        },
        {
          selector: 'Property[key.name="isAnimated"]',
          message: 'The chart throws when animated data changes.',
        },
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
  { files: ['src/ui/controls/{pressable,text-field}.tsx'], rules: { 'no-restricted-imports': 'off' } },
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
