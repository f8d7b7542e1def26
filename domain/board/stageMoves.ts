import { z } from 'zod';
import type { Card, HistoryEvent, Stage } from '@/domain/documents';
import { idSchema, instantSchema } from '@/domain/fields';

/** The part of a `stage_moved` event's payload that `undoCardMove` needs. */
export const undoableMoveSchema = z.object({
  from_stage_id: idSchema,
  from_stage_entered_at: instantSchema,
  to_stage_id: idSchema,
});

/** Stage names are copied, so that History outlives a rename or deletion of the stage. */
export function createMovePayload(
  card: Pick<Card, 'stage_entered_at'>,
  fromStage: Stage,
  toStage: Stage,
): HistoryEvent['payload'] {
  return {
    from_stage_id: fromStage.id,
    from_stage_name: fromStage.name,
    from_stage_entered_at: card.stage_entered_at,
    to_stage_id: toStage.id,
    to_stage_name: toStage.name,
    to_stage_kind: toStage.kind,
  };
}
