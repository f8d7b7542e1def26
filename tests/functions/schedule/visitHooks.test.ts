import { addCustomer } from '@/dev/seed/company';
import { SAMPLE_CUSTOMERS } from '@/dev/seed/sampleCustomers';
import { addVisit } from '@/dev/seed/sampleVisits';
import { createFeatureCollection } from '@/dev/standIns/maps';
import { getPhoneContactId } from '@/domain/collections/customers';
import { updateCustomer } from '@/domain/commands/customers/updateCustomer';
import { bookVisit } from '@/domain/commands/visits/bookVisit';
import { cancelVisit } from '@/domain/commands/visits/cancelVisit';
import { editVisit } from '@/domain/commands/visits/editVisit';
import { reassignVisit } from '@/domain/commands/visits/reassignVisit';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import { GEOCODING_LIMIT } from '@/functions/src/schedule/geocodingLimit';
import { setUpTestServer } from '@/tests/support/testServer';

const backend = setUpTestServer();
const { dana, marcus } = SAMPLE_CUSTOMERS;
const START = Date.now() + DAY_MS;

let customer, users;
beforeEach(async () => {
  ({ users } = backend.company);
  customer = addCustomer(backend.company.seed, { name: dana.name, phone: dana.phone });
  await backend.writeSeed();
});

/** Grace books a visit with the id `visit`. */
function bookTestVisit({ assignee = users.luis, address = '2214 larkmoor ln' } = {}) {
  return backend.execute(users.grace, bookVisit, {
    visit_id: 'visit',
    customer_id: customer.id,
    assignee_id: assignee.id,
    location: { address },
    start: START,
    duration_min: 60,
  });
}

describe('geocoding', () => {
  test('a typed address keeps its text and gets coordinates', async () => {
    await bookTestVisit();

    await backend.runEffects();

    expect(await backend.get('visits', 'visit')).toMatchObject({
      address: '2214 larkmoor ln',
      lat: dana.lat,
      lng: dana.lng,
    });
  });

  test('the customer’s copy of the address gets coordinates too', async () => {
    await bookTestVisit();

    await backend.runEffects();

    expect(await backend.get('customers', customer.id)).toMatchObject({
      lat: dana.lat,
      lng: dana.lng,
    });
  });

  test('a fallback to the city centre is not saved', async () => {
    await bookTestVisit({ address: 'The red barn past the creek' });

    await backend.runEffects();

    expect((await backend.get('visits', 'visit')).lat).toBeNull();
  });

  test('a late result does not overwrite an address that was picked since', async () => {
    await bookTestVisit();
    await backend.execute(users.grace, editVisit, { visit_id: 'visit', location: marcus });

    await backend.runEffects();

    expect((await backend.get('visits', 'visit')).lat).toBe(marcus.lat);
  });
});

describe('geocoding an address without a city', () => {
  const AUSTIN = { address: '214 Oak St, Austin, TX', lat: 30.27, lng: -97.74 };
  const ROUND_ROCK = { address: '214 Oak St, Round Rock, TX', lat: 30.51, lng: -97.68 };
  const TULSA = { address: '214 Oak St, Tulsa, OK', lat: 36.15, lng: -95.99 };

  function storeVisitsAt(...points) {
    for (const { lat, lng } of points) {
      const fields = { start: START, address: '1 Elm St', lat, lng };
      addVisit(backend.company.seed, customer, users.luis, fields);
    }
    return backend.writeSeed();
  }

  /** Books a visit for which the geocoder returns `matches`, and returns its stored latitude. */
  async function geocodeVisit(matches) {
    backend.standIns.maps.overrideHandler = (_request, response) =>
      response.json(createFeatureCollection(matches, { layer: 'address', match_type: 'exact' }));
    await bookTestVisit({ address: '214 Oak St' });
    await backend.runEffects();
    return (await backend.get('visits', 'visit')).lat;
  }

  test('searches the organisation’s country, around its median visit', async () => {
    await storeVisitsAt(TULSA, AUSTIN, ROUND_ROCK);

    await geocodeVisit([]);

    expect(backend.standIns.maps.requestUrls).toContain(
      '/v1/search?text=214+Oak+St&boundary.country=US&focus.point.lat=30.51&focus.point.lon=-97.68',
    );
  });

  test.each([
    ['saves the only nearby match', [TULSA, AUSTIN], AUSTIN.lat],
    ['saves a site that has two labels', [AUSTIN, { ...AUSTIN, address: 'Oak Cafe' }], AUSTIN.lat],
    ['saves no distant match', [TULSA], null],
    ['saves neither of two nearby matches', [AUSTIN, ROUND_ROCK], null],
  ])('%s', async (_title, matches, expectedLatitude) => {
    await storeVisitsAt(dana);

    expect(await geocodeVisit(matches)).toBe(expectedLatitude);
  });

  test('saves neither of two matches for an organisation’s first visit', async () => {
    expect(await geocodeVisit([TULSA, AUSTIN])).toBeNull();
  });
});

describe('the geocoding rate limit', () => {
  const { maxCount, windowMs } = GEOCODING_LIMIT;

  function addUnknownAddresses(user, count: number) {
    const sites = Array.from({ length: count }, (_, index) => ({ address: `Barn ${index}` }));
    return backend.execute(user, updateCustomer, { customer_id: customer.id, sites });
  }

  test('caps a user’s requests in one window', async () => {
    await addUnknownAddresses(users.grace, maxCount + 1);

    await backend.runEffects();

    expect(backend.standIns.maps.requestUrls).toHaveLength(maxCount);
  });

  test('defers an excess address to the next window', async () => {
    await addUnknownAddresses(users.grace, maxCount);
    await bookTestVisit();
    await backend.runEffects();
    expect((await backend.get('visits', 'visit')).lat).toBeNull();

    backend.advanceClock(windowMs);
    await backend.runEffects();

    expect((await backend.get('visits', 'visit')).lat).toBe(dana.lat);
  });

  test('does not delay another user', async () => {
    await addUnknownAddresses(users.maya, maxCount);
    await bookTestVisit();

    await backend.runEffects();

    expect((await backend.get('visits', 'visit')).lat).toBe(dana.lat);
  });
});

test('fault: an address is geocoded later when the geocoder drops the connection', async () => {
  backend.standIns.maps.overrideHandler = (request) => request.socket.destroy();
  await bookTestVisit();
  await backend.runEffects();

  backend.standIns.maps.overrideHandler = null;
  backend.advanceClock(MINUTE_MS);
  await backend.runEffects();

  expect((await backend.get('visits', 'visit')).lat).toBe(dana.lat);
});

describe('notifications', () => {
  async function getTitlesByUserId() {
    const notifications = await backend.list('notifications');
    return Object.fromEntries(notifications.map(({ user_id, title }) => [user_id, title]));
  }

  test('the assignee is told of a visit that a teammate booked', async () => {
    await bookTestVisit();

    expect(await getTitlesByUserId()).toEqual({ [users.luis.id]: 'Grace booked a visit for you' });
  });

  test('a member is not told of their own booking', async () => {
    await bookTestVisit({ assignee: users.grace });

    expect(await getTitlesByUserId()).toEqual({});
  });

  test('the assignee is told of a cancellation', async () => {
    await bookTestVisit();

    await backend.execute(users.maya, cancelVisit, {
      visit_id: 'visit',
      expected_start: START,
      reason: 'Rain',
    });

    expect(await getTitlesByUserId()).toEqual({ [users.luis.id]: 'Maya cancelled your visit' });
  });

  test('both assignees are told of a reassignment', async () => {
    await bookTestVisit();

    await backend.execute(users.maya, reassignVisit, {
      visit_id: 'visit',
      expected_assignee_id: users.luis.id,
      assignee_id: users.dev.id,
    });

    expect(await getTitlesByUserId()).toEqual({
      [users.luis.id]: 'Maya gave your visit to a teammate',
      [users.dev.id]: 'Maya assigned a visit to you',
    });
  });
});

describe('an opt-out', () => {
  function optOutCustomer() {
    return runSystemTransaction(backend.server, customer.org_id, (transaction) =>
      transaction.update('phone_contacts', getPhoneContactId(customer.org_id, customer.phone), {
        opted_out: true,
      }),
    );
  }

  test('before a visit gives its assignee a to-do to call', async () => {
    await bookTestVisit();

    await optOutCustomer();

    expect(await backend.list('todos')).toMatchObject([
      {
        assignee_id: users.luis.id,
        customer_id: customer.id,
        text: expect.stringMatching(/^Call Dana Whitfield/),
      },
    ]);
  });

  test('after the last visit creates no to-do', async () => {
    await bookTestVisit();
    backend.advanceClock(2 * DAY_MS);

    await optOutCustomer();

    expect(await backend.list('todos')).toEqual([]);
  });
});
