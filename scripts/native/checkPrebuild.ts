import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { assertAndroidProject } from './assertAndroidProject';
import { assertIosProject } from './assertIosProject';
import { PROJECT_ROOT, runInTemporaryDirectory, runTool } from './runTool';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'constants',
  'modules',
  'plugins',
];

/** Prebuilds a copy, because prebuild edits package.json and overwrites ios/ and android/. */
export function checkPrebuild(): Promise<void> {
  return runInTemporaryDirectory(async (directory) => {
    for (const input of PREBUILD_INPUTS) {
      cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
    runTool('expo', ['prebuild', '--no-install'], directory);
    assertIosProject(directory);
    await assertAndroidProject(directory);
  });
}
