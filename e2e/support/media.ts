import { addCustomer, type Company } from '@/dev/seed/company';
import { addConversation, type SeedText } from '@/dev/seed/conversations';
import { renderSamplePhoto, type SamplePhotoName } from '@/dev/seed/sampleMedia';
import type { Phone } from './Phone';

const CUSTOMER_NUMBER = '+13035550142';

interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export async function createPhotoFile(name: SamplePhotoName) {
  return { name: `${name}.jpg`, mimeType: 'image/jpeg', buffer: await renderSamplePhoto(name) };
}

/** Taps the button that opens a picker, and chooses `files` in it. */
export async function pickFiles(
  phone: Phone,
  buttonName: string | RegExp,
  files: TestFile[] | string,
) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(buttonName);
  await (await chooser).setFiles(files);
}

/** Adds a conversation on the Main line, and returns its deep link. */
export function addMainLineConversation({ seed, lines }: Company, texts: SeedText[]) {
  const customer = addCustomer(seed, { name: 'Dana Whitfield', phone: CUSTOMER_NUMBER });
  addConversation(seed, { line: lines.main, customer, texts });
  return `/conversations/${lines.main.id}/${encodeURIComponent(CUSTOMER_NUMBER)}`;
}

/** Takes effect when the next screen opens. */
export function denyPermission({ page }: Phone, permission: 'camera' | 'library') {
  return page.evaluate((key) => localStorage.setItem(key, 'denied'), `permission:${permission}`);
}

export function countLocalMediaFiles({ page }: Phone) {
  return page.evaluate(async () => {
    let fileCount = 0;
    for await (const entry of (await navigator.storage.getDirectory()).values()) {
      if (entry.name.includes('-media-')) fileCount += (await Array.fromAsync(entry.keys())).length;
    }
    return fileCount;
  });
}

/** Slows uploads to 500 kB/s, and returns a function that restores the full speed. */
export async function limitUploadSpeed({ page }: Phone) {
  const session = await page.context().newCDPSession(page);
  const setSpeed = (uploadThroughput: number) =>
    session.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await session.send('Network.enable');
  await setSpeed(500_000);
  return async () => {
    await setSpeed(-1);
    await session.detach();
  };
}
