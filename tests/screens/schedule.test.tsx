import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, type TestApp } from './launchApp';
import * as homeTiles from '@/components/home/HomeTiles';
import * as stopMarker from '@/components/schedule/route/StopMarker';
import { getSampleVisitId } from '@/dev/seed/sampleCompany';
import { bookVisit } from '@/domain/commands/visits/bookVisit';
import { recordOutcome } from '@/domain/commands/visits/recordOutcome';
import { rescheduleVisit } from '@/domain/commands/visits/rescheduleVisit';
import { DAY_MS, addDays, formatDay, getDay, getInstant } from '@/domain/time';
import { pressControl, typeText } from './steps';

const renderHomeTiles = jest.spyOn(homeTiles, 'HomeTiles');
const renderStopMarker = jest.spyOn(stopMarker, 'StopMarker');

let app: TestApp;
let visitId: string;

beforeEach(async () => {
  app = await launchApp();
  visitId = getSampleVisitId(app.customers.owen);
});

afterEach(() => app.close());

function getServerVisit() {
  return app.backend.list('visits').find(({ id }) => id === visitId);
}

/** Ends a period in which the backend was unreachable and a teammate made `teammateChange`. */
async function reconnectAfter(teammateChange) {
  await app.outbox.flush();
  app.backend.isReachable = true;
  await app.backend.runTransaction(teammateChange);
  await app.outbox.flush();
}

function getTomorrowInstant(hour: number) {
  const { timezone } = app.organisation;
  return getInstant(addDays(getDay(app.nowMs, timezone), 1), hour * 60, timezone);
}

/** Matches the week strip's label for the day that is `dayOffset` days after the launch. */
function getDayPattern(dayOffset: number) {
  const day = addDays(getDay(app.nowMs, app.organisation.timezone), dayOffset);
  return new RegExp(`^${formatDay(day, 'EEEE, MMMM d')},`);
}

test('an address that is corrected from a visit’s site notes reaches the visit', async () => {
  await app.renderRoutes({ name: 'Visit', params: { visitId } });
  await pressControl(/Before you knock/);
  await typeText('Address', '100 Con')();
  await pressControl('100 Congress Ave, Austin, TX');

  await pressControl('Save customer');

  await waitFor(() => expect(getServerVisit().address).toBe('100 Congress Ave, Austin, TX'));
  expect(await screen.findByText('Use the side gate. Friendly dog.')).toBeOnTheScreen();
});

test('Reschedule keeps a teammate’s changes that sync while it is open', async () => {
  const { start } = getServerVisit();
  const changes = { assignee_id: app.users.grace.id, duration_min: 45 };
  await app.renderRoutes({ name: 'Outbox' }, { name: 'Reschedule', params: { visitId } });
  await screen.findByText('Suggested times');
  await pressControl(/[AP]M$/);
  await app.backend.runTransaction((transaction) => transaction.update('visits', visitId, changes));
  await screen.findByDisplayValue('45');

  await pressControl('Save new time');

  await waitFor(() => expect(getServerVisit().start).not.toBe(start));
  expect(getServerVisit()).toMatchObject(changes);
});

test('New visit offers no confirmation text for a time that has passed', async () => {
  const params = { customerId: app.customers.owen.id, start: app.nowMs - DAY_MS };

  await app.renderRoutes({ name: 'NewVisit', params });
  await screen.findByText('In the past');

  expect(screen.queryByText('Text Owen a confirmation')).toBeNull();
});

test('Undo restores the note that a correction replaced', async () => {
  visitId = getSampleVisitId(app.customers.wes);
  const { outcome_note: previousNote } = getServerVisit();
  await app.renderRoutes({ name: 'Visit', params: { visitId } });
  await pressControl('Change outcome');
  await typeText('Note', 'Paid by check ')();
  await pressControl('Save outcome');
  await waitFor(() => expect(getServerVisit().outcome_note).toBe('Paid by check'));

  await pressControl('Undo');

  await waitFor(() => expect(getServerVisit().outcome_note).toBe(previousNote));
});

test('a visit that is deleted offline keeps the outcome that a teammate records meanwhile', async () => {
  await app.backend.runTransaction((transaction) =>
    transaction.update('visits', visitId, { owner_id: app.users.maya.id }),
  );
  await app.renderRoutes({ name: 'Outbox' }, { name: 'Visit', params: { visitId } });
  app.backend.isReachable = false;
  for (const name of ['More options', /Delete visit/, 'Delete']) await pressControl(name);
  await screen.findByText('Visit deletion');

  await reconnectAfter((transaction) =>
    transaction.update('visits', visitId, { status: 'completed', outcome: 'won' }),
  );

  expect(getServerVisit()).toMatchObject({ outcome: 'won' });
});

test.each(['Visit', 'Outbox'])('%s shows the time of a refused reschedule', async (name) => {
  app.backend.isReachable = false;
  await app.outbox.enqueue(rescheduleVisit, {
    visit_id: visitId,
    expected_start: getServerVisit().start,
    start: getTomorrowInstant(16),
  });
  await reconnectAfter((transaction) =>
    transaction.update('visits', visitId, { status: 'cancelled' }),
  );

  await app.renderRoutes({ name, params: { visitId } });

  expect(await screen.findByText(/Tomorrow, 4:00 PM/)).toBeOnTheScreen();
});

describe('an outcome that is refused before a teammate’s cancellation has synced', () => {
  const findOverrideButton = () => screen.findByRole('button', { name: 'Record it anyway' });
  let resumeSync;

  beforeEach(async () => {
    const expected = getServerVisit();
    // A reconnect subscribes only after its first request has returned the server's time.
    jest
      .spyOn(app.backend, 'interceptRequest')
      .mockReturnValueOnce(new Promise((resolve) => (resumeSync = () => resolve(Date.now()))));
    void app.sync.reconnect();
    await app.backend.runTransaction((transaction) =>
      transaction.update('visits', visitId, { status: 'cancelled' }),
    );
    await app.outbox.enqueue(recordOutcome, { visit_id: visitId, expected, outcome: 'won' });
    await app.outbox.flush();
    await app.renderRoutes({ name: 'Visit', params: { visitId } });
  });

  test('cannot be recorded anyway yet', async () => {
    expect(await findOverrideButton()).toBeDisabled();
  });

  test('is recorded anyway once the cancellation has synced', async () => {
    resumeSync();

    await pressControl('Record it anyway');

    await waitFor(() => expect(getServerVisit().outcome).toBe('won'));
  });

  test('can be recorded anyway offline once the cancellation has synced', async () => {
    resumeSync();
    await screen.findByText('Cancelled');

    app.devices.networkType.set(null);

    expect(await findOverrideButton()).toBeEnabled();
  });
});

describe('a booking that is refused because its assignee was deactivated', () => {
  let booking;
  beforeEach(async () => {
    const { dev } = app.users;
    booking = {
      customer_id: app.customers.owen.id,
      title: 'Boiler',
      start: getTomorrowInstant(16),
      duration_min: 45,
    };
    app.backend.isReachable = false;
    await app.outbox.enqueue(bookVisit, {
      ...booking,
      visit_id: 'new-visit',
      assignee_id: dev.id,
      location: { address: '9 Ranch Rd', lat: 30.2, lng: -97.7 },
      customer_text: {
        line_id: app.lines.service.id,
        number: app.customers.owen.phone,
        body: 'See you then',
      },
    });
    await reconnectAfter((transaction) =>
      transaction.update('users', dev.id, { is_active: false }),
    );
    await app.renderRoutes({ name: 'Outbox' });
  });

  test('shows its time', async () => {
    expect(await screen.findByText('Tomorrow, 4:00 PM')).toBeOnTheScreen();
  });

  test('is booked again for the user, with the same details', async () => {
    visitId = 'new-visit';

    await pressControl('Book again');
    await pressControl('Book visit');

    const expectedVisit = {
      ...booking,
      address: '9 Ranch Rd',
      lat: 30.2,
      assignee_id: app.users.maya.id,
    };
    await waitFor(() => expect(getServerVisit()).toMatchObject(expectedVisit));
  });

  test('keeps its confirmation text switched on for the new booking', async () => {
    await pressControl('Book again');

    expect(await screen.findByRole('switch', { name: /Text Owen a confirmation/ })).toBeChecked();
  });

  test('leaves Waiting to send once it is booked again', async () => {
    await pressControl('Book again');
    await pressControl('Book visit');
    await screen.findByText(/^Visit booked/);

    app.navigation.navigate('Outbox');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });
});

test('Schedule moves to the new day when the selected day ends', async () => {
  await app.renderRoutes({ name: 'Tabs', params: { screen: 'Schedule' } });
  await pressControl(getDayPattern(0));

  app.clock.setOffsetMs(DAY_MS);

  await waitFor(() => expect(screen.getByLabelText(getDayPattern(1))).toBeChecked());
});

test.each([
  ['Home', 'tiles', renderHomeTiles],
  ['Schedule', 'stops', renderStopMarker],
])('%s does not render its %s again when the connection drops', async (tab, _name, renderSpy) => {
  jest.spyOn(app.clock, 'getNowMs').mockReturnValue(app.nowMs);
  renderSpy.mockClear();
  await app.renderRoutes({ name: 'Tabs', params: { screen: tab } });
  await waitFor(() => expect(renderSpy).toHaveBeenCalled());
  const renderCount = renderSpy.mock.calls.length;

  app.devices.networkType.set(null);
  await screen.findByText(/^Stale/);

  expect(renderSpy).toHaveBeenCalledTimes(renderCount);
});

test('drive times are requested when the connection returns', async () => {
  const interceptRequest = jest.spyOn(app.backend, 'interceptRequest');
  app.devices.networkType.set(null);
  await app.renderRoutes({ name: 'Tabs', params: { screen: 'Schedule' } });
  await screen.findByText('612 Wrenfield St');
  interceptRequest.mockClear();

  app.devices.networkType.set('cellular');

  expect(interceptRequest.mock.calls.map(([name]) => name)).toContain('getDrives');
});
