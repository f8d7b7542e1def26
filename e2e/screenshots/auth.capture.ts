import { test } from '@/e2e/support/fixtures';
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
