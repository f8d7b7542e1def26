import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { runInTemporaryDirectory, runTool } from './runTool';

const PLATFORMS = ['ios', 'android'];
const REQUIRED_SOURCES = ['/index.ts', '/native/calls/createCallDevices.ts'];
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|tests|e2e|node_modules\/(porchline-dev|react-native-web))\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function assertBundle(outputDirectory: string, platform: string): void {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  assert.ok(bundleName, `the ${platform} export has no Hermes bundle`);

  const sourceMap = readFileSync(path.join(bundleDirectory, `${bundleName}.map`), 'utf8');
  const { sources } = sourceMapSchema.parse(JSON.parse(sourceMap));
  for (const source of REQUIRED_SOURCES) {
    assert.ok(sources.includes(source), `the ${platform} bundle lacks ${source}`);
  }
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
}

export function checkBundles(): Promise<void> {
  return runInTemporaryDirectory((outputDirectory) => {
    const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    runTool('expo', [
      'export',
      ...platformArguments,
      '--source-maps',
      'true',
      '--output-dir',
      outputDirectory,
    ]);
    for (const platform of PLATFORMS) assertBundle(outputDirectory, platform);
  });
}
