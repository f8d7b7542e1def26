import { createContext, use } from 'react';
import type { IconName } from '@/components/common/Icon';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  icon?: IconName;
}

export interface ConfirmRequest extends ConfirmOptions {
  id: number;
  onAnswer: (isConfirmed: boolean) => void;
}

/** Resolves to true if the user confirms, and to false if they cancel or dismiss the dialog. */
export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);
export const ConfirmRequestContext = createContext<ConfirmRequest | null>(null);

export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm must be called inside DesignSystemProvider');
  return confirm;
}
