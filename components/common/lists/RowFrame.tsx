import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  RowPositionContext,
  RowVariantContext,
  type RowLayout,
  type RowPosition,
} from './rowPosition';

const CARD_PADDING = 14;

// FlashList positions rows to within 1 pt, so each row extends 1 pt behind the next one.
const CARD_CLASS_NAMES: Record<RowPosition, string> = {
  only: 'rounded-card border-y',
  first: '-mb-px rounded-t-card border-t pb-px',
  middle: '-mb-px pb-px',
  last: 'rounded-b-card border-b',
};

interface RowFrameProps extends Partial<RowLayout> {
  /** Distance from the start of the content to the start of the divider. */
  dividerInset?: number;
  hasDivider?: boolean;
  testID?: string;
  children: ReactNode;
}

/** One row's part of a rounded card: background, border, horizontal padding and divider. */
export function RowFrame({
  dividerInset = 0,
  hasDivider = true,
  testID,
  children,
  ...layout
}: RowFrameProps): ReactElement {
  const position = layout.position ?? use(RowPositionContext);
  const isCard = (layout.variant ?? use(RowVariantContext)) === 'card';
  const padding = isCard ? CARD_PADDING : 0;
  const hasNextRow = position === 'first' || position === 'middle';
  return (
    <View
      testID={testID}
      className={isCard ? `border-x border-border bg-surface ${CARD_CLASS_NAMES[position]}` : ''}
      style={{ paddingHorizontal: padding }}
    >
      {children}
      {hasDivider && hasNextRow && (
        <View
          className={`absolute right-0 h-px bg-border ${isCard ? 'bottom-px' : 'bottom-0'}`}
          style={{ left: padding + dividerInset }}
        />
      )}
    </View>
  );
}
