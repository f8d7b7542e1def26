import { randomUUID } from 'node:crypto';
import { postWebhook } from '@/dev/standIns/carrier/postWebhook';
import { parseVerbs, type Verb } from '@/dev/standIns/voice/verbs';
import { encodeWav } from '@/domain/calls/wav';
import type { User } from '@/domain/documents';
import type { TestServer } from '@/tests/support/testServer';

export const CALLER_NUMBER = '+15125550142';
export const RECORDING_SID = 'RE1';
// One second of silence, then one of sound.
const SAMPLES = new Float32Array(16_000).map((_sample, index) => (index < 8000 ? 0 : 0.5));
export const RECORDING_WAV = Buffer.from(encodeWav({ samples: SAMPLES, sampleRate: 8000 }));

/** Posts a carrier's voice webhooks one at a time, for one call to the Service line. */
export class VoiceCarrier {
  constructor(private readonly backend: TestServer) {}

  /** Signs each of `users` in on one more phone. */
  async addDevices(...users: User[]) {
    const devices = users.map((user) =>
      this.backend.company.seed.add('devices', {
        user_id: user.id,
        platform: 'android',
        token: randomUUID(),
      }),
    );
    await this.backend.writeSeed();
    return devices;
  }

  async postWebhook(url: string, fields = {}) {
    const response = await postWebhook(this.backend.server.settings, url, {
      CallSid: 'CA1',
      From: CALLER_NUMBER,
      To: this.backend.company.lines.service.number,
      CallStatus: 'in-progress',
      ...fields,
    });
    expect(response.status).toBe(200);
    return parseVerbs(await response.text());
  }

  getRecordings() {
    return this.backend.standIns.voice.exchange.recordingsBySid;
  }

  async reportRecording() {
    const [, record] = await this.postWebhook('/voice/incoming');
    await this.postWebhook(record.attributes.recordingStatusCallback, {
      RecordingSid: RECORDING_SID,
      RecordingUrl: this.backend.standIns.voice.exchange.getRecordingUrl(RECORDING_SID),
      RecordingDuration: '2',
    });
    await this.backend.runEffects();
  }

  /** Returns the first verb of the response. */
  async startCall(fields = {}) {
    const [verb] = await this.postWebhook('/voice/incoming', fields);
    return verb;
  }

  async finishVerb(verb: Verb, fields = {}) {
    const [nextVerb] = await this.postWebhook(verb.attributes.action, fields);
    return nextVerb;
  }

  async pollQueue(enqueue: Verb) {
    const [verb] = await this.postWebhook(enqueue.attributes.waitUrl);
    return verb.name;
  }

  async sendInvite(token: string, legId: string = randomUUID()) {
    const [verb] = await this.postWebhook('/voice/sip', {
      CallSid: legId,
      From: 'sip:porchline@sip.porchline.example',
      To: 'sip:+19005550100@sip.porchline.example',
      'SipHeader_X-Call-Token': token,
    });
    return verb;
  }

  answerAs(user: User, legId?: string) {
    return this.sendInvite(this.getLastPush(user).call_token, legId);
  }

  hangUp(fields = {}) {
    return this.postWebhook('/voice/status', { CallStatus: 'completed', ...fields });
  }

  async missCall(fields = {}) {
    await this.startCall(fields);
    await this.hangUp(fields);
  }

  listRingPushes() {
    return this.backend.standIns.push.pushes
      .filter((push) => push.type === 'ring')
      .map((push) => push.payload);
  }

  getLastPush(user: User) {
    return this.listRingPushes().findLast((push) => push.user_id === user.id);
  }

  async getCall() {
    const [call] = await this.backend.list('calls');
    return call;
  }

  configureLine(fields: object) {
    return this.backend.patch('phone_lines', this.backend.company.lines.service.id, fields);
  }
}
