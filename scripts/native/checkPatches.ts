import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT, runTool } from './runTool';

const CALLKEEP_MODULE_PATH =
  'node_modules/react-native-callkeep/android/src/main/java/io/wazo/callkeep/RNCallKeepModule.java';

/** React Native throws on import when a module exports two methods under one name. */
export function findDuplicateReactMethods(javaSource: string): string[] {
  const matches = [...javaSource.matchAll(/@ReactMethod\s+public \w+ (\w+)\s*\(/g)];
  const names = matches.flatMap((match) => match[1] ?? []);
  return names.filter((name, index) => names.indexOf(name) !== index);
}

export function checkPatches(): void {
  runTool('patch-package', ['--error-on-fail', '--error-on-warn']);
  const javaSource = readFileSync(path.join(PROJECT_ROOT, CALLKEEP_MODULE_PATH), 'utf8');
  assert.deepEqual(findDuplicateReactMethods(javaSource), []);
}
