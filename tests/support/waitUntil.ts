import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 10;

export async function waitUntil(predicate: () => unknown) {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (!(await predicate())) {
    if (performance.now() > deadlineMs)
      throw new Error(`Still false after ${TIMEOUT_MS} ms: ${predicate}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
