import { lruMemoize } from '@reduxjs/toolkit';
import { useCallback, useSyncExternalStore } from 'react';
import { MINUTE_MS, getDay } from '@/domain/time';
import { useServices, useWorkspace } from './contexts';

/** Every timezone's midnight falls on a quarter of an hour. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** Shared by all components, because each list row needs the day and `Intl` is slow on Hermes. */
const getMemoizedDay = lruMemoize(getDay);

/** Returns the time rounded down to `intervalMs`, and renders again whenever that value changes. */
export function useNow(intervalMs = MINUTE_MS): number {
  return useClockValue(intervalMs, (nowMs) => nowMs);
}

/** Returns the current `YYYY-MM-DD` day in the organisation's timezone. */
export function useToday(): string {
  const { timezone } = useWorkspace().organisation;
  return useClockValue(QUARTER_HOUR_MS, (nowMs) => getMemoizedDay(nowMs, timezone));
}

/** Renders again when the result of `getValue`, given the time rounded down to `intervalMs`, changes. */
function useClockValue<Value>(intervalMs: number, getValue: (nowMs: number) => Value): Value {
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
