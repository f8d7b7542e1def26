import type { ReactElement } from 'react';
import { CheckRow, type CheckRowProps } from './CheckRow';

export function SwitchRow(props: Omit<CheckRowProps, 'role'>): ReactElement {
  return <CheckRow role="switch" {...props} />;
}
