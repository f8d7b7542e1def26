import { z } from 'zod';
import { defineCommand } from '@/domain/commands/defineCommand';
import { idSchema } from '@/domain/fields';
import { assertOwner } from '@/domain/permissions';

export const deleteFile = defineCommand({
  name: 'deleteFile',
  input: z.object({ file_id: idSchema }),
  async run({ transaction, actor }, input) {
    const file = await transaction.get('files', input.file_id);
    if (!file) return;
    assertOwner(file, actor);
    await transaction.delete('files', file.id);
  },
});
