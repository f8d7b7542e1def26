import { z } from 'zod';
import { emailSchema, idSchema } from '@/domain/fields';
import { defineRequest } from './defineRequest';

export const SIGN_IN_CODE_LENGTH = 6;

export const requestSignInCode = defineRequest({
  name: 'requestSignInCode',
  access: 'public',
  input: z.object({ email: emailSchema }),
  output: z.null(),
});

export const verifySignInCode = defineRequest({
  name: 'verifySignInCode',
  access: 'public',
  input: z.object({ email: emailSchema, code: z.string().length(SIGN_IN_CODE_LENGTH) }),
  output: z.object({ token: z.string(), user_id: idSchema, org_id: idSchema }),
});
