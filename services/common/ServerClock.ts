import { Emitter } from './Emitter';

export interface Clock {
  getNowMs(): number;
}

/** The phone's clock, corrected by the last time that the server reported. */
export class ServerClock implements Clock {
  readonly calibrations = new Emitter<void>();
  private offsetMs = 0;

  getNowMs(): number {
    return Date.now() + this.offsetMs;
  }

  /** `serverTimeMs` was read between `requestedAtMs`, on the phone's clock, and now. */
  calibrate(serverTimeMs: number, requestedAtMs: number): void {
    const receivedAtMs = Date.now();
    const isPhoneClockCorrect = serverTimeMs >= requestedAtMs && serverTimeMs <= receivedAtMs;
    this.setOffsetMs(isPhoneClockCorrect ? 0 : serverTimeMs - receivedAtMs);
  }

  getOffsetMs(): number {
    return this.offsetMs;
  }

  setOffsetMs(offsetMs: number): void {
    this.offsetMs = offsetMs;
    this.calibrations.emit();
  }
}
