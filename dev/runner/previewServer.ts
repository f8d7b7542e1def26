import { once } from 'node:events';
import type { Server } from 'node:http';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { build } from 'esbuild';
import express from 'express';
import type { DevAddresses } from '@/dev/addresses';
import { isResponding, runProcess } from './processes';

const OUTPUT_DIRECTORY = path.resolve('dev/.cache/preview');

/** Exports the browser preview as a production build and serves it. */
export async function startPreviewServer({ ports }: DevAddresses): Promise<Server> {
  console.log("Exporting the preview's production build…");
  await exportPreview();
  await minifyBundles();
  const server = express()
    .use(express.static(OUTPUT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }))
    .listen(ports.preview, 'localhost');
  await once(server, 'listening');
  return server;
}

export async function ensurePreviewServer(addresses: DevAddresses): Promise<void> {
  if (!(await isResponding(addresses.previewUrl))) await startPreviewServer(addresses);
}

function exportPreview(): Promise<void> {
  const exportArguments = [
    require.resolve('expo/bin/cli'),
    'export',
    '--platform',
    'web',
    // By default, Metro uses only one of two cores.
    '--max-workers',
    String(availableParallelism()),
    '--no-minify',
    '--output-dir',
    OUTPUT_DIRECTORY,
    'dev',
  ];
  return runProcess(process.execPath, exportArguments, { stdio: ['ignore', 'ignore', 'inherit'] });
}

/** Replaces Metro's minification of each module, which is much slower. */
async function minifyBundles(): Promise<void> {
  await build({
    entryPoints: [`${OUTPUT_DIRECTORY}/**/*.js`],
    outbase: OUTPUT_DIRECTORY,
    outdir: OUTPUT_DIRECTORY,
    allowOverwrite: true,
    minify: true,
    // With the repository's tsconfig.json, esbuild would put every module in strict mode.
    tsconfigRaw: {},
  });
}
