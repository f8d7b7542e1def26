import { addSampleData } from '@/dev/seed/addSampleData';
import { buildTestCompany } from '@/dev/seed/company';
import { InMemoryBackend } from '@/tests/support/InMemoryBackend';
import { SIP_ACCOUNT } from '@/tests/support/calls/callFixtures';

// No test here reads the content of a sample file, so photos are neither drawn nor uploaded.
jest.mock('@/functions/src/storage/objectStorage', () => ({ putObject: async () => {} }));
jest.mock('sharp', () => () => ({ jpeg: () => ({ toBuffer: async () => new Uint8Array(1) }) }));

export const DOWNLOAD_URL = 'https://storage.example/file';

const RESPONSES_BY_REQUEST_NAME = {
  getSipAccount: SIP_ACCOUNT,
  registerDevice: { device_id: 'device' },
  unregisterDevice: null,
  getDrives: {},
  getDownloadUrl: { download_url: DOWNLOAD_URL },
  requestSignInCode: null,
  declineCall: null,
  suggestAddresses: [{ address: '100 Congress Ave, Austin, TX', lat: 30.26, lng: -97.74 }],
};

/**
 * Returns a timezone in which it is between 10:00 and 11:00. The first sample visit has then been
 * over for at least 30 minutes, and the second has not started.
 */
function getMorningTimezone() {
  const hoursBehindUtc = ((new Date().getUTCHours() + 2) % 24) - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

export async function createSampleBackend() {
  const sample = await addSampleData(buildTestCompany(getMorningTimezone()), {});
  const backend = new InMemoryBackend(sample.organisation.id);
  backend.commit(sample.seed.takeDocuments());
  backend.interceptRequest = async (name, _input, handle) =>
    name in RESPONSES_BY_REQUEST_NAME ? RESPONSES_BY_REQUEST_NAME[name] : handle();
  return { sample, backend };
}
