const INITIAL_DELAY_MS = 1000;

/** Calls `onTimeout` after a delay that doubles with each use, up to `maxDelayMs`. */
export class BackoffTimer {
  private delayMs = INITIAL_DELAY_MS;
  private timer: ReturnType<typeof setTimeout> | null = null;

  constructor(
    private readonly maxDelayMs: number,
    private readonly onTimeout: () => void,
  ) {}

  /** Does nothing if a call is already scheduled. */
  schedule(): void {
    if (this.timer) return;
    this.timer = setTimeout(() => {
      this.timer = null;
      this.onTimeout();
    }, this.delayMs);
    this.delayMs = Math.min(this.delayMs * 2, this.maxDelayMs);
  }

  cancel(): void {
    if (this.timer) clearTimeout(this.timer);
    this.timer = null;
  }

  /** Cancels the scheduled call and restores the initial delay. */
  reset(): void {
    this.cancel();
    this.delayMs = INITIAL_DELAY_MS;
  }
}
