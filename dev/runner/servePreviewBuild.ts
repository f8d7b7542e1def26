import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import express from 'express';
import { readDevAddresses } from '@/dev/addresses';
import { runMain, startProcess, waitForExitCode } from './processes';

const OUTPUT_DIRECTORY = path.resolve('dev/.cache/preview');

// Exports the browser preview as a production build and serves it until interrupted.
void runMain(async () => {
  const exporter = startProcess(process.execPath, [
    require.resolve('expo/bin/cli'),
    'export',
    '--platform',
    'web',
    // By default, Metro uses only one of two cores.
    '--max-workers',
    String(availableParallelism()),
    '--output-dir',
    OUTPUT_DIRECTORY,
    'dev',
  ]);
  const exitCode = await waitForExitCode(exporter);
  if (exitCode !== 0) return exitCode;

  const server = express()
    .use(express.static(OUTPUT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }))
    .listen(readDevAddresses().ports.preview, 'localhost');
  await once(server, 'close');
  return 0;
});
