/** Records a failure of background work that has no caller to report to. */
export function logError(error: unknown): void {
  console.warn(error);
}
