const screens = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test', '<rootDir>/src'],
  testMatch: ['<rootDir>/test/**/*.test.tsx'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify/flash-list|lucide-react-native|standard-navigation))',
  ],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/test'],
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    },
    screens('android'),
    screens('ios'),
  ],
};
