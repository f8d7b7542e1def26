import { useState, type ReactNode } from 'react';

interface LazyMountProps {
  isNeeded: boolean;
  children: ReactNode;
}

/** Mounts `children` when `isNeeded` is first true, and then keeps them mounted. */
export function LazyMount({ isNeeded, children }: LazyMountProps): ReactNode {
  const [isMounted, setIsMounted] = useState(isNeeded);
  if (isNeeded && !isMounted) setIsMounted(true);
  return isMounted ? children : null;
}
