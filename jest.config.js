/** Name prefixes of the packages that ship ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  'arktype',
  'mobx',
  'gifted-charts-core',
  'lucide-react-native',
];

const untransformedPattern = `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`;
const pathAliases = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };
const modulePathIgnorePatterns = ['<rootDir>/build/', '<rootDir>/dev/dist/'];
// MobX disposes garbage-collected reactions after a test file ends, so its global state must stay intact.
const testEnvironmentOptions = { globalsCleanup: 'off' };

/** `*.test.ts`: no React Native, so one run in Node is enough. */
const unitProject = {
  displayName: 'unit',
  testMatch: ['<rootDir>/**/*.test.ts'],
  modulePathIgnorePatterns,
  testEnvironmentOptions,
  moduleNameMapper: pathAliases,
  setupFilesAfterEnv: ['<rootDir>/test/support/fail-on-console.ts'],
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: [untransformedPattern],
};

/** jest-expo 58 warns about the `transformIgnorePatterns` of React Native 0.89, which this file replaces. */
function loadPreset(platform) {
  const { warn } = console;
  console.warn = (message) => {
    if (!String(message).includes('different transformIgnorePatterns')) warn(message);
  };
  const preset = require(`jest-expo/${platform}/jest-preset`);
  console.warn = warn;
  return preset;
}

/** Tests of code that branches on the platform or wraps a native component. They run on both presets. */
const PLATFORM_SENSITIVE_TESTS = [
  '<rootDir>/src/ui/{controls,sheet}/*.test.tsx',
  '<rootDir>/src/features/shell/{shell,system-integration}.test.tsx',
  '<rootDir>/src/features/settings/game-settings-screen.test.tsx',
];

function createPlatformProject(platform, testMatch) {
  const preset = loadPreset(platform);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    modulePathIgnorePatterns,
    testEnvironmentOptions: { ...preset.testEnvironmentOptions, ...testEnvironmentOptions },
    // Selects Reanimated's JavaScript implementation instead of the native one.
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: [
      '<rootDir>/test/support/native-mocks.js',
      '<rootDir>/test/support/fail-on-console.ts',
    ],
    // Metro bundles the sheet's `src`; its CommonJS build loads native modules that Jest lacks.
    moduleNameMapper: { ...pathAliases, '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [untransformedPattern, ...preset.transformIgnorePatterns.slice(1)],
  };
}

module.exports = {
  // The first screen test of a run with a cold cache includes the transformation of the whole app.
  testTimeout: 180_000,
  // By default Jest leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
  projects: [
    unitProject,
    createPlatformProject('ios', ['<rootDir>/**/*.test.tsx']),
    createPlatformProject('android', PLATFORM_SENSITIVE_TESTS),
  ],
};
