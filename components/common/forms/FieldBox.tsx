import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/common/Icon';

export interface FieldBoxProps {
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Draws the warning border when the warning's text is shown elsewhere. */
  hasWarning?: boolean;
  isDisabled?: boolean;
}

interface FieldState {
  hasError: boolean;
  hasWarning?: boolean;
  isFocused?: boolean;
}

/** The bordered box of a TextField or SelectField. */
export function FieldBox({
  icon,
  leading,
  trailing,
  isDisabled = false,
  children,
  ...state
}: FieldBoxProps & FieldState & { children: ReactNode }): ReactElement {
  const frameClassName = isDisabled
    ? 'bg-surface-muted'
    : `bg-surface ${getBorderClassName(state)}`;
  return (
    <View className="min-h-[50px] flex-row items-center gap-2 px-3.5">
      {/* A separate layer, so that a change of border width does not move the content. */}
      <View className={`absolute inset-0 rounded-input ${frameClassName}`} />
      {icon ? <Icon name={icon} /> : leading}
      {children}
      {state.hasError && <Icon name="alert-circle" size={22} color="danger" />}
      {trailing}
    </View>
  );
}

function getBorderClassName({ hasError, hasWarning, isFocused }: FieldState): string {
  if (hasError) return 'border-2 border-danger';
  if (hasWarning) return 'border-2 border-warning';
  return isFocused ? 'border-2 border-primary' : 'border border-border-strong';
}
