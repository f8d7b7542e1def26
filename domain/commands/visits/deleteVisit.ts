import { z } from 'zod';
import { defineCommand, type CommandContext } from '@/domain/commands/defineCommand';
import { DomainError } from '@/domain/errors';
import { allowNull, idSchema } from '@/domain/fields';
import { assertOwner } from '@/domain/permissions';
import { recordVisitEvent } from '@/domain/visits/visitHistory';
import {
  assertOutcomeDetails,
  outcomeDetailsSchema,
  requireVisitInState,
  visitStateSchema,
} from '@/domain/visits/visitState';

/** The `expected` fields hold what the user saw, so that a teammate's newer work is not deleted. */
export const deleteVisit = defineCommand({
  name: 'deleteVisit',
  input: z.object({
    visit_id: idSchema,
    expected: allowNull(visitStateSchema),
    expected_details: allowNull(outcomeDetailsSchema),
    expected_photo_ids: allowNull(z.array(idSchema)),
  }),
  async run(context, { visit_id, expected, expected_details, expected_photo_ids }) {
    const { transaction, actor } = context;
    const visit = await transaction.require('visits', visit_id);
    assertOwner(visit, actor);
    if (expected) await requireVisitInState(transaction, visit_id, expected);
    if (expected_details) await assertOutcomeDetails(transaction, visit, expected_details);
    if (expected_photo_ids) await assertTeammatePhotos(context, visit_id, expected_photo_ids);
    await transaction.delete('visits', visit_id);
    if (visit.card_id) await recordVisitEvent(context, visit, 'visit_deleted');
  },
});

/** Refuses with `visit_changed` if a teammate's photo of the visit is not in `expectedIds`. */
async function assertTeammatePhotos(
  { transaction, actor }: CommandContext,
  visitId: string,
  expectedIds: string[],
): Promise<void> {
  for (const { id, owner_id } of await transaction.find('files', { visit_id: visitId })) {
    if (owner_id !== actor.id && !expectedIds.includes(id)) {
      throw new DomainError('visit_changed', `Visit ${visitId} has an unexpected photo ${id}`);
    }
  }
}
