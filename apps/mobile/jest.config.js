const path = require('node:path');

const PUBLISHED_AS_MODULES = ['@tamagui', 'uuid', 'fuse.js'];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [untransformed, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test', '<rootDir>/app', '<rootDir>/src'],
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      untransformed.replace('(?!(', `(?!(${PUBLISHED_AS_MODULES.join('|')}|`),
      ...otherPatterns,
    ],
    // Node's own build of axios reaches the real server, where the phone's would need XMLHttpRequest.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    cacheDirectory: path.join(__dirname, '.cache/jest'),
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 180_000,
  maxWorkers: 2,
};
