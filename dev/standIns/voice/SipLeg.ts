import { generateBranch, makeResponse, stringify, type Message } from 'sip';
import type { WebSocket } from 'ws';
import { CALL_TOKEN_HEADER } from '@/domain/calls/sipAccount';
import type { CustomerLeg } from './CustomerLeg';
import { Leg } from './Leg';

const CONTACT = [{ uri: 'sip:carrier@carrier.invalid;transport=ws' }];

/** The SIP dialog that a member's phone starts. SDP is relayed, so audio flows between the two ends. */
export class SipLeg extends Leg {
  private customer: CustomerLeg | null = null;
  private isEndedByPhone = false;

  constructor(
    private socket: WebSocket,
    private readonly invite: Message,
  ) {
    super(invite.headers.from.uri, invite.headers.to.uri);
    this.respond(invite, 100, 'Trying');
    this.once('end', () => this.notifyPhoneOfEnd());
  }

  override getWebhookFields(): Record<string, string> {
    const token = String(this.invite.headers[CALL_TOKEN_HEADER.toLowerCase()] ?? '');
    return { ...super.getWebhookFields(), [`SipHeader_${CALL_TOKEN_HEADER}`]: token };
  }

  reportRinging(): void {
    this.respond(this.invite, 180, 'Ringing');
  }

  /** Connects the audio, and resolves when either side hangs up. */
  async bridge(customer: CustomerLeg): Promise<void> {
    await this.relayOffer(this.invite, customer);
    customer.showStatus('connected');
    await Promise.race([this.ended, customer.ended]);
    customer.showStatus('calling');
  }

  /** After a network change, the dialog's requests arrive on a new `socket`. */
  handleRequest(request: Message, socket: WebSocket): void {
    this.socket = socket;
    if (request.method === 'INVITE') {
      if (this.customer) void this.relayOffer(request, this.customer);
      return;
    }
    this.respond(request, 200, 'OK');
    if (request.method === 'INFO') {
      this.customer?.send({
        type: 'heard',
        text: /Signal=(.)/.exec(request.content ?? '')?.[1] ?? '',
      });
    }
    if (request.method === 'CANCEL') this.respond(this.invite, 487, 'Request Terminated');
    if (request.method === 'CANCEL' || request.method === 'BYE') {
      this.isEndedByPhone = true;
      this.end();
    }
  }

  private async relayOffer(invite: Message, customer: CustomerLeg): Promise<void> {
    const sdp = await customer.negotiate(this.id, invite.content ?? '');
    if (sdp === null || this.hasEnded) return;
    this.customer = customer;
    this.respond(invite, 200, 'OK', sdp);
  }

  private notifyPhoneOfEnd(): void {
    if (this.isEndedByPhone) return;
    if (!this.customer) return this.respond(this.invite, 603, 'Decline');
    const { from, to, contact, 'call-id': callId } = this.invite.headers;
    const headers = {
      via: [{ protocol: 'WS', host: 'carrier.invalid', params: { branch: generateBranch() } }],
      from: { ...to, params: { tag: this.id } },
      to: from,
      'call-id': callId,
      cseq: { seq: 1, method: 'BYE' },
    };
    this.socket.send(stringify({ method: 'BYE', uri: contact?.[0]?.uri, headers }));
  }

  private respond(request: Message, status: number, reason: string, sdp?: string): void {
    const headers = {
      to: { ...request.headers.to, params: { tag: this.id } },
      contact: CONTACT,
      ...(sdp && { 'content-type': 'application/sdp' }),
    };
    this.socket.send(stringify(makeResponse(request, status, reason, { headers, content: sdp })));
  }
}
