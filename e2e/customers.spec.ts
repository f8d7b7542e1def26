import { addCustomer } from '@/dev/seed/company';
import { expect, test } from './support/fixtures';

const NUMBER = '+13035550142';

test("the timeline shows calls only from the member's lines", async ({ company, openPhone }) => {
  const dana = addCustomer(company.seed, { name: 'Dana Whitfield', phone: NUMBER });
  for (const line of Object.values(company.lines)) {
    company.seed.add('calls', {
      line_id: line.id,
      customer_id: dana.id,
      number: NUMBER,
      direction: 'out',
      status: 'answered',
      started_at: Date.now(),
    });
  }
  const phone = await openPhone(company.users.luis);

  await phone.tap(/^Customers/);
  await phone.page.getByRole('searchbox').fill('(303) 555');
  await phone.tap(/Dana Whitfield/);

  await expect(phone.page.getByTestId('timeline-entry')).toHaveText([/Service/]);
});

test('a customer added offline joins the one that the office added meanwhile', async ({
  company,
  openPhone,
  server,
}) => {
  const phone = await openPhone(company.users.luis);
  await phone.getButton('New leads: 0').waitFor();
  await phone.setOffline(true);
  // After a restart, no listener from before can deliver the office's customer.
  await phone.restart('/customers');
  addCustomer(company.seed, { name: 'Dana Whitfield', phone: NUMBER });
  await company.seed.write(server.firestore);
  await phone.tap('New customer');
  for (const [name, text] of [
    ['Name', 'Mrs. W'],
    ['Phone', '303.555.0142'],
    ['Address', '77 Quarry Bend'],
    ['Site notes', 'Gate code 4471'],
  ]) {
    await phone.page.getByRole('textbox', { name, exact: true }).fill(text);
  }
  await phone.tap('Save customer');
  await phone.page.getByRole('heading', { name: 'Mrs. W' }).waitFor();

  await phone.setOffline(false);

  await expect(phone.page.getByRole('heading', { name: 'Dana Whitfield' })).toBeVisible();
  await expect(phone.getText('Gate code 4471')).toBeVisible();
  await expect(phone.getText('Mrs. W')).toBeVisible();
});

test('merging a suggested duplicate leaves one customer with both numbers', async ({
  company,
  openPhone,
}) => {
  addCustomer(company.seed, { name: 'Dana Whitfield', phone: NUMBER });
  addCustomer(company.seed, { name: 'dana whitfield', phone: '+17205558899' });
  const phone = await openPhone(company.users.luis);
  await phone.tap(/^Customers/);
  await phone.tap(/Dana Whitfield/);

  await phone.tap('Review');
  await phone.tap('Merge customers');
  await phone.tap('Merge');

  await expect(phone.getButton('Call (720) 555-8899')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.getText('1 customer')).toBeVisible();
});
