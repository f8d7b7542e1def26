import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useIsDark } from '@/components/common/theme/useIsDark';
import { ColumnCardList, type ColumnCardListProps } from './ColumnCardList';
import { ColumnHeader } from './ColumnHeader';

interface BoardColumnProps extends ColumnCardListProps {
  width: number;
  /** The cards mount when this is first true, and then stay mounted. */
  isNearViewport: boolean;
}

export const BoardColumn = memo(function BoardColumn({
  width,
  isNearViewport,
  ...listProps
}: BoardColumnProps): ReactElement {
  const { column, isDropTarget } = listProps;
  const [hasMountedCards, setHasMountedCards] = useState(isNearViewport);
  if (isNearViewport && !hasMountedCards) setHasMountedCards(true);

  const idleClassName = useIsDark() ? 'border border-border' : 'bg-surface-muted';
  const frameClassName = isDropTarget ? 'border-2 border-accent bg-accent-subtle' : idleClassName;
  return (
    <View
      role="group"
      aria-label={column.stage.name}
      className="overflow-hidden rounded-header"
      style={{ width }}
    >
      <View className={`absolute inset-0 rounded-header ${frameClassName}`} />
      <ColumnHeader column={column} />
      {hasMountedCards && <ColumnCardList {...listProps} />}
    </View>
  );
});
