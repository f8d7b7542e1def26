import { addSampleData } from '@/dev/seed/addSampleData';
import { pressButton, test } from '@/e2e/support/calls';
import { getBubble, openConversation } from '@/e2e/support/texting';
import { getTimezoneAtHour } from '@/e2e/support/visits';
import { LARGE_PHONE, applyVariant, takeScreenshot } from './captureScreen';
import { PIXEL_RATIO, writePhoneLineup } from './writePhoneLineup';

const MORNING_TIMEZONE = getTimezoneAtHour(10);
const TRANSITION_DELAY_MS = 1500;

test.use({ deviceScaleFactor: PIXEL_RATIO, timezoneId: MORNING_TIMEZONE });

// To update the README, copy screenshots/screens.png to docs/images/.
test('the README’s picture', async ({ company, server, openRingingPhone, openCustomerPhone }) => {
  company.organisation.timezone = MORNING_TIMEZONE;
  // A published picture shows only numbers of the unassigned 555 exchange.
  for (const line of Object.values(company.lines)) line.number = `+1512555${line.number.slice(-4)}`;
  const { customers } = await addSampleData(company, server.settings);
  const phone = await openRingingPhone(company.users.maya);
  await applyVariant(phone, { colorScheme: 'light', ...LARGE_PHONE });

  async function takeSettledScreenshot() {
    await phone.page.waitForTimeout(TRANSITION_DELAY_MS);
    return takeScreenshot(phone);
  }

  await phone.getText('Leave by').waitFor();
  const home = await takeSettledScreenshot();

  await phone.openTab('Schedule');
  await phone.getText(/min driving$/).waitFor();
  const route = await takeSettledScreenshot();

  await phone.openTab('Board');
  await phone.openTab('Visit booked');
  const board = await takeSettledScreenshot();

  await openConversation(phone, 'Dana');
  await getBubble(phone, 'leaking faster').locator('img').nth(2).waitFor();
  const conversation = await takeSettledScreenshot();

  await pressButton(await openCustomerPhone(customers.dana.phone), 'Call');
  await phone.getText(/^Last text/).waitFor();
  const incomingCall = await takeSettledScreenshot();

  await writePhoneLineup([home, conversation, incomingCall, route, board], 'screens');
});
