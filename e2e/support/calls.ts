import { expect, type Page } from '@playwright/test';
import { readDevAddresses } from '@/dev/addresses';
import type { User } from '@/domain/documents';
import { CUSTOMER_TONE_HZ, PHONE_TONE_HZ, measureFrequency } from '@/tests/interop/tones';
import type { Phone } from './Phone';
import { test as baseTest } from './fixtures';
import { waitForDevice } from './pushes';

const { standInsUrl } = readDevAddresses();

interface CallFixtures {
  /** Opens a signed-in phone that is registered for ring pushes, with a tone for a microphone. */
  openRingingPhone(user: User): Promise<Phone>;
  /** Opens the customer's phone page, ready to call the Service line. */
  openCustomerPhone(number: string): Promise<Page>;
}

export const test = baseTest.extend<CallFixtures>({
  openRingingPhone: ({ openPhone, server }, provide) =>
    provide(async (user) => {
      const phone = await openPhone(user);
      await replaceMicrophone(phone.page, PHONE_TONE_HZ);
      await waitForDevice(server, user);
      return phone;
    }),

  openCustomerPhone: async ({ browser, company }, provide) => {
    const context = await browser.newContext();
    await provide(async (number) => {
      const page = await context.newPage();
      const query = new URLSearchParams({ from: number, to: company.lines.service.number });
      await page.goto(`${standInsUrl}/voice/page/?${query}`);
      await replaceMicrophone(page, CUSTOMER_TONE_HZ);
      await page.getByText('Ready').waitFor();
      return page;
    });
    await context.close();
  },
});

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function replaceMicrophone(page: Page, toneHz: number) {
  return page.evaluate((frequency) => {
    navigator.mediaDevices.getUserMedia = async () => {
      const context = new AudioContext();
      const destination = context.createMediaStreamDestination();
      const oscillator = new OscillatorNode(context, { frequency });
      oscillator.connect(new GainNode(context, { gain: 0.5 })).connect(destination);
      oscillator.start();
      return destination.stream;
    };
  }, toneHz);
}

/** Returns the frequency that `page` decodes from the other party, or 0 for silence. */
export async function measureReceivedTone(page: Page) {
  const { samples, sampleRate } = await page
    .locator('audio.remote-audio')
    .last()
    .evaluate(async (audio: HTMLAudioElement) => {
      const context = new AudioContext();
      const analyser = new AnalyserNode(context, { fftSize: 4096 });
      context.createMediaStreamSource(audio.srcObject as MediaStream).connect(analyser);
      const timer = new ConstantSourceNode(context, { offset: 0 });
      timer.connect(context.destination);
      timer.start();
      timer.stop(context.currentTime + 0.3);
      await new Promise((resolve) => (timer.onended = resolve));
      const buffer = new Float32Array(analyser.fftSize);
      analyser.getFloatTimeDomainData(buffer);
      await context.close();
      return { samples: [...buffer], sampleRate: context.sampleRate };
    });
  return measureFrequency(samples, sampleRate);
}

export async function expectTwoWayAudio(phone: Phone, customerPage: Page) {
  await expect.poll(() => measureReceivedTone(phone.page)).toBe(CUSTOMER_TONE_HZ);
  await expect.poll(() => measureReceivedTone(customerPage)).toBe(PHONE_TONE_HZ);
}
