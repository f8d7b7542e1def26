import { setTimeout as sleep } from 'node:timers/promises';
import { createSid } from '@/dev/standIns/carrier/FakeCarrier';
import { decodeWav } from '@/domain/calls/wav';
import { SECOND_MS } from '@/domain/time';
import { getAccountUrl } from '@/functions/src/carrier/messagesApi';
import type { Settings } from '@/functions/src/settings';
import { CallQueues } from './CallQueues';
import { CustomerLeg } from './CustomerLeg';
import type { CustomerPhone } from './CustomerPhone';
import { dialNumber } from './dialNumber';
import type { Leg } from './Leg';
import { SipLeg } from './SipLeg';
import { fetchVerbs, type Verb } from './verbs';

type WebhookFields = Record<string, string>;

/** Interprets voice XML as a carrier does. */
export class Exchange {
  readonly phones = new Set<CustomerPhone>();
  readonly dialedLegsById = new Map<string, CustomerLeg>();
  readonly recordingsBySid = new Map<string, Buffer>();
  private readonly queues = new CallQueues();

  constructor(readonly settings: Settings) {}

  getRecordingUrl(recordingSid: string): string {
    return `${getAccountUrl(this.settings.carrier)}/Recordings/${recordingSid}`;
  }

  async runIncomingCall(leg: CustomerLeg): Promise<void> {
    await this.runCall(leg, '/voice/incoming');
    await fetchVerbs(this.settings, '/voice/status', leg).catch(console.error);
  }

  /** Runs the verbs at `url`, then hangs up. */
  async runCall(leg: Leg, url: string): Promise<void> {
    await this.runDocument(leg, url).catch(console.error);
    leg.end();
  }

  /** A verb with an `action` hands control to the document there. */
  private async runDocument(leg: Leg, url: string, fields?: WebhookFields): Promise<void> {
    for (const verb of await fetchVerbs(this.settings, url, leg, fields)) {
      if (verb.name === 'Hangup' || verb.name === 'Reject') return;
      const result = await this.runVerb(leg, verb);
      if (verb.attributes.action) return this.runDocument(leg, verb.attributes.action, result);
      if (leg.hasEnded) return;
    }
  }

  private async runVerb(leg: Leg, verb: Verb): Promise<WebhookFields> {
    const [noun] = verb.children;
    if (noun?.name === 'Number') return dialNumber(this, leg, verb, noun);
    if (noun?.name === 'Queue' && leg instanceof SipLeg) {
      await this.queues.dequeue(noun.text, leg, Number(verb.attributes.timeout) * SECOND_MS);
      return {};
    }
    if (leg instanceof CustomerLeg) {
      if (verb.name === 'Enqueue') return this.enqueue(leg, verb);
      if (verb.name === 'Record') return this.record(leg, verb);
      if (verb.name === 'Say') {
        leg.send({ type: 'heard', text: verb.text });
        return {};
      }
    }
    throw new Error(
      `The voice stand-in does not support <${verb.name}> on a ${leg.constructor.name}`,
    );
  }

  private async enqueue(leg: CustomerLeg, { text, attributes }: Verb): Promise<WebhookFields> {
    const result = await this.queues.enqueue(text, leg, (signal) =>
      this.runWaitDocuments(leg, attributes.waitUrl ?? '', signal),
    );
    return { QueueResult: result };
  }

  /** Resolves at `<Leave>`, and rejects when `signal` aborts. */
  private async runWaitDocuments(
    leg: CustomerLeg,
    waitUrl: string,
    signal: AbortSignal,
  ): Promise<void> {
    let url = waitUrl;
    while (true) {
      for (const { name, text, attributes } of await fetchVerbs(this.settings, url, leg)) {
        signal.throwIfAborted();
        if (name === 'Leave') return;
        if (name === 'Redirect') url = text;
        if (name === 'Pause') await sleep(Number(attributes.length) * SECOND_MS, null, { signal });
        if (name === 'Play') {
          leg.send({ type: 'play', url: text });
          const wav = new Uint8Array(await (await fetch(text)).arrayBuffer());
          await sleep(getDurationSeconds(wav) * SECOND_MS, null, { signal });
        }
      }
    }
  }

  private async record(leg: CustomerLeg, { attributes }: Verb): Promise<WebhookFields> {
    const wav = await leg.record();
    if (!wav) return {};
    const recordingSid = createSid('RE');
    this.recordingsBySid.set(recordingSid, wav);
    const fields = {
      RecordingSid: recordingSid,
      RecordingStatus: 'completed',
      RecordingUrl: this.getRecordingUrl(recordingSid),
      RecordingDuration: String(Math.ceil(getDurationSeconds(wav))),
    };
    fetchVerbs(this.settings, attributes.recordingStatusCallback ?? '', leg, fields).catch(
      console.error,
    );
    return fields;
  }
}

function getDurationSeconds(wav: Uint8Array): number {
  const audio = decodeWav(wav);
  if (!audio) throw new Error('The audio is not a 16-bit mono PCM WAV file');
  return audio.samples.length / audio.sampleRate;
}
