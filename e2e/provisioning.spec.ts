import { randomUUID } from 'node:crypto';
import { createRandomNumber } from '@/dev/seed/company';
import { CustomerPhone } from './support/CustomerPhone';
import { Phone } from './support/Phone';
import { chooseOption } from './support/actions';
import { chooseCsvFile } from './support/chooseCsvFile';
import { expect, test } from './support/fixtures';
import { openCustomerBrowser } from './support/publicPages';
import { runOperatorScript } from './support/runOperatorScript';
import { saveSheet, tapRow } from './support/settings';
import { sendText } from './support/texting';
import { getStops } from './support/visits';

test.describe.serial('organisation provisioning', () => {
  const mailDomain = `${randomUUID()}.example`;
  const adminEmail = `nora@${mailDomain}`;
  const memberEmail = `sam@${mailDomain}`;
  const line = { number: createRandomNumber() };
  const carla = new CustomerPhone(line, '+13035550177');
  let orgId: string;
  let admin: Phone;
  let member: Phone;

  test.beforeAll(async ({ browser }) => {
    admin = await Phone.create(browser);
    member = await Phone.create(browser);
  });

  test.afterAll(async () => {
    for (const phone of [admin, member]) await phone.page.context().close();
    expect([...admin.uncaughtErrors, ...member.uncaughtErrors]).toEqual([]);
  });

  test('the script creates the organisation', async () => {
    const output = await runOperatorScript('create', {
      name: 'Birch Electric',
      'admin-name': 'Nora Birch',
      'admin-email': adminEmail,
      timezone: 'America/New_York',
      country: 'US',
      currency: 'USD',
    });

    expect(output).toContain('Created Birch Electric');
    [, orgId] = output.match(/Organisation id: (\S+)/);
  });

  test('the script attaches a number and prints its webhook addresses', async ({ server }) => {
    const output = await runOperatorScript('attach-number', { org: orgId, number: line.number });

    expect(output).toContain(`${server.settings.publicUrl}/webhooks/sms`);
    expect(output).toContain(`${server.settings.publicUrl}/voice/incoming`);
  });

  test('the admin signs in and sees the set-up checklist', async () => {
    await admin.page.goto('/');
    await admin.signIn(adminEmail);

    await expect(admin.getText('0 of 4 steps done')).toBeVisible();
  });

  test('the admin invites a member, who signs in', async () => {
    await tapRow(admin, 'Invite your team');
    await admin.page.getByLabel('Full name').fill('Sam Okafor');
    await admin.page.getByLabel('Work email').fill(` ${memberEmail.toUpperCase()} `);
    await admin.tap('Send invitation');
    await admin.getText('1 of 4 steps done').waitFor();

    await member.page.goto('/');
    await member.signIn(memberEmail);

    await expect(member.page.getByRole('heading', { name: /, Sam$/ })).toBeVisible();
  });

  test('the admin assigns the line', async () => {
    await tapRow(admin, 'Choose who answers');
    await admin.getText('Nobody is on this line').waitFor();

    await tapRow(admin, 'Members');
    await admin.page.getByRole('checkbox', { name: 'Sam Okafor' }).click();
    await saveSheet(admin);

    await expect(admin.getButton('Members Sam Okafor')).toBeVisible();
    await admin.tap('Back');
  });

  test('the admin imports customers', async () => {
    await tapRow(admin, 'Bring in your customers');
    await chooseCsvFile(
      admin,
      'Name,Phone\nDana Whitfield,(303) 555-0142\nHarold Nguyen,303.555.0153',
    );
    await admin.tap('Import 2 customers');
    await admin.tap('View customers');

    await expect(admin.getText('Harold Nguyen')).toBeVisible();
    await admin.restart();
  });

  test('a quote request arrives through the link that the admin copies', async ({ browser }) => {
    await tapRow(admin, 'Share your quote form');
    await admin.tap('Copy link');
    const readClipboard = () => admin.page.evaluate(() => navigator.clipboard.readText());
    await expect.poll(readClipboard).toContain(orgId);
    const form = await openCustomerBrowser(browser, await readClipboard());

    await form.page.getByLabel('Your name').fill('Carla Jennings');
    await form.page.getByLabel('Phone').fill('303 555 0177');
    await form.page.getByLabel('Address').fill('2214 Larkmoor Ln, Austin, TX');
    await form.page.getByLabel('What do you need?').fill('A new breaker panel');
    await form.tap('Send request');

    await expect(member.getButton(/^New leads: 1/)).toBeVisible();
    await form.page.context().close();
  });

  test('the admin closes the finished checklist', async () => {
    await admin.tap('Back');

    await admin.tap('Finish');

    await expect(admin.page.getByTestId('setup-checklist')).toBeHidden();
  });

  test('the member texts the lead from the business number', async () => {
    await tapRow(member, 'New leads');
    await member.tap('Text');

    await sendText(member, 'Hi Carla, we can take a look this week.');

    await expect
      .poll(() => carla.listReceivedBodies())
      .toEqual(['Hi Carla, we can take a look this week.']);
  });

  test('the member books a visit', async () => {
    await member.tap('Book a visit');
    await member.page
      .getByRole('radiogroup', { name: 'Suggested times' })
      .getByRole('radio')
      .first()
      .click();
    await member.tap('Book visit');

    await expect(getStops(member, 'Carla Jennings')).toBeVisible();
  });

  test('the member wins the visit', async () => {
    await getStops(member).click();
    await member.tap('Record outcome');
    await chooseOption(member, 'Won');
    await member.getText('Move card to Won').waitFor();
    await member.tap('Save outcome');

    await expect(member.getButton('Change outcome')).toBeVisible();
    await expect(admin.getButton(/^New leads: 0/)).toBeVisible();
  });

  test('the review comes back', async ({ browser }) => {
    await member.tap('Ask for a review');
    await member.tap('Send text');
    await expect.poll(() => carla.listReceivedBodies()).toHaveLength(2);
    const [, reviewRequest] = await carla.listReceivedBodies();

    const form = await openCustomerBrowser(browser, reviewRequest.split(' ').at(-1));
    await form.page.getByRole('radio', { name: '5 out of 5 stars' }).check();
    await form.page.getByLabel('Tell us more').fill('Tidy work, on time.');
    await form.tap('Send review');

    await expect(admin.getButton(/^Reviews.*: 1/)).toBeVisible();
    await form.page.context().close();
  });

  test('the admin handles the review', async () => {
    await admin.tap(/^Reviews.*: 1/);
    await admin.tap('Mark handled');

    await expect(admin.getTab('Handled, 1')).toBeVisible();
  });
});
