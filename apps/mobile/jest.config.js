const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

// Prefixes of the packages that ship ES modules, JSX or Flow, which Jest must transform.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@legendapp',
  'lucide-react-native',
  'jotai',
  'ark',
  '@ark',
  '@orpc',
  '@standard-server',
  '@openapi-spec',
  '@noble',
  'supercluster',
  'kdbush',
  'flatbush',
  'flatqueue',
];

const NATIVE_ADAPTER_TESTS = '<rootDir>/src/platform/native/**/*.test.{ts,tsx}';
const SCREEN_TESTS = '<rootDir>/**/*.test.tsx';

function createProject(platform, preset, testMatch) {
  // `watchPlugins` is a global option, which Jest rejects inside a project.
  const { watchPlugins: _watchPlugins, ...projectOptions } = preset;
  const babelTransform = [
    'babel-jest',
    { configFile: require.resolve('./babel.config.js'), caller: { name: 'metro', bundler: 'jest', platform } },
  ];
  return {
    ...projectOptions,
    rootDir: __dirname,
    testMatch,
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs'],
    transform: { ...preset.transform, '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  // The first test of a file includes the transformation of lazily required modules.
  testTimeout: 120_000,
  projects: [
    createProject('ios', getIOSPreset(), [SCREEN_TESTS, NATIVE_ADAPTER_TESTS]),
    createProject('android', getAndroidPreset(), [NATIVE_ADAPTER_TESTS]),
  ],
};
