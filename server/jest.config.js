// PGlite and jose need real ES modules, so these tests run apart from the root's.
module.exports = {
  testMatch: ['<rootDir>/src/**/*.test.ts'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': '<rootDir>/jest.transform.js' },
  testTimeout: 120_000,
  maxWorkers: 3,
  // An embedded database's memory is not given back between files.
  workerIdleMemoryLimit: '1GB',
};
