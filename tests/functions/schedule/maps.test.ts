import { SAMPLE_CUSTOMERS } from '@/dev/seed/sampleCustomers';
import { getDrives, suggestAddresses } from '@/domain/requests/maps';
import { getLeg, getLegKey } from '@/domain/visits/locations';
import { consumeRateLimit } from '@/functions/src/core/rateLimit';
import { AUTOCOMPLETE_LIMIT, DRIVES_LIMIT } from '@/functions/src/maps/mapsRequests';
import { setUpTestServer } from '@/tests/support/testServer';

const backend = setUpTestServer();
const { harold, dana, priya } = SAMPLE_CUSTOMERS;
const LEG = getLeg(harold, dana);

const FAULTS = {
  'never responds': () => {},
  'returns HTTP 503': (_request, response) => response.status(503).json({ message: 'Unavailable' }),
  'returns an HTML page': (_request, response) => response.send('<h1>Bad gateway</h1>'),
  'disconnects in mid-response': (_request, response) =>
    response.write('{"code":"Ok","rou', () => response.destroy()),
};

function requestAddresses(text = '2214 lark', focus = null) {
  return backend.request(backend.company.users.luis, suggestAddresses, { text, focus });
}

function requestDrives(legs = [LEG], user = backend.company.users.luis) {
  return backend.request(user, getDrives, { legs });
}

async function exhaustLimit(limit) {
  for (let count = 0; count < limit.maxCount; count += 1) {
    await consumeRateLimit(backend.server, limit, backend.company.users.luis.id);
  }
}

describe('address autocomplete', () => {
  test('returns each match with its latitude and longitude', async () => {
    expect(await requestAddresses()).toEqual([
      { address: dana.address, lat: dana.lat, lng: dana.lng },
    ]);
  });

  test('sends the text as one parameter, with the focus point and the API key', async () => {
    backend.server.settings.geocoding.apiKey = 'key';

    await requestAddresses('5th & Main #2', { lat: 30.2, lng: -97.7 });

    expect(backend.standIns.maps.requestUrls).toEqual([
      '/v1/autocomplete?text=5th+%26+Main+%232&focus.point.lat=30.2&focus.point.lon=-97.7&api_key=key',
    ]);
  });

  test('is refused past the rate limit', async () => {
    await exhaustLimit(AUTOCOMPLETE_LIMIT);

    await expect(requestAddresses()).rejects.toMatchObject({ code: 'rate_limited' });
  });

  test('reports that no geocoder is configured', async () => {
    backend.server.settings.geocoding = undefined;

    await expect(requestAddresses()).rejects.toMatchObject({ code: 'geocoding_not_configured' });
  });
});

describe('drive times', () => {
  test('are in whole minutes, with a path that starts at the origin', async () => {
    const drive = (await requestDrives())[getLegKey(LEG)];

    expect(drive.duration_min).toBe(11);
    expect(drive.path[0]).toEqual([harold.lng, harold.lat]);
  });

  test('are requested longitude first, with the configured query string', async () => {
    backend.server.settings.routing.url += '?access_token=token';

    await requestDrives();

    expect(backend.standIns.maps.requestUrls).toEqual([
      '/route/v1/driving/-97.804100,30.236800;-97.763200,30.256100?access_token=token&geometries=geojson',
    ]);
  });

  test.each([200, 400])('are null when NoRoute arrives as HTTP %d', async (status) => {
    backend.standIns.maps.overrideHandler = (_request, response) =>
      response.status(status).json({ code: 'NoRoute' });

    expect(await requestDrives()).toEqual({ [getLegKey(LEG)]: null });
  });

  test('are rate limited for each user separately', async () => {
    await exhaustLimit(DRIVES_LIMIT);

    await expect(requestDrives()).rejects.toMatchObject({ code: 'rate_limited' });
    await expect(requestDrives([LEG], backend.company.users.dev)).resolves.toHaveProperty([
      getLegKey(LEG),
    ]);
  });

  test('report that no routing server is configured', async () => {
    backend.server.settings.routing = undefined;

    await expect(requestDrives()).rejects.toMatchObject({ code: 'routing_not_configured' });
  });
});

test.each(Object.keys(FAULTS))(
  'fault: autocomplete is unavailable when the geocoder %s',
  async (fault) => {
    backend.standIns.maps.overrideHandler = FAULTS[fault];

    await expect(requestAddresses()).rejects.toMatchObject({ code: 'geocoding_unavailable' });
  },
);

test.each(Object.keys(FAULTS))(
  'fault: only one leg is unknown when the routing server %s for it',
  async (fault) => {
    const failingLeg = getLeg(dana, priya);
    backend.standIns.maps.overrideHandler = (request, response, next) =>
      request.url.includes(getLegKey(failingLeg)) ? FAULTS[fault](request, response) : next();

    expect(Object.keys(await requestDrives([LEG, failingLeg]))).toEqual([getLegKey(LEG)]);
  },
);
