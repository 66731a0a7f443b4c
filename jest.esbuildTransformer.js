const {transformSync} = require('esbuild');

/** Converts a library's ES module to CommonJS, and changes nothing else. */
module.exports = {
  process: source => ({code: transformSync(source, {format: 'cjs'}).code}),
};
