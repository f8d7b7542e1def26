import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const OFFLINE_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  BROWSER: 'none',
};
const POLL_INTERVAL_MS = 250;
const START_TIMEOUT_MS = 300_000;

const runningProcesses = new Set<ChildProcess>();

/** Starts a child in its own process group, so that it gets one interrupt, from `stopProcesses`. */
export function startProcess(
  command: string,
  commandArguments: string[],
  options: SpawnOptions = {},
): ChildProcess {
  const child = spawn(command, commandArguments, {
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
    ...options,
    env: { ...process.env, ...OFFLINE_VARIABLES, ...options.env },
  });
  runningProcesses.add(child);
  child.once('exit', () => runningProcesses.delete(child));
  child.once('error', (error) => {
    runningProcesses.delete(child);
    console.error(
      `Cannot start "${command}" (${error.message}). README.md lists the prerequisites.`,
    );
  });
  return child;
}

export async function waitForExitCode(child: ChildProcess): Promise<number> {
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}

/** Runs a child to its end, and rejects unless its exit code is 0. */
export async function runProcess(
  command: string,
  commandArguments: string[],
  options: SpawnOptions = {},
): Promise<void> {
  const child = startProcess(command, commandArguments, options);
  const exitCode = await waitForExitCode(child);
  if (exitCode !== 0)
    throw new Error(`"${child.spawnargs.join(' ')}" exited with code ${exitCode}`);
}

export async function isResponding(url: string): Promise<boolean> {
  const response = await fetch(url).catch(() => null);
  return response?.ok ?? false;
}

/** Resolves once `url` responds successfully; rejects if `child`, which serves it, exits first. */
export async function waitForUrl(url: string, child: ChildProcess): Promise<void> {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (runningProcesses.has(child) && Date.now() < deadlineMs) {
    if (await isResponding(url)) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`"${child.spawnargs.join(' ')}" exited or timed out before ${url} responded`);
}

async function stopProcesses(): Promise<void> {
  // `main` can start another child while these stop.
  while (runningProcesses.size > 0) {
    await Promise.all(
      [...runningProcesses].map((child) => {
        if (child.pid) process.kill(-child.pid, 'SIGINT');
        return waitForExitCode(child);
      }),
    );
  }
}

/** Runs `main`, then stops every child process and exits. An interrupt does the same at once. */
export async function runMain(main: () => Promise<number>): Promise<void> {
  const interrupted = new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
  });
  const exitCode = await Promise.race([main(), interrupted]).catch((error) => {
    console.error(error);
    return 1;
  });
  await stopProcesses();
  process.exit(exitCode);
}
