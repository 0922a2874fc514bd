// PGlite and jose need real ES modules, so these tests run apart from the root's.
const project = (engine, ignored = []) => ({
  displayName: engine,
  globals: { TEST_ENGINE: engine },
  testMatch: ['<rootDir>/src/**/*.test.ts'],
  testPathIgnorePatterns: ignored,
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': '<rootDir>/jest.transform.js' },
});

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 3,
  // An embedded database's memory is not given back between files.
  workerIdleMemoryLimit: '1GB',
  projects: [
    project('pglite', ['\\.postgres\\.test\\.ts$']),
    ...(process.env.TEST_DATABASE_URL ? [project('postgres', ['\\.pglite\\.test\\.ts$'])] : []),
  ],
};
