import { makeResponse, parse, stringify } from 'sip';
import { authenticateRequest, challenge } from 'sip/digest';
import type { WebSocket } from 'ws';
import type { SipAccount } from '@/domain/calls/sipAccount';
import { SipLeg } from './SipLeg';

/** SIP over WebSocket (RFC 7118), with digest authentication of each new INVITE. */
export class SipEndpoint {
  private readonly legsByCallId = new Map<string, SipLeg>();

  constructor(
    private readonly account: SipAccount,
    private readonly onInvite: (leg: SipLeg) => void,
  ) {}

  acceptSocket(socket: WebSocket): void {
    const { domain, username, password } = this.account;
    const digestSession = { realm: domain, qop: 'auth' };

    socket.on('message', (data) => {
      const request = parse(data.toString());
      if (!request?.method || request.method === 'ACK') return;
      const callId = request.headers['call-id'];
      const existingLeg = this.legsByCallId.get(callId);

      if (existingLeg) {
        existingLeg.handleRequest(request, socket);
      } else if (request.method !== 'INVITE' || request.headers.to.params.tag) {
        socket.send(stringify(makeResponse(request, 481, 'Call Does Not Exist')));
      } else if (!authenticateRequest(digestSession, request, { user: username, password })) {
        socket.send(
          stringify(challenge(digestSession, makeResponse(request, 401, 'Unauthorized'))),
        );
      } else {
        const leg = new SipLeg(socket, request);
        this.legsByCallId.set(callId, leg);
        leg.once('end', () => this.legsByCallId.delete(callId));
        this.onInvite(leg);
      }
    });
  }
}
