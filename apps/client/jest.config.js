const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>', '<rootDir>/../../e2e/acceptance'],
  testMatch: ['<rootDir>/src/**/*.test.ts', '**/*.test.tsx'],
  setupFiles: ['<rootDir>/test/devices.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.(m?js|tsx?)$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }] },
  transformIgnorePatterns: [
    '/node_modules/(?!((jest-)?react-native|@react-native|expo|@expo|lucide-react-native|@noble|@shopify|uuid|standard-navigation))',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
