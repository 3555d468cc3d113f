const ESM_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@exodus/bytes',
  'standard-navigation',
  'toastify-react-native',
  'make-plural',
  'uuid',
];

/** The same screen tests run once as each phone. */
function project(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const { '\\.[jt]sx?$': babel, ...assetTransforms } = preset.transform;
  const babelOptions = {
    ...babel[1],
    presets: ['babel-preset-expo'],
    // Jest cannot run `import()`, with which the app loads languages and screens on demand.
    plugins: ['dynamic-import-node'],
  };
  return {
    ...preset,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    transform: { '\\.m?[jt]sx?$': ['babel-jest', babelOptions], ...assetTransforms },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup', '<rootDir>/jest.setup.js'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^#/(.*)$': '<rootDir>/src/$1',
      '^#testing/(.*)$': '<rootDir>/testing/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

// Most of a first run is Babel's, whose work a third worker would only do again.
module.exports = { projects: ['android', 'ios'].map(project), maxWorkers: 2, testTimeout: 120_000 };
