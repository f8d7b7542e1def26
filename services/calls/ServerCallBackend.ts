import type { SipAccount } from '@/domain/calls/sipAccount';
import { recordFailedCall } from '@/domain/commands/calls/recordFailedCall';
import {
  declineCall,
  getRingToken,
  getSipAccount,
  startOutgoingCall,
  transferCall,
} from '@/domain/requests/calls';
import type { AppServices } from '@/services/appServices';
import type { Unsubscribe } from '@/services/common/Emitter';
import { ObservableValue, observeValue } from '@/services/common/ObservableValue';
import type { CallBackend, CallSignIn, OutgoingCallRequest, RingStatus } from './callBackend';
import type { CallParty, EndedCall } from './callState';
import type { Ring } from './ring';
import { getRingStatus } from './storedRings';
import { watchStoredCalls } from './watchStoredCalls';

/** Sends requests to the api Function, and reads call documents from the synced local store. */
export class ServerCallBackend implements CallBackend {
  readonly signIn = new ObservableValue<CallSignIn>({ status: 'loading' });
  /** True until the server has said otherwise. */
  readonly isVoiceConfigured = new ObservableValue(true);

  constructor(private readonly services: Pick<AppServices, 'api' | 'auth' | 'clock'>) {
    observeValue(services.auth.state, ({ status }) => {
      const session = services.auth.session.get();
      if (status === 'signed_out') this.signIn.set({ status });
      else if (session) this.signIn.set({ status: 'signed_in', userId: session.userId });
    });
  }

  async fetchSipAccount(): Promise<SipAccount | null> {
    const account = await this.send(getSipAccount, null);
    this.isVoiceConfigured.set(account !== null);
    return account;
  }

  startOutgoingCall({
    documentId,
    lineId,
    number,
  }: OutgoingCallRequest): Promise<{ token: string; account: SipAccount }> {
    return this.send(startOutgoingCall, { call_id: documentId, line_id: lineId, number });
  }

  fetchRingToken(ring: Ring): Promise<string> {
    return this.send(getRingToken, { call_id: ring.documentId, ring_attempt_id: ring.id });
  }

  watchRing(ring: Ring, listener: (status: RingStatus) => void): Unsubscribe {
    const { auth, clock } = this.services;
    let isWatching = true;
    void this.resumeSync();
    const unsubscribe = watchStoredCalls(auth, async ({ store }) => {
      const call = await store.read((reader) => reader.get('calls', ring.documentId));
      const status = getRingStatus(call, ring, clock.getNowMs());
      if (status && isWatching) listener(status);
    });
    return () => {
      isWatching = false;
      unsubscribe();
    };
  }

  async declineRing(ring: Ring): Promise<void> {
    await this.send(declineCall, { call_id: ring.documentId, ring_attempt_id: ring.id });
  }

  async transferCall(documentId: string, targetUserId: string): Promise<void> {
    await this.send(transferCall, { call_id: documentId, user_id: targetUserId });
  }

  async reportFailedCall(call: EndedCall): Promise<void> {
    const { auth, clock } = this.services;
    const session = await auth.restoreSession();
    const elapsedMs = Date.now() - call.startedAtMs;
    await session?.outbox.enqueue(recordFailedCall, {
      call_id: call.documentId,
      ring_attempt_id: call.direction === 'in' ? call.id : undefined,
      line_id: call.line.id,
      number: call.party.number,
      direction: call.direction,
      started_at: clock.getNowMs() - elapsedMs,
    });
  }

  async findCustomerName({ customerId }: CallParty): Promise<string | null> {
    if (!customerId) return null;
    const session = await this.services.auth.restoreSession();
    const customer = await session?.store.read((store) => store.get('customers', customerId));
    return customer?.name || null;
  }

  private readonly send: AppServices['api']['send'] = async (request, input) => {
    if (!(await this.services.auth.restoreSession())) {
      throw new Error(`${request.name} needs a session, but none is open`);
    }
    return this.services.api.send(request, input);
  };

  /** A push wakes an app whose listeners the operating system may have suspended. */
  private async resumeSync(): Promise<void> {
    const session = await this.services.auth.restoreSession();
    if (session && session.sync.status.get().state !== 'live') await session.sync.reconnect();
  }
}
