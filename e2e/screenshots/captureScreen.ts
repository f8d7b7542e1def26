import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import type { Phone } from '@/e2e/support/Phone';

export const OUTPUT_DIRECTORY = 'screenshots';
export const LARGE_PHONE = { width: 430, height: 932, insets: { top: 54, bottom: 34 } };
const REGULAR_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 640, insets: { top: 20, bottom: 0 } };
const GAP = 16;
const LAYOUT_DELAY_MS = 350;
const HIDE_FAST_REFRESH_ICON = '.__expo_fast_refresh { display: none !important; }';

interface Variant {
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
  /** The safe area insets. */
  insets: { top: number; bottom: number };
}

const VARIANTS: Variant[] = [
  { colorScheme: 'light', ...REGULAR_PHONE },
  { colorScheme: 'dark', ...REGULAR_PHONE },
  { colorScheme: 'dark', ...SMALL_PHONE },
  { colorScheme: 'light', ...SMALL_PHONE },
];

/** Writes `screenshots/<name>.png`: the current screen in light and dark, at 390 and 320 points. */
export async function captureScreen(phone: Phone, name: string) {
  const layers = [];
  let left = 0;
  for (const variant of VARIANTS) {
    await applyVariant(phone, variant);
    layers.push({ input: await takeScreenshot(phone), left, top: 0 });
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
  await phone.getButton('Try again').waitFor();
  await captureScreen(phone, `${name}-error`);
  await phone.setDatabaseFault(null);
}

/** Restarts the app so that it is never idle, and therefore preloads no tab. */
export async function disableTabPreloading(phone: Phone) {
  await phone.page.addInitScript('globalThis.requestIdleCallback = () => 0');
  await phone.restart();
  await phone.getButton(/^New leads/).waitFor();
}

export function takeScreenshot({ page }: Phone) {
  return page.screenshot({ style: HIDE_FAST_REFRESH_ICON });
}

export async function applyVariant(
  { page }: Phone,
  { colorScheme, width, height, insets }: Variant,
) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}
