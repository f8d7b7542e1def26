import {
  declineCall,
  getRingToken,
  getSipAccount,
  requestTestRing,
  startOutgoingCall,
  transferCall,
} from '@/domain/requests/calls';
import { handleRequest } from '@/functions/src/core/requestHandlers';
import type { Feature } from '@/functions/src/core/server';
import { declineRing, issueRingToken } from './answering';
import { endExpiredCalls } from './callEvents';
import { announceMissedCall } from './missedCallHooks';
import { authorizeOutgoingCall } from './outgoingCalls';
import { returnCallsByCall, returnCallsByText } from './returnedCallHooks';
import { findSipAccount } from './sipAccount';
import { scheduleTestRing, sendTestRing } from './testRing';
import { requestTransfer } from './transfers';
import { copyVoicemail } from './voicemail';
import { createVoiceRouter } from './voiceRouter';

export const callsFeature: Feature = {
  requestHandlers: [
    handleRequest(getSipAccount, async ({ server }) => findSipAccount(server.settings)),
    handleRequest(startOutgoingCall, authorizeOutgoingCall),
    handleRequest(getRingToken, issueRingToken),
    handleRequest(declineCall, declineRing),
    handleRequest(transferCall, requestTransfer),
    handleRequest(requestTestRing, scheduleTestRing),
  ],
  writeHooks: [announceMissedCall, returnCallsByCall, returnCallsByText],
  effects: [copyVoicemail, sendTestRing],
  scheduledJobs: [endExpiredCalls],
  createRouter: createVoiceRouter,
};
