import type { ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { CardListSkeleton } from './CardListSkeleton';
import {
  BOARD_PADDING,
  COLUMN_GAP,
  COLUMN_HEADER_HEIGHT,
  COLUMN_PADDING,
  getColumnLayout,
} from './drag/columnLayout';

const COLUMN_COUNT = 2;

export function BoardSkeleton(): ReactElement {
  const { columnWidth } = getColumnLayout(useWindowDimensions().width, COLUMN_COUNT);
  return (
    <View className="flex-row overflow-hidden" style={{ padding: BOARD_PADDING, gap: COLUMN_GAP }}>
      {Array.from({ length: COLUMN_COUNT }, (_, index) => (
        <View
          key={index}
          className="rounded-header bg-surface-muted"
          style={{ width: columnWidth, padding: COLUMN_PADDING, paddingTop: COLUMN_HEADER_HEIGHT }}
        >
          {index === 0 && <CardListSkeleton />}
        </View>
      ))}
    </View>
  );
}
