import type { Feature } from '@/functions/src/core/server';
import { boardDeletionHandlers } from './boardDeletionHandlers';
import { boardHandlers } from './boardHandlers';
import { companyHandlers } from './companyHandlers';
import { sendInvitationMail } from './invitations';
import { lineHandlers } from './lineHandlers';
import { reassignOpenWork } from './reassignOpenWork';
import { teamHandlers } from './teamHandlers';

export const adminFeature: Feature = {
  requestHandlers: [
    ...companyHandlers,
    ...lineHandlers,
    ...teamHandlers,
    ...boardHandlers,
    ...boardDeletionHandlers,
  ],
  effects: [sendInvitationMail, reassignOpenWork],
};
