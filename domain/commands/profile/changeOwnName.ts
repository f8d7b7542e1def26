import { z } from 'zod';
import { defineCommand } from '@/domain/commands/defineCommand';
import { nameSchema } from '@/domain/fields';

export const changeOwnName = defineCommand({
  name: 'changeOwnName',
  input: z.object({ name: nameSchema }),
  getUserText: ({ name }) => name,
  async run({ transaction, actor }, { name }) {
    await transaction.update('users', actor.id, { name });
  },
});
