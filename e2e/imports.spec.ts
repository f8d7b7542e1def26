import { readFile } from 'node:fs/promises';
import { addCustomer } from '@/dev/seed/company';
import { chooseCsvFile } from './support/chooseCsvFile';
import { expect, test } from './support/fixtures';

test('a file is previewed offline and imported once the phone is online', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.users.maya);
  await phone.restart('/import');
  await chooseCsvFile(phone, 'Name,Phone\nDana Whitfield,(303) 555-0142\nDana W,+13035550142');
  await phone.setOffline(true);
  await expect(phone.getText('Duplicate of row 2.')).toBeVisible();
  await expect(phone.getButton('Import 1 customer')).toBeDisabled();

  await phone.setOffline(false);
  await phone.tap('Import 1 customer');
  await phone.tap('View customers');

  await expect(phone.getText('Dana Whitfield')).toBeVisible();
});

test('an export is shared as a CSV file', async ({ company, openPhone }) => {
  addCustomer(company.seed, { name: 'Dana Whitfield', phone: '+13035550142' });
  const phone = await openPhone(company.users.maya);
  await phone.restart('/export');

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap(/^Customers 1 customer/),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain(
    '"Dana Whitfield","(303) 555-0142"',
  );
});
