import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import type { Phone } from '@/e2e/support/Phone';

const OUTPUT_DIRECTORY = 'screenshots';
const GAP = 16;
const LAYOUT_DELAY_MS = 350;
const VARIANTS = [
  { colorScheme: 'light', width: 390, height: 844 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'light', width: 320, height: 640 },
] as const;

/** Writes `screenshots/<name>.png`: the current screen in light and dark, at 390 and 320 points. */
export async function captureScreen(phone: Phone, name: string) {
  const layers = [];
  let left = 0;
  for (const variant of VARIANTS) {
    await applyVariant(phone, variant);
    layers.push({ input: await phone.page.screenshot(), left, top: 0 });
    left += variant.width + GAP;
  }
  await applyVariant(phone, VARIANTS[0]);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp({
    create: { width: left - GAP, height: VARIANTS[0].height, channels: 3, background: 'gray' },
  })
    .composite(layers)
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

/** Captures the loading and error states of the screen that `openScreen` shows for the first time. */
export async function captureQueryStates(
  phone: Phone,
  name: string,
  openScreen: () => Promise<unknown>,
) {
  await phone.setDatabaseFault('stalled');
  await openScreen();
  await captureScreen(phone, `${name}-loading`);
  await phone.setDatabaseFault('unreadable');
  await captureScreen(phone, `${name}-error`);
  await phone.setDatabaseFault(null);
}

async function applyVariant(
  { page }: Phone,
  { colorScheme, width, height }: (typeof VARIANTS)[number],
) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}
