import { retryInboundMedia } from '@/domain/requests/media';
import { HOUR_MS } from '@/domain/time';
import { EFFECTS_COLLECTION } from '@/functions/src/core/effects';
import { getObject, putObject } from '@/functions/src/storage/objectStorage';
import { PDF_BYTES, createNoisePhoto } from '@/tests/support/media/mediaFixtures';
import { setUpTestServer } from '@/tests/support/testServer';

const MAX_ATTEMPT_COUNT = 8;
const PDF_FILE = { contentType: 'application/pdf', bytes: PDF_BYTES };

const backend = setUpTestServer();

function receiveMms(media) {
  const to = backend.company.lines.main.number;
  return backend.standIns.carrier.sendCustomerText({ from: '+13035550142', to, media });
}

async function getMessage() {
  const [message] = await backend.list('messages');
  return message;
}

async function readStoredContents() {
  const { media } = await getMessage();
  return Promise.all(media.map(({ url }) => getObject(backend.server.settings.storage, url)));
}

async function failCopyAttempts(attemptCount: number) {
  backend.standIns.carrier.isMediaFailing = true;
  for (let index = 0; index < attemptCount; index += 1) {
    await backend.runEffects();
    backend.advanceClock(HOUR_MS);
  }
  backend.standIns.carrier.isMediaFailing = false;
}

test('an MMS with three images and no text is one message with them in order', async () => {
  const photos = await Promise.all([16, 32, 48].map((width) => createNoisePhoto(width, 16)));

  await receiveMms(photos.map((bytes) => ({ contentType: 'image/jpeg', bytes })));
  await backend.runEffects();

  expect(await backend.list('messages')).toHaveLength(1);
  expect(await readStoredContents()).toEqual(photos);
});

test('an MMS without text is previewed by its media types', async () => {
  const photos = await Promise.all([16, 32, 48].map((width) => createNoisePhoto(width, 16)));

  await receiveMms(photos.map((bytes) => ({ contentType: 'image/jpeg', bytes })));
  await backend.runEffects();

  expect(await backend.list('conversations')).toMatchObject([
    { last_message: { media_types: ['image', 'image', 'image'] } },
  ]);
});

test('the webhook responds before the media is copied', async () => {
  const response = await receiveMms([PDF_FILE]);

  expect(response.status).toBe(200);
  expect((await getMessage()).media).toMatchObject([{ copy_status: 'pending' }]);
});

test('a contact card, audio, a PDF and an unknown type all become attachments', async () => {
  const contentTypes = ['text/x-vCard; charset=utf-8', 'audio/amr', 'application/pdf', 'unknown'];

  await receiveMms(contentTypes.map((contentType) => ({ contentType, bytes: PDF_BYTES })));
  await backend.runEffects();

  expect((await getMessage()).media).toMatchObject([
    { type: 'document', name: 'Attachment 1.vcf', copy_status: 'copied' },
    { type: 'audio', name: 'Attachment 2.amr', copy_status: 'copied' },
    { type: 'document', name: 'Attachment 3.pdf', copy_status: 'copied' },
    { type: 'document', name: 'Attachment 4.bin', copy_status: 'copied' },
  ]);
});

test('a file that is wrongly labelled as an image is kept as a document', async () => {
  await receiveMms([{ contentType: 'image/jpeg', bytes: PDF_BYTES }]);
  await backend.runEffects();

  expect((await getMessage()).media).toMatchObject([{ type: 'document', copy_status: 'copied' }]);
});

test('fault: a download that the carrier cuts off is retried', async () => {
  await receiveMms([PDF_FILE]);
  await failCopyAttempts(1);

  await backend.runEffects();

  expect(await readStoredContents()).toEqual([PDF_BYTES]);
});

test('fault: a copy that the storage drops is retried', async () => {
  backend.standIns.storage.faults.push({ method: 'PUT', result: 'disconnect' });
  await receiveMms([PDF_FILE]);
  await backend.runEffects();

  backend.advanceClock(HOUR_MS);
  await backend.runEffects();

  expect(await readStoredContents()).toEqual([PDF_BYTES]);
});

test('fault: a member can restart a copy that failed on every attempt', async () => {
  await receiveMms([PDF_FILE]);
  await failCopyAttempts(MAX_ATTEMPT_COUNT);
  const { id, media } = await getMessage();
  expect(media).toMatchObject([{ copy_status: 'failed' }]);

  await backend.request(backend.company.users.grace, retryInboundMedia, {
    message_id: id,
    media_id: media[0].id,
  });
  await backend.runEffects();

  expect(await readStoredContents()).toEqual([PDF_BYTES]);
});

test('the carrier’s copy is deleted once ours is stored', async () => {
  await receiveMms([PDF_FILE, PDF_FILE]);

  await backend.runEffects();

  expect(backend.standIns.carrier.hostedFileIds.size).toBe(0);
});

test('fault: the carrier’s copy is kept when every attempt to copy it fails', async () => {
  await receiveMms([PDF_FILE]);

  await failCopyAttempts(MAX_ATTEMPT_COUNT);

  expect(backend.standIns.carrier.hostedFileIds.size).toBe(1);
});

test('fault: the carrier’s copy is kept when ours reads back with other content', async () => {
  await receiveMms([PDF_FILE]);
  const [{ url, mime }] = (await getMessage()).media;
  await putObject(backend.server.settings.storage, url, PDF_BYTES.subarray(0, 1), mime);
  backend.standIns.storage.faults.push({ method: 'PUT', result: 200 });

  await backend.runEffects();

  expect(backend.standIns.carrier.hostedFileIds.size).toBe(1);
});

describe('after the carrier fails to delete its copy', () => {
  beforeEach(async () => {
    backend.standIns.carrier.isDeletionFailing = true;
    await receiveMms([PDF_FILE]);
    await backend.runEffects();
    backend.standIns.carrier.isDeletionFailing = false;
    backend.advanceClock(HOUR_MS);
  });

  test('fault: the deletion is retried', async () => {
    expect(backend.standIns.carrier.hostedFileIds.size).toBe(1);

    await backend.runEffects();

    expect(backend.standIns.carrier.hostedFileIds.size).toBe(0);
  });

  test('fault: a file that no longer exists ends the retries', async () => {
    backend.standIns.carrier.hostedFileIds.clear();

    await backend.runEffects();

    const effects = await backend.server.firestore.collection(EFFECTS_COLLECTION).get();
    expect(effects.size).toBe(0);
  });
});
