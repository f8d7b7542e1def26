import { addSampleData } from '@/dev/seed/addSampleData';
import { addLine, createRandomNumber } from '@/dev/seed/company';
import { chooseOption } from '@/e2e/support/actions';
import { test } from '@/e2e/support/fixtures';
import { getSwitch, openAdminSettings, saveSheet, tapRow } from '@/e2e/support/settings';
import { captureQueryStates, captureScreen } from './captureScreen';

test('profile, overview and company', async ({ company, openPhone, server }) => {
  await addSampleData(company, server.settings);
  const phone = await openPhone(company.users.maya);
  await phone.tap('Profile and settings');
  await captureScreen(phone, 'profile');
  await tapRow(phone, 'Admin settings');
  await phone.getButton('Invite').waitFor();
  await captureScreen(phone, 'admin');
  await phone.getButton(/^Export data/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'admin-company');
  await tapRow(phone, 'Time zone');
  await phone.getText('Central Time').waitFor();
  await captureScreen(phone, 'admin-timezone');
  await chooseOption(phone, 'Chicago');
  await phone.tap('Change time zone');
  await phone.getButton(/^Time zone Chicago/).waitFor();
  await tapRow(phone, 'Quote form');
  await captureScreen(phone, 'admin-quote-form');
});

test('lines', async ({ company, openPhone, server }) => {
  await addSampleData(company, server.settings);
  const phone = await openPhone(company.users.maya);
  await openAdminSettings(phone);
  await tapRow(phone, 'Main');
  await getSwitch(phone, 'AI assistant').click();
  await captureScreen(phone, 'admin-line-consent');
  await phone.tap('Allow and turn on');
  await tapRow(phone, 'Missed-call text');
  await phone.page.getByLabel('What callers get').clear();
  await phone.tap('Start from our wording');
  await captureScreen(phone, 'admin-line-text');
  await saveSheet(phone);
  await tapRow(phone, 'Members');
  await captureScreen(phone, 'admin-line-members');
  await saveSheet(phone);
  await tapRow(phone, 'Business hours');
  await getSwitch(phone, 'Always open').uncheck();
  await getSwitch(phone, 'Open on Saturday').check();
  await phone.tap(/^Saturday closes/);
  await chooseOption(phone, 'AM');
  await phone.tap('Done');
  await captureScreen(phone, 'admin-line-hours');
  await getSwitch(phone, 'Open on Saturday').uncheck();
  await phone.tap('Save hours');
  await phone.getText('Mon–Fri').waitFor();
  await captureScreen(phone, 'admin-line');
});

test('team', async ({ company, openPhone, server }) => {
  await addSampleData(company, server.settings);
  const phone = await openPhone(company.users.maya);
  await openAdminSettings(phone);
  await tapRow(phone, 'Luis Ortega');
  await captureScreen(phone, 'admin-member');
  await tapRow(phone, 'Deactivate');
  await captureScreen(phone, 'admin-member-deactivate');
  await phone.tap('Deactivate Luis');
  await phone.getButton('Reactivate').waitFor();
  await captureScreen(phone, 'admin-member-deactivated');
  await phone.tap('Back');
  await tapRow(phone, 'See everyone');
  await captureScreen(phone, 'admin-team');
  await phone.tap('Invite a teammate');
  await phone.page.getByLabel('Full name').fill('Luis Ortega');
  await phone.page.getByLabel('Work email').fill(company.users.luis.email);
  await phone.tap('Send invitation');
  await phone.getText('A deactivated teammate').waitFor();
  await captureScreen(phone, 'admin-invite');
});

test('boards', async ({ company, openPhone, server }) => {
  await addSampleData(company, server.settings);
  const phone = await openPhone(company.users.maya);
  await openAdminSettings(phone);
  await phone.tap('New board');
  await phone.page.getByLabel('Name', { exact: true }).fill('Commercial');
  await captureScreen(phone, 'admin-board-new');
  await saveSheet(phone);
  await tapRow(phone, 'Commercial');
  await phone.tap('Delete board');
  await phone.tap('Delete');
  await tapRow(phone, 'Sales');
  await captureScreen(phone, 'admin-board');
  await tapRow(phone, 'Quote sent');
  await captureScreen(phone, 'admin-stage');
  await phone.tap('Delete stage');
  await chooseOption(phone, 'Visit booked');
  await captureScreen(phone, 'admin-stage-delete');
});

test('checklist, long names and states', async ({ company, openPhone }) => {
  company.organisation.is_setup_pending = true;
  company.organisation.name =
    'Featherstonehaugh & Daughters Plumbing, Heating and Air of Central Texas';
  company.users.maya.name = 'Maximiliana-Konstantina Featherstonehaugh-Torres';
  addLine(
    company.seed,
    {
      id: `${company.seed.orgId}-night`,
      label: 'After-hours emergencies and commercial',
      number: createRandomNumber(),
    },
    [],
  );
  const phone = await openPhone(company.users.maya);
  await phone.getText('Set up your company').waitFor();
  await captureScreen(phone, 'admin-checklist');
  await phone.tap('Profile and settings');
  await captureScreen(phone, 'profile-long');
  await captureQueryStates(phone, 'admin', () => tapRow(phone, 'Admin settings'));
  await phone.restart('/admin');
  await phone.getButton('Invite').waitFor();
  await phone.setOffline(true);
  await captureScreen(phone, 'admin-long-offline');
});

test('member', async ({ company, openPhone }) => {
  const phone = await openPhone(company.users.luis);
  await phone.tap('Profile and settings');
  await phone.tap('Delete my account');
  await captureScreen(phone, 'profile-delete');
  await phone.restart('/admin');
  await phone.getText('This is for admins').waitFor();
  await captureScreen(phone, 'admin-restricted');
});
