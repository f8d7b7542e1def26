import { expect } from '@playwright/test';
import { readDevAddresses } from '@/dev/addresses';
import type { CarrierRecord, SendFault } from '@/dev/standIns/carrier/carrierRecords';
import type { PhoneLine } from '@/domain/documents';

const API_URL = `${readDevAddresses().standInsUrl}/carrier/customer`;

/** A customer's side of the texts with one business line, through the carrier stand-in. */
export class CustomerPhone {
  constructor(
    readonly line: PhoneLine,
    readonly number = '+13035550142',
  ) {}

  sendText(body: string, media: { contentType: string; base64: string }[] = []) {
    return postJson('/texts', { from: this.number, to: this.line.number, body, media });
  }

  failNextSend(fault: SendFault) {
    return postJson('/faults', { line: this.line.number, fault });
  }

  async listReceivedTexts(): Promise<CarrierRecord[]> {
    const response = await fetch(
      `${API_URL}/texts?${new URLSearchParams({ line: this.line.number })}`,
    );
    return (await response.json()).filter(({ to }) => to === this.number);
  }

  async listReceivedBodies() {
    return (await this.listReceivedTexts()).map(({ body }) => body);
  }
}

async function postJson(path: string, data: object) {
  const headers = { 'Content-Type': 'application/json' };
  const response = await fetch(`${API_URL}${path}`, {
    method: 'POST',
    headers,
    body: JSON.stringify(data),
  });
  expect(response.ok).toBe(true);
}
