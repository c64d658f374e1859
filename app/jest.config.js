// Rules and stores (test/) run once under Node. What touches the phone (test/phone/) runs as iOS and as Android.
const babelFor = (platform) => ({
  '\\.[jt]sx?$': [
    'babel-jest',
    { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
  ],
});

const phoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/*.test.js'],
  setupFiles: ['<rootDir>/test/support/nativeMocks.js'],
  transform: babelFor(platform),
});

module.exports = {
  // A first run compiles React Native inside whichever test needs it first.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/*.test.js'],
      transform: babelFor('ios'),
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
