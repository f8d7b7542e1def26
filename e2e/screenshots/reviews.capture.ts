import { addSampleData } from '@/dev/seed/addSampleData';
import { addCustomer, createRandomNumber } from '@/dev/seed/company';
import { addVisit } from '@/dev/seed/sampleVisits';
import { getQuoteFormUrl } from '@/domain/quotes/quoteFormUrl';
import { test } from '@/e2e/support/fixtures';
import { openCustomerBrowser, waitForTextedLink } from '@/e2e/support/publicPages';
import { captureQueryStates, captureScreen } from './captureScreen';

test('reviews', async ({ company, openPhone, server }) => {
  await addSampleData(company, server.settings);
  const phone = await openPhone(company.users.maya);
  await phone.getButton(/^Reviews.*: 2/).waitFor();
  await captureQueryStates(phone, 'reviews', () => phone.tap(/^Reviews.*: 2/));
  await phone.restart('/reviews');
  await phone.getButton('Call Wes').waitFor();
  await captureScreen(phone, 'reviews');
  await phone.openTab('Handled');
  await captureScreen(phone, 'reviews-handled');
});

test('reviews: empty, long and offline', async ({ company, openPhone, server }) => {
  const phone = await openPhone(company.users.maya);
  await phone.restart('/reviews');
  await phone.getText('No reviews yet').waitFor();
  await captureScreen(phone, 'reviews-empty');
  const customer = addCustomer(company.seed, {
    name: 'Maximiliana-Konstantina Featherstonehaugh of Larkmoor Property Management',
  });
  company.seed.add('reviews', { customer_id: customer.id, rating: 1, text: '' });
  await company.seed.write(server.firestore);
  await phone.getText('1 review').waitFor();
  await phone.setOffline(true);
  await captureScreen(phone, 'reviews-long-offline');
  await phone.tap('Mark handled');
  await phone.getText('Every review is handled').waitFor();
  await captureScreen(phone, 'reviews-all-handled');
});

test('review request and page', async ({ browser, company, openPhone, server }) => {
  const { seed, users } = company;
  const customer = addCustomer(seed, {
    name: 'Imani Foster',
    phone: createRandomNumber(),
    address: '2630 Live Oak Terrace, Austin, TX',
  });
  const visit = addVisit(seed, customer, users.maya, {
    title: 'Furnace repair',
    start: Date.now(),
    status: 'completed',
    outcome: 'won',
  });
  const phone = await openPhone(users.maya);
  await phone.restart(`/visits/${visit.id}`);
  await phone.tap('Ask for a review');
  await captureScreen(phone, 'review-request');
  await phone.tap('Send text');
  await phone.getText('Review requested').waitFor();
  await captureScreen(phone, 'review-requested');

  const link = await waitForTextedLink(server, company);
  const imani = await openCustomerBrowser(browser, link);
  await imani.page.getByRole('radio', { name: '4 out of 5 stars' }).check();
  await captureScreen(imani, 'review-page');
  await imani.page.getByLabel('Tell us more').fill('Our heat was back on within the hour.');
  await imani.tap('Send review');
  await captureScreen(imani, 'review-page-saved');
  await imani.page.goto(link);
  await captureScreen(imani, 'review-page-used');
  await imani.page.goto(`${link}0`);
  await captureScreen(imani, 'review-page-expired');
  await captureScreen(phone, 'review-received');
});

test('quote form', async ({ browser, company, server }) => {
  await company.seed.write(server.firestore);
  const carla = await openCustomerBrowser(
    browser,
    getQuoteFormUrl(server.settings.publicUrl, company.organisation.id),
  );
  await captureScreen(carla, 'quote-form');
  await carla.page.getByLabel('Your name').fill('Carla Jennings');
  await carla.page.getByLabel('Phone').fill('12345');
  await carla.page.getByLabel('What do you need?').fill('Low water pressure in both showers.');
  await carla.tap('Send request');
  await captureScreen(carla, 'quote-form-invalid');
  await carla.page.getByLabel('Phone').fill('512 555 0123');
  await carla.tap('Send request');
  await captureScreen(carla, 'quote-form-saved');
});
