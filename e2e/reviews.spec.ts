import { addCustomer, createRandomNumber } from '@/dev/seed/company';
import { addVisit } from '@/dev/seed/sampleVisits';
import { getQuoteFormUrl } from '@/domain/quotes/quoteFormUrl';
import { expect, test } from './support/fixtures';
import { openCustomerBrowser, waitForTextedLink } from './support/publicPages';

test('a review left without JavaScript reaches the team and is handled', async ({
  browser,
  company,
  openPhone,
  server,
}) => {
  const { seed, users } = company;
  const customer = addCustomer(seed, { name: 'Wes Calloway', phone: createRandomNumber() });
  const visit = addVisit(seed, customer, users.maya, {
    start: Date.now(),
    status: 'completed',
    outcome: 'won',
  });
  const phone = await openPhone(users.maya);
  await phone.restart(`/visits/${visit.id}`);
  await phone.tap('Ask for a review');
  await phone.tap('Send text');

  const wes = await openCustomerBrowser(browser, await waitForTextedLink(server, company));
  await wes.page.getByRole('radio', { name: '2 out of 5 stars' }).check();
  await wes.page.getByLabel('Tell us more').fill('Came <b>late</b>');
  await wes.tap('Send review');
  await expect(wes.page.getByRole('heading', { name: 'Thank you' })).toBeVisible();
  await wes.page.context().close();

  await phone.tap(/^Review from Wes Calloway/);
  await expect(phone.page.getByTestId('review')).toContainText('Came <b>late</b>');
  await phone.tap('Mark handled');
  await expect(phone.getTab('Handled, 1')).toBeVisible();
});

test('a quote request sent without JavaScript becomes a lead', async ({
  browser,
  company,
  openPhone,
  server,
}) => {
  const phone = await openPhone(company.users.luis);
  const carla = await openCustomerBrowser(
    browser,
    getQuoteFormUrl(server.settings.publicUrl, company.organisation.id),
  );

  await carla.page.getByLabel('Your name').fill('Carla Jennings');
  await carla.page.getByLabel('Phone').fill('303 555 0142');
  await carla.page.getByLabel('What do you need?').fill('Low water pressure');
  await carla.tap('Send request');

  await expect(carla.getText('Request sent')).toBeVisible();
  await expect(phone.getButton(/^New leads: 1/)).toBeVisible();
  await carla.page.context().close();
});
