import { randomUUID } from 'node:crypto';
import { expect, type Browser } from '@playwright/test';
import { type Company } from '@/dev/seed/company';
import type { Server } from '@/functions/src/core/server';
import { Phone } from './Phone';
import { listDocuments } from './documents';

/** Opens `url` with JavaScript turned off. Each browser is a separate client for the rate limit. */
export async function openCustomerBrowser(browser: Browser, url: string) {
  const phone = await Phone.create(browser, {
    javaScriptEnabled: false,
    extraHTTPHeaders: { 'X-Forwarded-For': randomUUID() },
  });
  await phone.page.goto(url);
  return phone;
}

/** Returns the link at the end of the organisation's only text. */
export async function waitForTextedLink(server: Server, company: Company) {
  const listMessages = () => listDocuments(server, company, 'messages');
  await expect.poll(listMessages).toHaveLength(1);
  const [message] = await listMessages();
  return message.body.split(' ').at(-1);
}
