const screens = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test', '<rootDir>/src'],
  testMatch: ['<rootDir>/test/**/*.test.tsx'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify/flash-list|@lucide|standard-navigation|uuid))',
  ],
});

const node = { roots: ['<rootDir>/test'], transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] } };

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...node, displayName: 'node', testMatch: ['<rootDir>/test/**/*.test.ts', '!**/*.real.test.ts'] },
    screens('android'),
    screens('ios'),
    // These need a mirror of the upstreams, nginx, espeak-ng or ffmpeg.
    { ...node, displayName: 'real', testMatch: ['<rootDir>/test/**/*.real.test.ts'] },
  ],
};
