// The .test.ts files of these directories import no React Native module, so they run once, in Node.
const NODE_DIRECTORIES = [
  'src/domain',
  'src/handwriting',
  'src/storage',
  'src/stores',
  'scripts',
  'test',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev,test}/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: NODE_DIRECTORIES.map(
      (directory) => `<rootDir>/${directory}/.*[.]test[.]ts$`,
    ),
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setUpNativeMocks.ts'],
    transform: {
      // With React Compiler, components render as often as they do in the app.
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
      ],
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: NODE_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
