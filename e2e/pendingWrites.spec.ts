import { seedCard } from '@/tests/support/boardFixtures';
import { getColumnCards, moveCardWithSheet } from './support/board';
import { expect, test } from './support/fixtures';

test('a card shows its move while the write waits', async ({ company, openPhone }) => {
  const card = seedCard(company);
  const phone = await openPhone(company.users.maya);
  await phone.openTab('Board');
  await getColumnCards(phone, 'New lead').waitFor();
  await phone.setDatabaseFault('stalled');

  await moveCardWithSheet(phone, card.title, 'Visit booked');

  await expect(getColumnCards(phone, 'Visit booked')).toHaveCount(1);
});

test('a to-do is checked while the write waits', async ({ company, openPhone }) => {
  const { maya } = company.users;
  company.seed.add('todos', { owner_id: maya.id, assignee_id: maya.id, text: 'Order the valve' });
  const phone = await openPhone(maya);
  await phone.openTab('My tasks');
  const checkbox = phone.page.getByRole('checkbox', { name: 'Order the valve' });
  await checkbox.waitFor();
  await phone.setDatabaseFault('stalled');

  await checkbox.click();

  await expect(checkbox).toBeChecked();
});
