// Code that Node runs as native ES modules. jest.config.js covers the app.
function createProject(displayName, directories) {
  return {
    displayName,
    testMatch: directories.map(path => `<rootDir>/${path}/**/*.test.js`),
    transform: {},
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('server', [
      'functions',
      'dev/onshape',
      'dev/stack',
      'bench',
      'tests/lint',
    ]),
    createProject('backend', ['tests/rules', 'tests/functions']),
    {
      ...createProject('oracle', ['tests/oracle']),
      testEnvironment:
        '<rootDir>/tests/oracle/support/FastGlobalsEnvironment.cjs',
    },
    createProject('phone', ['tests/phone']),
  ],
};
