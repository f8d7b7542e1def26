import { useRef } from 'react';

/** Returns a handler that ignores calls while `action` is running, so a double tap saves once. */
export function useExclusiveAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): (...parameters: Parameters) => Promise<void> {
  const isRunningRef = useRef(false);
  return async (...parameters) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await action(...parameters);
    } finally {
      isRunningRef.current = false;
    }
  };
}
