import { useCallback } from 'react';
import { useOptimisticResult } from '@/components/session/useOptimisticResult';
import type { StageColumn } from '@/services/board/board.queries';
import type { MoveStartListener } from './useMoveCard';

/** Shows a card in its new column at once. Totals and time in stage change once the move is stored. */
export function useOptimisticColumns(
  storedColumns: StageColumn[],
): [StageColumn[], MoveStartListener] {
  const [columns, showChange] = useOptimisticResult(storedColumns);
  const showMove = useCallback<MoveStartListener>(
    (cardId, toStageId, write) =>
      showChange((current) => moveToColumn(current, cardId, toStageId), write),
    [showChange],
  );
  return [columns, showMove];
}

function moveToColumn(columns: StageColumn[], cardId: string, toStageId: string): StageColumn[] {
  const card = columns.flatMap(({ cards }) => cards).find(({ id }) => id === cardId);
  if (!card || card.stage_id === toStageId) return columns;
  return columns.map((column) => {
    if (column.id === toStageId) {
      return { ...column, cards: [{ ...card, stage_id: toStageId }, ...column.cards] };
    }
    if (column.id === card.stage_id) {
      return { ...column, cards: column.cards.filter(({ id }) => id !== cardId) };
    }
    return column;
  });
}
