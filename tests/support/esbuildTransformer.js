const { transformSync } = require('esbuild');

module.exports = {
  process(source, sourcefile) {
    return transformSync(source, {
      sourcefile,
      loader: sourcefile.endsWith('.tsx') ? 'tsx' : 'ts',
      format: 'cjs',
      target: 'node20',
      sourcemap: 'both',
      // Jest's CommonJS runtime cannot evaluate import(), so it is compiled to require().
      supported: { 'dynamic-import': false },
    });
  },
};
