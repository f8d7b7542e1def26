import { readFileSync } from 'node:fs';
import { addSampleData } from '@/dev/seed/addSampleData';
import { chooseCsvFile } from '@/e2e/support/chooseCsvFile';
import { expect, test } from '@/e2e/support/fixtures';
import { captureScreen } from './captureScreen';

const CSV_TEXT = [
  readFileSync('tests/fixtures/contactExports/housecallPro.csv', 'utf8').trim(),
  'Dana,W,,(303) 555-0142',
  'Maximiliana-Konstantina,Featherstonehaugh of Larkmoor Property Management,,555-01',
  'Lee,Chang,,3035550190,,,lee.example.com',
  ...Array.from({ length: 160 }, (_, index) => `Customer,${index},,720555${1000 + index}`),
].join('\n');

test('import', async ({ company, openPhone }) => {
  const phone = await openPhone(company.users.maya);
  await phone.restart('/import');
  await phone.getButton('Choose a CSV file').waitFor();
  await captureScreen(phone, 'import');
  await chooseCsvFile(phone, 'Dana,3035550142');
  await captureScreen(phone, 'import-unreadable');
  await chooseCsvFile(phone, CSV_TEXT, 'housecall-customers.csv');
  await captureScreen(phone, 'import-preview');
  await phone.setOffline(true);
  await captureScreen(phone, 'import-offline');
  await phone.setOffline(false);

  const pendingRoutes = [];
  await phone.page.route('**/api', async (route) => {
    if (route.request().postData()?.includes('Customer 159')) pendingRoutes.push(route);
    else await route.continue();
  });
  await phone.tap(/^Import \d+ customers/);
  await expect.poll(() => pendingRoutes.length).toBe(1);
  await captureScreen(phone, 'import-progress');
  await pendingRoutes[0].abort();
  await phone.page.unrouteAll();
  await captureScreen(phone, 'import-paused');
  await phone.tap('Continue import');
  await phone.getText('Import finished').waitFor();
  await captureScreen(phone, 'import-report');
});

test('export', async ({ company, openPhone, server }) => {
  await addSampleData(company, server.settings);
  const phone = await openPhone(company.users.maya);
  await phone.restart('/export');
  await phone.getText(/with numbers and addresses/).waitFor();
  await captureScreen(phone, 'export');
  await phone.setOffline(true);
  await captureScreen(phone, 'export-offline');
});

test('import as a member', async ({ company, openPhone }) => {
  const phone = await openPhone(company.users.luis);
  await phone.restart('/import');
  await phone.getText('This is for admins').waitFor();
  await captureScreen(phone, 'import-member');
});
