const onNode = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/__tests__/**/*.test.ts'],
  transform: { '\\.[cm]?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // These ship as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!(jose|p-limit|yocto-queue|env-paths|request-filtering-agent)/)'],
}

export default {
  testTimeout: 30_000,
  projects: [
    { ...onNode, displayName: 'packages', rootDir: 'packages' },
    {
      ...onNode,
      displayName: 'backend',
      rootDir: 'backend',
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
      globalSetup: '<rootDir>/__tests__/support/startDatabase.ts',
      globalTeardown: '<rootDir>/__tests__/support/stopDatabase.ts',
    },
  ],
}
