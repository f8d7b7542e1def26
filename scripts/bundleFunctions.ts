import type { BuildOptions } from 'esbuild';

/** Returns the esbuild options that bundle a Functions entry with `domain/`, leaving packages out. */
export function getFunctionsBuildOptions(entryFile: string, outputFile: string): BuildOptions {
  return {
    entryPoints: [entryFile],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    packages: 'external',
    sourcemap: true,
    logLevel: 'warning',
  };
}
