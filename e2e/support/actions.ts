import type { Phone } from './Phone';

export async function chooseOption(phone: Phone, name: string | RegExp) {
  await phone.page.getByRole('radio', { name, exact: true }).click();
}

export async function openCreateAction(phone: Phone, label: string) {
  await phone.tap('Create');
  await phone.page.getByRole('dialog').getByText(label, { exact: true }).click();
}

/** Counts every tap from now on. Returns a function that reads the count. */
export async function startCountingTaps({ page }: Phone) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('pointerdown', () => (state.tapCount += 1), true);
    return state;
  });
  return () => counter.evaluate((state) => state.tapCount);
}
