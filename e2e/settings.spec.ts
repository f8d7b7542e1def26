import { addCustomer } from '@/dev/seed/company';
import { addConversation } from '@/dev/seed/conversations';
import { ASSISTANT_FEATURE } from '@/domain/assistant/assistantPolicy';
import { getDocument } from '@/functions/src/core/documentReads';
import { seedCard } from '@/tests/support/boardFixtures';
import { chooseOption } from './support/actions';
import { expect, test } from './support/fixtures';
import { getSwitch, openAdminSettings, tapRow } from './support/settings';

const CUSTOMER_TEXT = 'The gate code is 4417';

/** Opens Luis's Inbox with one conversation, and his page in Maya's Admin settings. */
async function openMemberAndAdminPhones(company, openPhone) {
  const customer = addCustomer(company.seed, { name: 'Dana Whitfield', phone: '+13035550142' });
  addConversation(company.seed, {
    line: company.lines.service,
    customer,
    texts: [{ body: CUSTOMER_TEXT }],
  });
  const member = await openPhone(company.users.luis);
  await member.openTab('Inbox');
  await member.getText(CUSTOMER_TEXT).waitFor();
  const admin = await openPhone(company.users.maya);
  await openAdminSettings(admin);
  await tapRow(admin, 'Luis Ortega');
  return { member, admin };
}

/** Searches the bytes of the preview's files, among which is its SQLite database. */
function hasStoredText(phone, text: string) {
  return phone.page.evaluate(async (searchText) => {
    const handles = [await navigator.storage.getDirectory()];
    for (const handle of handles) {
      if (handle.kind === 'directory')
        for await (const child of handle.values()) handles.push(child);
      else if ((await (await handle.getFile()).text()).includes(searchText)) return true;
    }
    return false;
  }, text);
}

/** Retries, also because reading a file fails while SQLite writes to it. */
function expectTextStored(phone, isStored: boolean) {
  return expect(async () => {
    expect(await hasStoredText(phone, CUSTOMER_TEXT)).toBe(isStored);
  }).toPass({ timeout: 30_000 });
}

test('removing a line purges it from that member’s phone', async ({ company, openPhone }) => {
  const { member, admin } = await openMemberAndAdminPhones(company, openPhone);

  await getSwitch(admin, 'Service').click();

  await expect(member.getText(CUSTOMER_TEXT)).toBeHidden();
  await expectTextStored(member, false);
});

test('"Sign out everywhere" erases a phone’s data on its next contact', async ({
  company,
  openPhone,
  server,
}) => {
  const { member, admin } = await openMemberAndAdminPhones(company, openPhone);
  await member.setOffline(true);
  await tapRow(admin, 'Sign out everywhere');
  await admin.tap('Sign out and erase');
  await expect
    .poll(() => getDocument(server, 'users', company.users.luis.id))
    .not.toMatchObject({ sessions_valid_after: 0 });
  await expectTextStored(member, true);

  await member.setOffline(false);

  await expect(member.getText('your company’s data was removed from this phone')).toBeVisible();
  await expectTextStored(member, false);
});

test('deleting a stage that holds cards requires a destination', async ({ company, openPhone }) => {
  seedCard(company);
  const phone = await openPhone(company.users.maya);
  await openAdminSettings(phone);
  await tapRow(phone, 'Sales');
  await tapRow(phone, 'New lead');
  await phone.tap('Delete stage');
  await expect(phone.getButton('Move 1 card and delete')).toBeDisabled();

  await chooseOption(phone, 'Quote sent');
  await phone.tap('Move 1 card and delete');

  await expect(phone.page.getByTestId('stage')).toHaveText([
    /Visit booked/,
    /Quote sent1 card/,
    /Won/,
    /Lost/,
  ]);
});

test('the assistant is turned on only after the admin permits sharing texts', async ({
  company,
  openPhone,
  server,
}) => {
  company.organisation.paid_features = [ASSISTANT_FEATURE];
  const getLine = () => getDocument(server, 'phone_lines', company.lines.main.id);
  const phone = await openPhone(company.users.maya);
  await openAdminSettings(phone);
  await tapRow(phone, 'Main');
  // The previous screen has one such switch for each line.
  await expect(getSwitch(phone, 'AI assistant')).toHaveCount(1);
  await getSwitch(phone, 'AI assistant').click();
  await phone.tap('Not now');
  await expect(getSwitch(phone, 'AI assistant')).not.toBeChecked();

  await getSwitch(phone, 'AI assistant').click();
  await phone.tap('Allow and turn on');

  await expect.poll(getLine).toMatchObject({ ai_enabled: true });
});

test('a demoted admin is refused with the ID token that they already hold', async ({
  company,
  openPhone,
  request,
}) => {
  company.users.grace.role = 'admin';
  const phone = await openPhone(company.users.grace);
  await openAdminSettings(phone);
  await tapRow(phone, 'Grace Kim');
  await chooseOption(phone, 'Member');
  const [demotion] = await Promise.all([
    phone.page.waitForRequest((sent) => sent.postData()?.includes('changeRole') ?? false),
    phone.tap('Change role'),
  ]);
  await phone.getText('This is for admins').waitFor();

  const response = await request.post(demotion.url(), {
    headers: { authorization: demotion.headers().authorization },
    data: demotion.postDataJSON(),
  });

  expect(await response.json()).toMatchObject({ error: { details: { code: 'not_admin' } } });
});

test('a member who deletes their account is signed out and cannot sign in', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.users.luis);
  await phone.tap('Profile and settings');

  await phone.tap('Delete my account');
  await phone.tap('Delete account');
  await phone.requestCode(company.users.luis.email);

  await expect(phone.getText('Unknown organisation')).toBeVisible();
});
