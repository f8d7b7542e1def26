import { test } from '@/e2e/support/fixtures';
import { fetchSignInCode } from '@/e2e/support/Phone';
import { captureScreen } from './captureScreen';

test('sign-in screens', async ({ company, openPhone }) => {
  const phone = await openPhone(null);
  await phone.page.getByLabel('Work email').fill('maya@juniper.example');
  await captureScreen(phone, 'auth-sign-in');

  await phone.requestCode('nobody@example.com');
  await phone.getText('Unknown organisation').waitFor();
  await captureScreen(phone, 'auth-sign-in-error');

  await phone.requestCode(company.users.maya.email);
  await phone.page.getByLabel('Six-digit code').fill('4829');
  await captureScreen(phone, 'auth-code');

  await phone.setOffline(true);
  await phone.page.getByLabel('Six-digit code').fill('482913');
  await phone.getButton('Retry').waitFor();
  await captureScreen(phone, 'auth-code-offline');
});

test('an unreadable database', async ({ company, openPhone }) => {
  const { email } = company.users.maya;
  const phone = await openPhone(null);
  await phone.requestCode(email);
  await phone.page.getByLabel('Six-digit code').waitFor();
  await phone.setDatabaseFault('unreadable');
  await phone.page.getByLabel('Six-digit code').fill(await fetchSignInCode(email));
  await phone.getButton('Try again').waitFor();
  await captureScreen(phone, 'auth-unavailable');
});
