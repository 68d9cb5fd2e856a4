const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@noble',
  '@exodus',
  'fontkit',
  'image-dimensions',
  'linebreak',
  'make-plural',
  'nanoid',
  'unicode-properties',
  'unicode-trie',
];

const sharedConfig = {
  roots: ['<rootDir>/test'],
  setupFiles: ['<rootDir>/test/setupSqlJs.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createDeviceProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    testMatch: ['<rootDir>/test/{acceptance,screens,platform}/**/*.test.{ts,tsx}'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      transform: {
        '\\.m?[jt]sx?$': 'babel-jest',
        '\\.(ttf|png)$': '<rootDir>/test/support/assetPathTransformer.js',
      },
      testMatch: ['<rootDir>/test/{unit,integration}/**/*.test.ts'],
    },
    createDeviceProject('ios'),
    createDeviceProject('android'),
  ],
};
