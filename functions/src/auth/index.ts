import { requestSignInCode, verifySignInCode } from '@/domain/requests/auth';
import { handlePublicRequest } from '@/functions/src/core/requestHandlers';
import type { Feature } from '@/functions/src/core/server';
import { exchangeCodeForToken, sendSignInCode } from './signIn';

export const authFeature: Feature = {
  requestHandlers: [
    handlePublicRequest(requestSignInCode, sendSignInCode),
    handlePublicRequest(verifySignInCode, exchangeCodeForToken),
  ],
};
