import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { getAccountUrl } from '@/functions/src/carrier/messagesApi';
import type { Settings } from '@/functions/src/settings';
import { INBOUND_TEXT_PATH } from '@/functions/src/texting/webhookPaths';
import type { CarrierRecord, SendFault } from './carrierRecords';
import { postWebhook } from './postWebhook';

const CALLBACK_DELAY_MS = 1000;
const UNREACHABLE_HANDSET_CODE = 30003;

export interface CarrierFile {
  contentType: string;
  bytes: Uint8Array;
}

export interface CustomerText {
  from: string;
  to: string;
  body?: string;
  media?: CarrierFile[];
}

type NewRecord = Omit<CarrierRecord, 'sid' | 'error_code' | 'date_created'>;

/** The carrier's state, and the webhooks that it posts. */
export class FakeCarrier {
  /** Texts in both directions, oldest first. */
  readonly messages: CarrierRecord[] = [];
  /** Every file that a customer sent, which their phone still shows after the carrier deletes it. */
  readonly filesById = new Map<string, CarrierFile>();
  /** The files that the carrier's API still serves. */
  readonly hostedFileIds = new Set<string>();
  sendRequestCount = 0;
  /** While false, a test posts status callbacks itself with `postStatus`. */
  areCallbacksEnabled = true;
  /** While true, a media download is cut off after its first byte. */
  isMediaFailing = false;
  /** While true, deleting a media file gets HTTP 500. */
  isDeletionFailing = false;
  maxPageSize = 1000;
  private readonly faultsByLineNumber = new Map<string, SendFault[]>();
  private readonly deliveries: Promise<void>[] = [];
  private readonly shutdown = new AbortController();

  constructor(readonly settings: Settings) {}

  /** Queues `fault` for one send from `lineNumber`. */
  failNextSend(lineNumber: string, fault: SendFault): void {
    this.faultsByLineNumber.set(lineNumber, [...this.listFaults(lineNumber), fault]);
  }

  listFaults(lineNumber: string): SendFault[] {
    return this.faultsByLineNumber.get(lineNumber) ?? [];
  }

  takeFault(lineNumber: string): SendFault | undefined {
    return this.listFaults(lineNumber).shift();
  }

  /** Records a customer's text and posts the inbound webhook. */
  sendCustomerText({ from, to, body = '', media = [] }: CustomerText): Promise<Response> {
    const sid = createSid('SM');
    const mediaFields: Record<string, string> = { NumMedia: String(media.length) };
    const mediaUrls = media.map((file, index) => {
      const fileId = createSid('ME');
      const url = `${getAccountUrl(this.settings.carrier)}/Messages/${sid}/Media/${fileId}`;
      this.filesById.set(fileId, file);
      this.hostedFileIds.add(fileId);
      mediaFields[`MediaUrl${index}`] = url;
      mediaFields[`MediaContentType${index}`] = file.contentType;
      return url;
    });
    this.addRecord(sid, {
      from,
      to,
      body,
      status: 'received',
      media_urls: mediaUrls,
      status_callback: null,
    });
    const fields = { MessageSid: sid, From: from, To: to, Body: body, ...mediaFields };
    return postWebhook(this.settings, INBOUND_TEXT_PATH, fields);
  }

  /** Records a business's text, and later reports it as sent and then as `finalStatus`. */
  acceptText(
    fields: Omit<NewRecord, 'status'>,
    finalStatus: 'delivered' | 'undelivered',
  ): CarrierRecord {
    const record = this.addRecord(createSid('SM'), { ...fields, status: 'queued' });
    if (this.areCallbacksEnabled) this.deliveries.push(this.reportDelivery(record, finalStatus));
    return record;
  }

  async postStatus(record: CarrierRecord, status: string): Promise<void> {
    record.status = status;
    record.error_code = status === 'undelivered' ? UNREACHABLE_HANDSET_CODE : null;
    if (!record.status_callback) return;
    await postWebhook(this.settings, record.status_callback, {
      MessageSid: record.sid,
      MessageStatus: status,
      ...(record.error_code !== null && { ErrorCode: String(record.error_code) }),
    });
  }

  async close(): Promise<void> {
    this.shutdown.abort();
    await Promise.all(this.deliveries);
  }

  private addRecord(sid: string, fields: NewRecord): CarrierRecord {
    const date_created = new Date().toUTCString();
    const record = { ...fields, sid, error_code: null, date_created };
    this.messages.push(record);
    return record;
  }

  private async reportDelivery(record: CarrierRecord, finalStatus: string): Promise<void> {
    const { signal } = this.shutdown;
    try {
      for (const status of ['sent', finalStatus]) {
        await sleep(CALLBACK_DELAY_MS, undefined, { signal });
        await this.postStatus(record, status);
      }
    } catch (error) {
      if (!signal.aborted) console.warn(`The status callback of ${record.sid} failed`, error);
    }
  }
}

export function createSid(prefix: string): string {
  return `${prefix}${randomBytes(16).toString('hex')}`;
}
