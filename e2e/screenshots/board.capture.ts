import { addSampleData } from '@/dev/seed/addSampleData';
import { addCustomer } from '@/dev/seed/company';
import { DAY_MS } from '@/domain/time';
import { openCreateAction } from '@/e2e/support/actions';
import { dragOverNextColumn, moveCardWithSheet, openBoardCard } from '@/e2e/support/board';
import { test } from '@/e2e/support/fixtures';
import { seedCard } from '@/tests/support/boardFixtures';
import { captureQueryStates, captureScreen, disableTabPreloading } from './captureScreen';

test('board columns', async ({ company, server, openPhone }) => {
  await addSampleData(company, server.settings);
  const phone = await openPhone(company.users.maya);
  await phone.openTab('Board');
  await phone.openTab('Visit booked');
  await captureScreen(phone, 'board');

  await phone.openTab('Quote sent');
  await phone.tap('Move Tankless upgrade to…');
  await captureScreen(phone, 'board-move');
  await phone.tap('Close');
  await moveCardWithSheet(phone, 'Tankless upgrade', 'Won');
  await phone.getButton('Not now').waitFor();
  await captureScreen(phone, 'board-won');
  await phone.tap('Not now');

  await phone.tap('Search cards');
  await phone.page.getByRole('searchbox').fill('furnace');
  await phone.getText('No matches in this stage').first().waitFor();
  await phone.setOffline(true);
  await captureScreen(phone, 'board-search-offline');
  await phone.tap('Sales');
  await captureScreen(phone, 'board-picker');

  await phone.tap('Close');
  await phone.tap('Close search');
  await phone.setOffline(false);
  await phone.getText('Stale').first().waitFor({ state: 'hidden' });
  await phone.openTab('Visit booked');
  await dragOverNextColumn(phone, 'Furnace replacement');
  await captureScreen(phone, 'board-dragging');
});

test('card page', async ({ company, server, openPhone }) => {
  await addSampleData(company, server.settings);
  const phone = await openPhone(company.users.maya);
  await openCreateAction(phone, 'New note');
  const cardRow = phone.getText('Dana Whitfield · Visit booked');
  await cardRow.waitFor();
  await captureScreen(phone, 'card-new-note');
  await cardRow.click();
  await phone.page.getByTestId('message').first().waitFor();
  await captureScreen(phone, 'card-notes');

  await phone.getText('Yes. Grace can file it tomorrow.').click();
  await captureScreen(phone, 'card-note-actions');
  await phone.tap('Reply');
  await phone.getText('Replying to').waitFor();
  await phone.page.getByLabel('Add a note').pressSequentially('Thanks @Lu');
  await captureScreen(phone, 'card-reply');

  await phone.tap('More options');
  await phone.tap('Edit card');
  await phone.page.getByRole('textbox', { name: 'Value' }).fill('3.1k');
  await captureScreen(phone, 'card-edit');
  await phone.tap('Save changes');
  await phone.openTab('History');
  await phone.getText('You changed the value').waitFor();
  await captureScreen(phone, 'card-history');

  await phone.tap('More options');
  await phone.tap('Delete card');
  await captureScreen(phone, 'card-delete');
  await phone.tap('Delete');
  await phone.getText('Card deleted').waitFor();
});

test('leads and long names', async ({ company, server, openPhone }) => {
  await addSampleData(company, server.settings);
  const customer = addCustomer(company.seed, {
    name: 'Maximiliana Featherstonehaugh-Cholmondeley Property Management',
  });
  const card = seedCard(company, {
    title:
      'Replace both rooftop units and all of the ductwork in the east wing before the inspection',
    customer_id: customer.id,
    owner_id: company.users.luis.id,
    value_cents: 128_450_075,
    stage_entered_at: Date.now() - 120 * DAY_MS,
  });
  const phone = await openPhone(company.users.maya);
  await phone.restart('/leads');
  await phone.getText(card.title).waitFor();
  await captureScreen(phone, 'leads');

  await phone.tap('New lead');
  await phone.page.getByRole('textbox', { name: 'Phone' }).fill('512 555 0142');
  await captureScreen(phone, 'lead-known-number');
  await phone.page.getByRole('textbox', { name: 'Phone' }).fill('12345');
  await phone.page.getByRole('textbox', { name: 'Name' }).fill('Carla Jennings');
  await phone.page
    .getByLabel('What do they need?')
    .fill('Low water pressure in both upstairs showers.');
  await phone.page.getByRole('radio', { name: 'Referral' }).click();
  await captureScreen(phone, 'lead-invalid');

  await phone.restart('/board');
  await phone.getText(card.title).waitFor();
  await captureScreen(phone, 'board-long-names');
  await openBoardCard(phone, card.title);
  await captureScreen(phone, 'card-long-names');
  await phone.tap('More options');
  await captureScreen(phone, 'card-not-owner');
});

test('empty, loading and error states', async ({ company, openPhone }) => {
  const phone = await openPhone(company.users.maya);
  await disableTabPreloading(phone);
  await captureQueryStates(phone, 'board', () => phone.openTab('Board'));
  const states = [
    ['board-empty', '/board', 'No cards in this stage'],
    ['leads-empty', '/leads', 'No new leads'],
    ['card-deleted', '/cards/deleted', 'This card was deleted'],
  ];
  for (const [name, path, text] of states) {
    await phone.restart(path);
    await phone.getText(text).first().waitFor();
    await captureScreen(phone, name);
  }
});

test('a lead without a number', async ({ company, openPhone }) => {
  const customer = addCustomer(company.seed, { name: 'Carla Jennings' });
  seedCard(company, { title: 'Low water pressure', customer_id: customer.id });
  const phone = await openPhone(company.users.maya);
  await phone.tap(/^New leads/);
  await phone.page.getByTestId('lead-card').waitFor();
  await captureScreen(phone, 'leads-no-number');

  await phone.tap(/^Low water pressure/);
  await phone.getTab('Notes').waitFor();
  await captureScreen(phone, 'card-no-number');
});
