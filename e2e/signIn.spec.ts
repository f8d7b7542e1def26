import { expect, test } from './support/fixtures';
import { fetchSignInCode } from './support/Phone';

test('an address of no organisation is refused', async ({ openPhone }) => {
  const phone = await openPhone(null);

  await phone.requestCode('nobody@example.com');

  await expect(phone.getText('Unknown organisation')).toBeVisible();
});

test('a code request without a response times out, and Retry sends it again', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(null);
  await phone.page.route('**/api', () => {}, { times: 1 });

  await phone.requestCode(company.users.luis.email);
  await phone.tap('Retry');

  await expect(phone.getText('Check your email')).toBeVisible();
});

test('a wrong code is refused with a message', async ({ company, openPhone }) => {
  const phone = await openPhone(null);
  await phone.requestCode(company.users.luis.email);
  await phone.getText('Check your email').waitFor();
  const code = await fetchSignInCode(company.users.luis.email);

  await phone.page.getByLabel('Six-digit code').fill(code === '000000' ? '000 001' : '000 000');

  await expect(phone.getText('That code isn’t right')).toBeVisible();
});

test('the sign-in survives a restart without signal', async ({ company, openPhone }) => {
  const phone = await openPhone(company.users.luis);
  await phone.setOffline(true);

  await phone.restart();

  await expect(phone.getTab('Inbox')).toBeVisible();
  await expect(phone.getText('You’re offline')).toBeVisible();
});
