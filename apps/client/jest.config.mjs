// The phone's code, with the native modules replaced by the fakes in test/. No native code runs.
const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/fake-phone.ts', '<rootDir>/test/fake-player.ts'],
  transform: {
    // Our own source needs none of Babel's plugins, and is most of the work.
    '^(?!.*node_modules).*[/\\\\]src[/\\\\].*\\.tsx?$': [
      '@swc/jest',
      { jsc: { transform: { react: { runtime: 'automatic' } } } },
    ],
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: [
    'node_modules/(?!.*(react-native|expo|standard-navigation|tinybase|uuid))',
    'babel',
  ],
});

const SAME_ON_BOTH = ['/form-renders.test', '/grid.test', '/language.test'];

export default {
  projects: [project('ios'), { ...project('android'), testPathIgnorePatterns: SAME_ON_BOTH }],
  maxWorkers: 2,
  // The first test to draw a screen also compiles React Native.
  testTimeout: 300_000,
};
