import { useState, type ReactElement } from 'react';
import type { CheckRowProps } from '@/components/common/lists/CheckRow';
import { SwitchRow } from '@/components/common/lists/SwitchRow';
import { useIsOnline } from '@/components/session/useSyncStatus';

interface RequestSwitchRowProps extends Omit<CheckRowProps, 'role' | 'onChange'> {
  /** Asked before the switch turns on. */
  confirmEnabling?: () => Promise<boolean>;
  /** Resolves with null if the request failed. */
  onSave: (isChecked: boolean) => Promise<object | null>;
}

/** A switch for a setting on the server. It shows the requested value until sync delivers it. */
export function RequestSwitchRow({
  isChecked,
  isDisabled,
  confirmEnabling,
  onSave,
  ...rowProps
}: RequestSwitchRowProps): ReactElement {
  const isOnline = useIsOnline();
  const [isSaving, setIsSaving] = useState(false);
  const [requestedValue, setRequestedValue] = useState<boolean | null>(null);
  if (!isSaving && requestedValue === isChecked) setRequestedValue(null);

  async function saveValue(value: boolean): Promise<void> {
    if (isSaving) return;
    if (value && confirmEnabling && !(await confirmEnabling())) return;
    setIsSaving(true);
    setRequestedValue(value);
    if (!(await onSave(value))) setRequestedValue(null);
    setIsSaving(false);
  }

  return (
    <SwitchRow
      {...rowProps}
      isChecked={requestedValue ?? isChecked}
      isDisabled={isDisabled || !isOnline}
      onChange={saveValue}
    />
  );
}
