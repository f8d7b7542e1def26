const { transformSync } = require('esbuild');

/** A Metro minifier that produces no source map. */
module.exports = function minifyModule({ code }) {
  return { code: transformSync(code, { minify: true, legalComments: 'none' }).code };
};
