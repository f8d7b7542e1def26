import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/states/EmptyState';

export function NoBoardsState(): ReactElement {
  const { t } = useTranslation('board');
  return (
    <EmptyState
      illustration="board"
      title={t('board.none.title')}
      message={t('board.none.message')}
    />
  );
}
