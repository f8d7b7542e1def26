import { z } from 'zod';
import { defineRequest } from './defineRequest';

export const deleteOwnAccount = defineRequest({
  name: 'deleteOwnAccount',
  access: 'member',
  input: z.null(),
  output: z.null(),
});
