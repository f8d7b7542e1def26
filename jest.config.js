const { createScreenProject } = require('./tests/support/screenProject');

const SOURCE_DIRECTORIES = [
  'app',
  'components',
  'constants',
  'dev',
  'domain',
  'environment',
  'functions',
  'i18n',
  'scripts',
  'services',
];

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    // firebase-admin requires jose, which ships only as an ES module.
    transformIgnorePatterns: ['/node_modules/(?!jose/)'],
    transform: { '\\.[jt]sx?$': '<rootDir>/tests/support/esbuildTransformer.js' },
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/.cache'],
  };
}

/** Jest's sandbox makes each read of a global slow, unless the global is injected into modules. */
const FREQUENT_GLOBALS = ['Array', 'Error', 'JSON', 'Math', 'Object'];
/** Jest lists every file under its roots at each start, which by default include node_modules. */
const ROOTS = [...SOURCE_DIRECTORIES, 'native', 'tests'].map((name) => `<rootDir>/${name}`);

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle, which doubles the run on a machine with two.
  maxWorkers: '100%',
  projects: [
    createNodeProject('unit', [
      `<rootDir>/{${SOURCE_DIRECTORIES.join()}}/**/*.test.ts`,
      '<rootDir>/tests/unit/**/*.test.ts',
    ]),
    createScreenProject('ios'),
    createScreenProject('android'),
    createNodeProject('rules', ['<rootDir>/tests/rules/**/*.test.ts']),
    createNodeProject('functions', ['<rootDir>/tests/functions/**/*.test.ts']),
    createNodeProject('indexes', ['<rootDir>/tests/indexes/**/*.test.ts']),
  ].map((project) => ({ ...project, roots: ROOTS, sandboxInjectedGlobals: FREQUENT_GLOBALS })),
};
