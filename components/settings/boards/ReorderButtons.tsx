import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { useIsOnline } from '@/components/session/useSyncStatus';
import type { PositionOffset } from '@/domain/requests/admin';

interface ReorderButtonsProps {
  name: string;
  index: number;
  itemCount: number;
  isPending: boolean;
  onMove: (offset: PositionOffset) => void;
}

export function ReorderButtons({
  name,
  index,
  itemCount,
  isPending,
  onMove,
}: ReorderButtonsProps): ReactElement {
  const { t } = useTranslation('settings');
  const isOnline = useIsOnline();
  const isDisabled = isPending || !isOnline;
  const buttonProps = { variant: 'text', tone: 'accent', iconSize: 20 } as const;
  return (
    <View className="-mr-2 flex-row">
      <IconButton
        {...buttonProps}
        icon="arrow-up"
        label={t('boards.moveUp', { name })}
        isDisabled={isDisabled || index === 0}
        onPress={() => onMove(-1)}
      />
      <IconButton
        {...buttonProps}
        icon="arrow-down"
        label={t('boards.moveDown', { name })}
        isDisabled={isDisabled || index === itemCount - 1}
        onPress={() => onMove(1)}
      />
    </View>
  );
}
