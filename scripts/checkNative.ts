import { checkAutolinking } from './native/checkAutolinking';
import { checkBundles } from './native/checkBundles';
import { checkPatches } from './native/checkPatches';
import { checkPrebuild } from './native/checkPrebuild';

const CHECKS: Record<string, () => void | Promise<void>> = {
  patches: checkPatches,
  autolinking: checkAutolinking,
  prebuild: checkPrebuild,
  bundles: checkBundles,
};

/** Runs the checks in `requestedNames`, or all of them if it is empty. */
async function runChecks(requestedNames: string[]): Promise<void> {
  const allNames = Object.keys(CHECKS);
  for (const name of requestedNames.length > 0 ? requestedNames : allNames) {
    const runCheck = CHECKS[name];
    if (!runCheck) throw new Error(`check must be one of ${allNames.join(', ')}, got ${name}`);
    await runCheck();
    console.log(`ok ${name}`);
  }
}

runChecks(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
