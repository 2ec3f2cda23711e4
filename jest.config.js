// These directories import no React Native module, so their tests run once, in plain Node.
const PURE_DIRECTORIES = ['src/domain', 'src/handwriting', 'src/storage', 'src/stores', 'scripts'];
const NODE_TEST_PATTERNS = [
  ...PURE_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
  '<rootDir>/test/**/*.test.ts',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev,test}/**/*.test.{ts,tsx}'].concat(
      NODE_TEST_PATTERNS.map((pattern) => `!${pattern}`),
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
    { displayName: 'node', testEnvironment: 'node', testMatch: NODE_TEST_PATTERNS },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
