const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  rootDir: __dirname,
  roots: ['<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  // Monday 7 June, 08:00 German time. Each test and each launch of the app starts then.
  fakeTimers: { now: Date.parse('2027-06-07T06:00:00Z') },
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
});

module.exports = {
  projects: [project('ios'), project('android')],
  // With an empty cache, the first test of a file compiles all of React Native.
  testTimeout: 480_000,
};
