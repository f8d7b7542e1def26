import { addCustomer } from '@/dev/seed/company';
import { SAMPLE_CUSTOMERS } from '@/dev/seed/sampleCustomers';
import { addVisit } from '@/dev/seed/sampleVisits';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { seedCard } from '@/tests/support/boardFixtures';
import { openCreateAction } from './support/actions';
import {
  dragOverNextColumn,
  getColumnCards,
  moveCardWithSheet,
  openBoardCard,
  startCardDrag,
} from './support/board';
import { listDocuments } from './support/documents';
import { expect, test } from './support/fixtures';

test('acceptance 9: a new lead starts in the first stage, and a long-press drag is logged', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.users.maya);
  await phone.openTab('Board');
  await openCreateAction(phone, 'New lead');
  await phone.page.getByRole('textbox', { name: 'Name' }).fill('Carla Jennings');
  await phone.page.getByRole('textbox', { name: 'Phone' }).fill('(303) 555-0142');
  await phone.page.getByRole('textbox', { name: 'Value' }).fill('$1,200');
  await phone.tap('Save lead');
  await expect(phone.getButton('Stage: New lead')).toBeVisible();
  await phone.tap('Back');
  await expect(getColumnCards(phone, 'New lead')).toHaveText([/Carla Jennings.*\$1,200.*today/]);

  await dragOverNextColumn(phone, 'Carla Jennings');
  await phone.page.mouse.up();

  await expect(getColumnCards(phone, 'Visit booked')).toHaveText([/Carla Jennings.*today/]);
  await openBoardCard(phone, 'Carla Jennings');
  await phone.openTab('History');
  await expect(phone.getText('From New lead')).toBeVisible();
  await expect(phone.getText('You moved this to Visit booked')).toBeVisible();
});

test('acceptance 10: a tagged colleague gets a notification that opens the card', async ({
  company,
  openPhone,
}) => {
  const card = seedCard(company);
  const authorPhone = await openPhone(company.users.maya);
  const teammatePhone = await openPhone(company.users.luis);

  await openCreateAction(authorPhone, 'New note');
  await authorPhone.getText(card.title).click();
  await authorPhone.page.getByLabel('Add a note').pressSequentially('Bring a drain pan @Lu');
  await authorPhone.tap('Tag Luis Ortega');
  await authorPhone.tap('Send note');
  await teammatePhone.tap('Notifications, 1');
  await teammatePhone.page.getByRole('button', { name: /Maya tagged you.*Water heater/ }).click();

  await expect(teammatePhone.page.getByRole('heading', { name: card.title })).toBeVisible();
  await expect(teammatePhone.page.getByTestId('message')).toContainText(
    'Bring a drain pan @Luis Ortega',
  );
});

test('acceptance 12: an invalid phone number blocks a new lead', async ({ company, openPhone }) => {
  const phone = await openPhone(company.users.maya);
  await phone.openTab('Board');
  await openCreateAction(phone, 'New lead');
  await phone.page.getByRole('textbox', { name: 'Name' }).fill('Carla Jennings');
  await phone.page.getByRole('textbox', { name: 'Phone' }).fill('12345');

  await phone.tap('Save lead');

  await expect(phone.getText('Enter a full phone number')).toBeVisible();
  await phone.tap('Close');
  await phone.tap('Discard');
  await expect(phone.getText('0 open')).toBeVisible();
});

test('a card dragged offline is in its new stage after a restart, with a reset counter and one event', async ({
  company,
  openPhone,
}) => {
  const card = seedCard(company, { stage_entered_at: Date.now() - 8.5 * DAY_MS });
  const phone = await openPhone(company.users.luis);
  await phone.openTab('Board');
  await expect(getColumnCards(phone, 'New lead')).toHaveText([/in stage 8 days/]);
  await phone.setOffline(true);
  await dragOverNextColumn(phone, card.title);
  await phone.page.mouse.up();
  await expect(getColumnCards(phone, 'Visit booked')).toHaveText([/today/]);

  await phone.restart('/board');
  await phone.setOffline(false);

  await expect(getColumnCards(phone, 'Visit booked')).toHaveText([/today/]);
  await expect(getColumnCards(phone, 'New lead')).toHaveCount(0);
  await openBoardCard(phone, card.title);
  await phone.openTab('History');
  await expect(phone.getText('From New lead')).toHaveCount(1);
});

test('two members who move one card, one of them offline, end on one stage with both moves in History', async ({
  company,
  openPhone,
}) => {
  const card = seedCard(company);
  const onlinePhone = await openPhone(company.users.grace);
  const offlinePhone = await openPhone(company.users.luis);
  await onlinePhone.openTab('Board');
  await offlinePhone.openTab('Board');
  await expect(getColumnCards(offlinePhone, 'New lead')).toHaveCount(1);
  await offlinePhone.setOffline(true);

  await moveCardWithSheet(offlinePhone, card.title, 'Visit booked');
  const onlineMoveResponse = onlinePhone.page.waitForResponse(
    (response) => !!response.request().postData()?.includes('moveCard'),
  );
  await moveCardWithSheet(onlinePhone, card.title, 'Quote sent');
  await onlineMoveResponse;
  await offlinePhone.setOffline(false);

  for (const phone of [onlinePhone, offlinePhone]) {
    await expect(getColumnCards(phone, 'Visit booked')).toHaveCount(1);
    await openBoardCard(phone, card.title);
    await phone.openTab('History');
    await expect(phone.getText('From New lead')).toHaveCount(1);
    await expect(phone.getText('From Quote sent')).toHaveCount(1);
  }
});

test('holding a card at the edge scrolls to the last stage, and Undo returns it', async ({
  company,
  openPhone,
}) => {
  const card = seedCard(company, { stage_entered_at: Date.now() - 3.5 * DAY_MS });
  const phone = await openPhone(company.users.maya);
  await phone.openTab('Board');

  const pointerY = await startCardDrag(phone, card.title);
  await phone.page.mouse.move(388, pointerY, { steps: 8 });
  await expect(phone.getTab('Lost')).toHaveAttribute('aria-selected', 'true');
  await phone.page.mouse.up();
  await expect(getColumnCards(phone, 'Lost')).toHaveCount(1);
  await phone.tap('Undo');

  await expect(getColumnCards(phone, 'New lead')).toHaveText([/in stage 3 days/]);
});

test('winning a card offers onboarding, which adds one card to the Onboarding board', async ({
  company,
  openPhone,
}) => {
  const card = seedCard(company);
  const phone = await openPhone(company.users.maya);
  await phone.openTab('Board');

  await moveCardWithSheet(phone, card.title, 'Won');
  await phone.tap('Start onboarding');

  await phone.tap('Sales');
  await phone.page.getByRole('radio', { name: 'Onboarding' }).click();
  await expect(getColumnCards(phone, 'Welcome')).toHaveText([/Water heater/]);
});

async function recordWonVisit(company, openPhone) {
  const customer = addCustomer(company.seed, SAMPLE_CUSTOMERS.dana);
  const card = seedCard(company, { customer_id: customer.id });
  addVisit(company.seed, customer, company.users.maya, {
    card_id: card.id,
    start: Date.now() - 2 * HOUR_MS,
  });
  const phone = await openPhone(company.users.maya);
  await phone.openTab('My tasks');
  await phone.tap('Record outcome: Visit with Dana Whitfield');
  await phone.page.getByRole('radio', { name: /^Won/ }).click();
  await expect(phone.getText('Move card to Won')).toBeVisible();
  await phone.tap('Save outcome');
  return { phone, card };
}

test('a won visit moves its card to Won and starts onboarding', async ({ company, openPhone }) => {
  const { phone, card } = await recordWonVisit(company, openPhone);

  await phone.openTab('Board');
  await phone.openTab('Won');
  await expect(getColumnCards(phone, 'Won')).toHaveCount(1);
  await openBoardCard(phone, card.title);
  await phone.openTab('History');
  await expect(phone.getText('You started onboarding')).toBeVisible();
});

test('Undo after a won visit restores its card and removes the onboarding card', async ({
  company,
  openPhone,
  server,
}) => {
  const { phone, card } = await recordWonVisit(company, openPhone);

  await phone.tap('Undo');

  await expect
    .poll(() => listDocuments(server, company, 'history_events'))
    .toContainEqual(expect.objectContaining({ kind: 'visit_outcome_removed' }));
  await expect
    .poll(() => listDocuments(server, company, 'cards'))
    .toMatchObject([{ stage_id: card.stage_id, stage_entered_at: card.stage_entered_at }]);
});
