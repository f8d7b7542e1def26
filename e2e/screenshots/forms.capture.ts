import { openCreateAction } from '@/e2e/support/actions';
import { test } from '@/e2e/support/fixtures';
import { captureScreen } from './captureScreen';

test('overlays that forms share', async ({ company, openPhone }) => {
  const phone = await openPhone(company.users.maya);
  await openCreateAction(phone, 'New visit');
  await phone.page.getByLabel('Job').fill('Furnace repair');
  await phone.tap(/^Starts:/);
  await captureScreen(phone, 'form-time-picker');
  await phone.tap('Done');
  await phone.getButton('Done').waitFor({ state: 'hidden' });

  await phone.tap('Close');
  await phone.getButton('Keep editing').waitFor();
  await captureScreen(phone, 'form-discard');
});
