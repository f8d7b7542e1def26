import { z } from 'zod';
import { appearanceSchema } from '@/domain/collections/organisation';
import { defineCommand } from '@/domain/commands/defineCommand';

export const updatePreferences = defineCommand({
  name: 'updatePreferences',
  input: z.object({ do_not_disturb: z.boolean(), appearance: appearanceSchema }).partial(),
  async run({ transaction, actor }, changes) {
    if (!(await transaction.get('preferences', actor.id))) {
      await transaction.create('preferences', actor.id, { user_id: actor.id });
    }
    await transaction.update('preferences', actor.id, changes);
  },
});
