import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '@/constants/layout';
import {
  getRowPosition,
  RowPositionContext,
  RowVariantContext,
  type RowLayout,
} from './rowPosition';

interface RowGroupProps {
  variant?: RowLayout['variant'];
  className?: string;
  /** Each child is one row. A fragment counts as one child. */
  children: ReactNode;
}

/** Joins a short, fixed list of rows into one card. */
export function RowGroup({
  variant = 'card',
  className = '',
  children,
}: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className={`rounded-card ${className}`} style={variant === 'card' && SHADOWS.card}>
      <RowVariantContext value={variant}>
        {rows.map((row, index) => (
          <RowPositionContext key={row.key} value={getRowPosition(index, rows.length)}>
            {row}
          </RowPositionContext>
        ))}
      </RowVariantContext>
    </View>
  );
}
