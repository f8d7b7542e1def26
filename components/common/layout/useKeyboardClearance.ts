import { createContext, use, useEffect } from 'react';

/** Provided by FormScreen. */
export const SetKeyboardClearanceContext = createContext<((height: number) => void) | null>(null);

/** Has the enclosing FormScreen keep `height` more points visible below the focused input. */
export function useKeyboardClearance(height: number): void {
  const setClearance = use(SetKeyboardClearanceContext);
  useEffect(() => {
    if (height === 0) return undefined;
    setClearance?.(height);
    return () => setClearance?.(0);
  }, [height, setClearance]);
}
