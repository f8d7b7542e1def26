import { addSampleData } from '@/dev/seed/addSampleData';
import { getSampleCardId } from '@/dev/seed/sampleCompany';
import { test } from '@/e2e/support/fixtures';
import { captureQueryStates, captureScreen } from './captureScreen';

const LONG_TEXT =
  'Ask the supplier whether the 75-gallon power-vent model ships with the condensate neutralizer';

test('My tasks and to-dos', async ({ company, openPhone, server }) => {
  const { customers } = await addSampleData(company, server.settings);
  const phone = await openPhone(company.users.maya);
  await phone.getButton(/^New leads/).waitFor();
  await phone.openTab('My tasks');
  await phone.getText('Send revised quote').waitFor();
  await captureScreen(phone, 'tasks');

  await phone.openTab('To-dos');
  await captureScreen(phone, 'tasks-todos');

  await phone.tap(/^Send revised quote/);
  await captureScreen(phone, 'tasks-todo');
  await phone.tap('Edit to-do');
  await phone.page.getByLabel('What needs doing?').fill(LONG_TEXT);
  await captureScreen(phone, 'tasks-todo-form');
  await phone.tap('Save to-do');
  await phone.tap('Delete to-do');
  await captureScreen(phone, 'tasks-todo-delete');
  await phone.tap('Cancel');
  await phone.tap('Back');
  await phone.setOffline(true);
  await captureScreen(phone, 'tasks-offline');
  await phone.setOffline(false);
  await captureQueryStates(phone, 'tasks-todo', () => phone.tap(/^Measure the closet/));

  await phone.restart(`/cards/${getSampleCardId(customers.dana)}?tab=todos`);
  await phone.getText('File the city permit').waitFor();
  await captureScreen(phone, 'tasks-card');
  await phone.tap('Due date');
  await phone.tap('Who should do it?');
  await captureScreen(phone, 'tasks-assignee');
  await phone.page.getByRole('radio', { name: /Luis/ }).click();
  await phone.page.getByLabel('Add a to-do').fill('Haul away the old tank');
  await captureScreen(phone, 'tasks-card-composer');
});

test('My tasks with nothing to do', async ({ company, openPhone }) => {
  const phone = await openPhone(company.users.maya);
  await phone.openTab('My tasks');
  await phone.getText('You’re all caught up').waitFor();
  await captureScreen(phone, 'tasks-empty');
});
