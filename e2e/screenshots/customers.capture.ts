import { addSampleData } from '@/dev/seed/addSampleData';
import { addCustomer } from '@/dev/seed/company';
import { test } from '@/e2e/support/fixtures';
import { captureQueryStates, captureScreen } from './captureScreen';

const LONG_NAME = 'Lindqvist-Featherstonehaugh Property Management Company';

test('the customer list and page', async ({ company, openPhone, server }) => {
  await addSampleData(company, server.settings);
  const phone = await openPhone(company.users.maya);
  await phone.tap(/^Customers/);
  await phone.getText('Elena Brooks').waitFor();
  await captureScreen(phone, 'customers');

  await phone.page.getByRole('searchbox').fill('Zelda');
  await captureScreen(phone, 'customers-no-match');

  await phone.page.getByRole('searchbox').fill('');
  await phone.tap(/Dana Whitfield/);
  await phone.getText('Timeline').waitFor();
  await captureScreen(phone, 'customers-page');
  await phone.getText('Timeline').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(phone, 'customers-timeline');

  await phone.tap('More options');
  await captureScreen(phone, 'customers-menu');
  await phone.tap(/^New to-do/);
  await phone.tap(/^Customer \(optional\)/);
  await captureScreen(phone, 'customers-picker');
  await phone.page.getByRole('searchbox').fill('512-555-0167');
  await phone.tap(/^New customer/);
  await phone.getButton('Use Marcus Bell').waitFor();
  await captureScreen(phone, 'customers-picker-new');
});

test('a customer with several numbers and addresses', async ({ company, openPhone }) => {
  addCustomer(company.seed, {
    name: LONG_NAME,
    phone: '+15125550142',
    additional_phones: ['+15125550143'],
    email: 'maintenance.requests@lindqvist-featherstonehaugh.example',
    address: '2214 Larkmoor Ln, Building C, Suite 1200, Austin, TX',
    site_notes: 'Gate code 4471. Sign in at the leasing office.',
    additional_addresses: [{ address: '77 Quarry Bend, Austin, TX', site_notes: 'Lockbox 0912' }],
    aliases: ['Nora Lindqvist'],
  });
  addCustomer(company.seed, { name: LONG_NAME, phone: '+15125550199' });
  const phone = await openPhone(company.users.luis);
  await phone.tap(/^Customers/);
  await phone.tap(/555-0142/);
  await phone.getButton('Review').waitFor();
  await captureScreen(phone, 'customers-page-long');

  await phone.tap('Review');
  await captureScreen(phone, 'customers-merge');
  await phone.setOffline(true);
  await captureScreen(phone, 'customers-merge-offline');
  await phone.tap('Close');

  await phone.tap('More options');
  await phone.tap(/^Block /);
  await phone.tap('Block');
  await captureScreen(phone, 'customers-blocked');

  await phone.tap('Edit customer');
  await phone.page.getByRole('textbox', { name: 'Phone 2' }).fill('12345');
  await phone.tap('Save customer');
  await captureScreen(phone, 'customers-form');
});

test('the customer list with no customers', async ({ company, openPhone }) => {
  const phone = await openPhone(company.users.maya);
  await phone.getButton('New leads: 0').waitFor();
  await captureQueryStates(phone, 'customers', () => phone.tap(/^Customers/));

  await phone.restart('/customers');
  await phone.getText('No customers yet').waitFor();
  await captureScreen(phone, 'customers-empty');
});
