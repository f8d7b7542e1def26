import { addSampleData } from '@/dev/seed/addSampleData';
import { test } from '@/e2e/support/fixtures';
import { captureScreen } from './captureScreen';

test('Home with a working day', async ({ company, openPhone, server }) => {
  await addSampleData(company, server.settings);
  const phone = await openPhone(company.users.maya);
  await phone.getButton(/^New leads/).waitFor();
  await captureScreen(phone, 'home');

  await phone.tap('Create');
  await phone.getText(/^Next free/).waitFor();
  await captureScreen(phone, 'home-create');
  await phone.getButton('Close').last().click();

  await phone.setOffline(true);
  await captureScreen(phone, 'home-offline');

  await phone.getButton(/^New leads/).hover();
  await phone.page.mouse.wheel(0, 400);
  await captureScreen(phone, 'home-scrolled');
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

test('Home and My tasks before the first sync has finished', async ({ company, openPhone }) => {
  const phone = await openPhone(null);
  // The first pages load, but the request that starts listening for later changes gets no response.
  await phone.page.route('**/Listen/channel*', async (route) => {
    if (!route.request().postData()?.includes('GREATER_THAN')) await route.continue();
  });
  await phone.submitSignIn(company.users.maya.email);
  await captureScreen(phone, 'home-loading');
  await phone.openTab('My tasks');
  await captureScreen(phone, 'tasks-loading');

  await phone.openTab('Home');
  await phone.setOffline(true);
  await captureScreen(phone, 'home-error');
});
