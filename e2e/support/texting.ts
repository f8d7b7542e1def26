import type { Phone } from './Phone';

export async function openConversation(phone: Phone, customerName: string) {
  await phone.openTab('Inbox');
  await phone.page.getByTestId('conversation').filter({ hasText: customerName }).click();
  await phone.getButton('More options').waitFor();
}

export function getComposer(phone: Phone) {
  return phone.page.getByRole('textbox', { name: /^Text / });
}

export async function sendText(phone: Phone, body: string) {
  await getComposer(phone).fill(body);
  await phone.tap('Send');
}

export function getBubble(phone: Phone, body: string) {
  return phone.page.getByTestId('message').filter({ hasText: body, visible: true });
}
