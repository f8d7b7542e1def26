import { addSampleData } from '@/dev/seed/addSampleData';
import { test } from '@/e2e/support/fixtures';
import { captureScreen } from './captureScreen';

test('Home with a working day', async ({ company, openPhone, server }) => {
  await addSampleData(company, server.settings);
  const phone = await openPhone(company.users.maya);
  await phone.getButton(/^New leads/).waitFor();
  await captureScreen(phone, 'home');

  await phone.tap('Create');
  await captureScreen(phone, 'home-create');
  await phone.page.keyboard.press('Escape');

  await phone.setOffline(true);
  await captureScreen(phone, 'home-offline');
});

test('Home for a member with no line and no data', async ({ company, openPhone }) => {
  const user = company.seed.add('users', {
    name: 'Bartholomew-Maximilian Featherstonehaugh',
    email: `bart@${company.organisation.id}.example`,
    role: 'member',
  });
  const phone = await openPhone(user);
  await phone.getButton('New leads: 0').waitFor();
  await captureScreen(phone, 'home-empty');

  await phone.tap('Create');
  await captureScreen(phone, 'home-create-no-line');
});
