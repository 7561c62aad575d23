// Packages that publish only ES modules, JSX or Flow.
const TRANSFORMED_PACKAGES = [
  '@notifee',
  '@react-native[^/]*',
  '@react-navigation',
  '@sayem314',
  'lucide-react-native',
  'react-native[^/]*',
  'standard-navigation',
  'uuid',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    modulePathIgnorePatterns: ['<rootDir>/(build|e2e|server)/'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/setup/libraryMocks.ts',
      '<rootDir>/test/setup/knownWarnings.ts',
    ],
    testMatch,
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
    ],
  };
}

module.exports = {
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/test/acceptance.test.tsx']),
  ],
  // On two cores the default is one process, whose heap grows with every test file.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
  // React Native loads components lazily, so a file's first test includes their Babel transform.
  testTimeout: 120_000,
};
