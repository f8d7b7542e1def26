import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, test, type JSHandle, type Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import { connectToBaresip, type Baresip } from './baresip';
import type { BrowserPhone } from './browserPhone';
import { SIP_ACCOUNT, startSipServers, type SipServers } from './sipServers';
import { CUSTOMER_TONE_HZ, PHONE_TONE_HZ } from './tones';

type PhoneHandle = JSHandle<BrowserPhone>;

let directory: string;
let servers: SipServers;
let customer: Baresip;

// Kamailio's certificate is self-signed, and Chromium hides interfaces without the permission.
test.use({ ignoreHTTPSErrors: true, permissions: ['microphone'] });

test.beforeEach(async ({ page }) => {
  directory = mkdtempSync(path.join(tmpdir(), 'porchline-sip-'));
  servers = startSipServers(directory);
  await servers.waitUntilListening();
  customer = await connectToBaresip(directory);

  buildSync({
    entryPoints: [path.join(__dirname, 'browserPhone.ts')],
    bundle: true,
    outdir: directory,
  });
  writeFileSync(path.join(directory, 'phone.html'), '<script src="browserPhone.js"></script>');
  await page.goto(`file://${directory}/phone.html`);
});

test.afterEach(async () => {
  customer?.disconnect();
  await servers.stop();
  writeFileSync(test.info().outputPath('servers.log'), servers.getLog());
  rmSync(directory, { recursive: true });
});

function preparePhone(page: Page, account = SIP_ACCOUNT) {
  return page.evaluateHandle((target) => window.createPhone(target), {
    account,
    number: '+13035550142',
  });
}

const getEvents = (phone: PhoneHandle) => phone.evaluate(({ events }) => events);
const measurePhoneFrequency = (phone: PhoneHandle) =>
  phone.evaluate(({ measureReceivedFrequency }) => measureReceivedFrequency());

async function expectTwoWayAudio(phone: PhoneHandle) {
  await expect.poll(() => measurePhoneFrequency(phone)).toBe(CUSTOMER_TONE_HZ);
  await expect.poll(customer.measureReceivedFrequency).toBe(PHONE_TONE_HZ);
}

async function sendInvite(page: Page, account = SIP_ACCOUNT) {
  const phone = await preparePhone(page, account);
  await phone.evaluate(({ connect }) => connect('single-use-token'));
  return phone;
}

async function connectCall(page: Page) {
  const phone = await sendInvite(page);
  await expectTwoWayAudio(phone);
  return phone;
}

/** Keeps audio that baresip recorded earlier from satisfying a later assertion. */
async function muteUntilSilent(phone: PhoneHandle) {
  await phone.evaluate(({ session }) => session.setMuted(true));
  await expect.poll(customer.measureReceivedFrequency).toBe(0);
}

async function reconnectCall(phone: PhoneHandle) {
  await phone.evaluate(({ session }) => session.reconnect());
  await expect.poll(() => getEvents(phone)).toContainEqual({ type: 'recovered' });
}

test("each side decodes the other's tone", async ({ page }) => {
  const phone = await sendInvite(page);

  await expectTwoWayAudio(phone);
});

test('the INVITE carries the call token', async ({ page }) => {
  await sendInvite(page);

  await expect
    .poll(servers.getLog)
    .toMatch(/INVITE sip:\+13035550142@\S+ transport=wss token=single-use-token/);
});

test('keypad digits reach the customer in order', async ({ page }) => {
  const phone = await connectCall(page);

  await phone.evaluate(({ session }) => [...'15*0#'].forEach((digit) => session.sendDigits(digit)));

  await expect.poll(customer.getReceivedDigits).toBe('15*0#');
});

test('the customer hears silence while the phone is muted', async ({ page }) => {
  const phone = await connectCall(page);

  await phone.evaluate(({ session }) => session.setMuted(true));

  await expect.poll(customer.measureReceivedFrequency).toBe(0);
});

test('the phone hears the customer and enables its microphone again after a hold', async ({
  page,
}) => {
  const phone = await connectCall(page);
  await phone.evaluate(({ session }) => session.setHeld(true));
  await expect.poll(() => measurePhoneFrequency(phone)).toBe(0);

  await phone.evaluate(({ session }) => session.setHeld(false));

  await expect.poll(() => measurePhoneFrequency(phone)).toBe(CUSTOMER_TONE_HZ);
  // baresip's recording stops at the first hold, so what the customer hears cannot be measured.
  expect(await phone.evaluate(({ isMicrophoneEnabled }) => isMicrophoneEnabled())).toBe(true);
});

test('audio flows after a reconnect', async ({ page }) => {
  const phone = await connectCall(page);
  await muteUntilSilent(phone);
  await reconnectCall(phone);

  await phone.evaluate(({ session }) => session.setMuted(false));

  await expectTwoWayAudio(phone);
});

test("the customer's hang-up arrives on the new socket after a reconnect", async ({ page }) => {
  const phone = await connectCall(page);
  await reconnectCall(phone);

  customer.hangUp();

  await expect
    .poll(() => getEvents(phone))
    .toContainEqual({ type: 'ended', cause: 'remote_hangup' });
});

test("closing the session ends the customer's call", async ({ page }) => {
  const phone = await connectCall(page);

  await phone.evaluate(({ session }) => session.close());

  await expect.poll(customer.hasCallEnded).toBe(true);
});

test('an ICE server that never responds does not block the call', async ({ page }) => {
  const phone = await sendInvite(page, {
    ...SIP_ACCOUNT,
    ice_servers: [{ urls: 'stun:127.0.0.1:17478' }],
  });

  await expectTwoWayAudio(phone);
});

test('a wrong password ends the session as unauthorized', async ({ page }) => {
  const phone = await sendInvite(page, { ...SIP_ACCOUNT, password: 'wrong' });

  await expect
    .poll(() => getEvents(phone))
    .toContainEqual({ type: 'ended', cause: 'unauthorized' });
});
