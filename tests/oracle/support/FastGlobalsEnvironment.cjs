const {runInContext} = require('node:vm');
const {TestEnvironment} = require('jest-environment-node');

/**
 * In Jest's sandbox each read of a global passes through an interceptor, which
 * dominates numeric loops. A lexical binding of the same name avoids it.
 */
module.exports = class FastGlobalsEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    runInContext(
      'const {Array, Map, Math, Number, Object, Set} = globalThis;',
      this.getVmContext(),
    );
  }
};
