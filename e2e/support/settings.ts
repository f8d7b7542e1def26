import type { Phone } from './Phone';

export async function openAdminSettings(phone: Phone) {
  await phone.tap('Profile and settings');
  await tapRow(phone, 'Admin settings');
}

/** Taps the row whose title is `title`, whatever its subtitle. */
export function tapRow(phone: Phone, title: string) {
  return phone.tap(new RegExp(`^${title}`));
}

export function getSwitch(phone: Phone, name: string) {
  return phone.page.getByRole('switch', { name, exact: true });
}

/** Taps Save in the open sheet, which closes once the change is saved. */
export async function saveSheet(phone: Phone) {
  await phone.tap('Save');
  await phone.getButton('Save').waitFor({ state: 'hidden' });
}
