import type { ReactNode } from 'react';

export function CallLayout({
  children,
}: {
  isNavigationReady: boolean;
  children: ReactNode;
}): ReactNode {
  return children;
}
