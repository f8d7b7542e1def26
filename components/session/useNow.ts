import { useCallback, useSyncExternalStore } from 'react';
import { MINUTE_MS } from '@/domain/time';
import { TodayContext, useRequiredContext, useServices } from './contexts';

/** Returns the time rounded down to `intervalMs`, and renders again whenever that value changes. */
export function useNow(intervalMs = MINUTE_MS): number {
  return useClockValue(intervalMs, (nowMs) => nowMs);
}

/** Returns the current `YYYY-MM-DD` day in the organisation's timezone. */
export function useToday(): string {
  return useRequiredContext(TodayContext, 'TodayContext');
}

/** Renders again when the result of `getValue`, given the time rounded down to `intervalMs`, changes. */
export function useClockValue<Value>(
  intervalMs: number,
  getValue: (nowMs: number) => Value,
): Value {
  const { clock, devices } = useServices();
  const subscribeToTicks = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function scheduleTick(): void {
        clearTimeout(timer);
        timer = setTimeout(scheduleTick, intervalMs - (clock.getNowMs() % intervalMs));
        notify();
      }
      scheduleTick();
      const unsubscribes = [
        devices.isForeground.subscribe(scheduleTick),
        clock.calibrations.subscribe(scheduleTick),
      ];
      return () => {
        clearTimeout(timer);
        for (const unsubscribe of unsubscribes) unsubscribe();
      };
    },
    [clock, devices, intervalMs],
  );
  return useSyncExternalStore(subscribeToTicks, () =>
    getValue(Math.floor(clock.getNowMs() / intervalMs) * intervalMs),
  );
}
