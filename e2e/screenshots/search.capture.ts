import { addSampleData } from '@/dev/seed/addSampleData';
import { addCustomer } from '@/dev/seed/company';
import { test } from '@/e2e/support/fixtures';
import { captureQueryStates, captureScreen } from './captureScreen';

test('search', async ({ company, openPhone, server }) => {
  await addSampleData(company, server.settings);
  addCustomer(company.seed, {
    name: 'Stillwater Commons Homeowners Association and Property Management',
    phone: '+15125550199',
  });
  const phone = await openPhone(company.users.maya);
  const searchBox = phone.page.getByRole('searchbox');
  await phone.tap('Search');
  await captureScreen(phone, 'search');
  await searchBox.fill('water');
  await phone.getText(/^Texts on this phone/).waitFor();
  await captureScreen(phone, 'search-results');
  await phone.openTab('Visits');
  await captureScreen(phone, 'search-visits');
  await searchBox.fill('555-0142');
  await phone.getText(/^Nothing found/).waitFor();
  await captureScreen(phone, 'search-empty');
  await phone.tap('Search everything');
  await phone.page.getByTestId('search-result').first().waitFor();
  await captureScreen(phone, 'search-number');
  await phone.restart('/search');
  await searchBox.waitFor();
  await captureQueryStates(phone, 'search', () => searchBox.fill('leak'));
});
