import { addCustomer, type Company } from '@/dev/seed/company';
import { addVisit } from '@/dev/seed/sampleVisits';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { getDocument } from '@/functions/src/core/documentReads';
import { seedCard } from '@/tests/support/boardFixtures';
import { startCountingTaps } from './support/actions';
import { expect, test } from './support/fixtures';

const TILE_LABELS = ['New leads', 'Sales board', 'Reviews to handle', 'Missing outcomes'];
/** The test company is in New York. */
const TOKYO_PHONE_OPTIONS = { timezoneId: 'Asia/Tokyo' };

function addDana({ seed }: Company) {
  return addCustomer(seed, { name: 'Dana Whitfield', phone: '+13035550142' });
}

test('acceptance 1: a fresh organisation shows 0 on every tile and an empty Inbox', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.users.maya, TOKYO_PHONE_OPTIONS);

  for (const label of TILE_LABELS) await expect(phone.getButton(`${label}: 0`)).toBeVisible();
  await phone.openTab('Inbox');
  await expect(phone.getText('No conversations yet')).toBeVisible();
});

test('acceptance 8: an ended visit is on Home and in My tasks until three taps record "won"', async ({
  company,
  openPhone,
  server,
}) => {
  const visit = addVisit(company.seed, addDana(company), company.users.maya, {
    start: Date.now() - 2 * HOUR_MS,
  });
  const phone = await openPhone(company.users.maya, TOKYO_PHONE_OPTIONS);
  await expect(phone.getButton('Missing outcomes: 1')).toBeVisible();
  await phone.openTab('My tasks');

  const getTapCount = await startCountingTaps(phone);
  await phone.tap('Record outcome: Visit with Dana Whitfield');
  await phone.page.getByRole('radio', { name: /^Won/ }).click();
  await phone.tap('Save outcome');

  expect(await getTapCount()).toBe(3);
  await expect(phone.getText('You’re all caught up')).toBeVisible();
  await phone.openTab('Home');
  await expect(phone.getButton('Missing outcomes: 0')).toBeVisible();
  await expect
    .poll(() => getDocument(server, 'visits', visit.id))
    .toMatchObject({ status: 'completed', outcome: 'won' });
});

test('each tile equals the length of the list that it opens', async ({ company, openPhone }) => {
  const { seed, sales, users } = company;
  const dana = addDana(company);
  const [leadStage, secondStage] = sales.stages;
  const wonStage = sales.stages.find(({ kind }) => kind === 'won');
  for (const stage of [leadStage, leadStage, leadStage, secondStage, wonStage]) {
    seedCard(company, {
      owner_id: users.grace.id,
      stage_id: stage.id,
      title: `Job that is ${stage.kind}`,
    });
  }
  for (const handled of [false, true]) {
    seed.add('reviews', { customer_id: dana.id, rating: 4, text: 'Tidy work', handled });
  }
  for (const dayOffset of [-2, -1, 1])
    addVisit(seed, dana, users.maya, { start: Date.now() + dayOffset * DAY_MS });
  const phone = await openPhone(users.maya);

  for (const [label, rowText, expectedCount] of [
    ['New leads', 'Job that is open', 3],
    ['Sales board', 'Job that is open', 4],
    ['Reviews to handle', 'Tidy work', 1],
    ['Missing outcomes', 'Visit with Dana Whitfield', 2],
  ] as const) {
    await phone.tap(`${label}: ${expectedCount}`);
    await expect(phone.getText(rowText)).toHaveCount(expectedCount);
    await phone.getButton('Back').or(phone.getTab('Home')).click();
  }
});

test('one tap on Home returns a missed call', async ({ company, openPhone }) => {
  const dana = addDana(company);
  company.seed.add('calls', {
    line_id: company.lines.service.id,
    customer_id: dana.id,
    number: dana.phone,
    direction: 'in',
    status: 'missed',
    started_at: Date.now() - MINUTE_MS,
  });
  const phone = await openPhone(company.users.maya);

  const getTapCount = await startCountingTaps(phone);
  await phone.tap('Call Dana Whitfield');
  await expect(phone.getButton('Hang up')).toBeVisible();

  expect(await getTapCount()).toBe(1);
});

test('a to-do added offline survives a restart, and ticking it can be undone', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.users.luis);
  await phone.getButton('New leads: 0').waitFor();
  await phone.setOffline(true);
  await phone.tap('Create');
  await phone.tap(/^New to-do/);
  await phone.page.getByLabel('What needs doing?').fill('Order the valve');
  await phone.tap('Add to-do');
  await phone.page.getByLabel('What needs doing?').waitFor({ state: 'hidden' });
  await phone.restart();
  await phone.openTab('My tasks');
  const checkbox = phone.page.getByRole('checkbox', { name: 'Order the valve' });

  await checkbox.click();
  await expect(checkbox).toBeHidden();
  await phone.tap('Undo');

  await expect(checkbox).not.toBeChecked();
});
