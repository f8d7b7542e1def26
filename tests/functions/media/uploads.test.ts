import { addFile } from '@/domain/commands/files/addFile';
import { deleteFile } from '@/domain/commands/files/deleteFile';
import { MAX_FILE_SIZE_BYTES, MAX_IMAGE_SIZE_BYTES, createMedia } from '@/domain/media/attachments';
import { completeUpload, getDownloadUrl, startUpload } from '@/domain/requests/media';
import { DAY_MS } from '@/domain/time';
import { getStagingKey } from '@/functions/src/media/objectKeys';
import { getObject, putObject } from '@/functions/src/storage/objectStorage';
import { seedCard } from '@/tests/support/boardFixtures';
import { PDF_BYTES, buildAttachment } from '@/tests/support/media/mediaFixtures';
import { stageUpload, uploadFile } from '@/tests/support/media/uploads';
import { setUpTestServer } from '@/tests/support/testServer';

const backend = setUpTestServer();
let luis, card, storage;

beforeEach(async () => {
  luis = backend.company.users.luis;
  storage = backend.server.settings.storage;
  card = seedCard(backend.company);
  await backend.writeSeed();
});

const stagePdf = () => stageUpload(backend, luis, PDF_BYTES, 'application/pdf');
const getKey = (attachment) => createMedia(attachment, luis).url;

async function expireUploads() {
  backend.advanceClock(30 * DAY_MS);
  await backend.runEffects();
}

test('an upload URL that is still valid cannot replace the verified object', async () => {
  const { attachment, uploadUrl } = await stagePdf();
  await backend.request(luis, completeUpload, attachment);

  await fetch(uploadUrl, { method: 'PUT', body: Buffer.alloc(PDF_BYTES.length) });
  await backend.request(luis, completeUpload, attachment);

  expect(await getObject(storage, getKey(attachment))).toEqual(PDF_BYTES);
});

test('startUpload returns no URL for a file that has already arrived', async () => {
  const { attachment } = await stagePdf();

  expect(await backend.request(luis, startUpload, attachment)).toEqual({ upload_url: null });
});

test.each([
  ['image/jpeg', MAX_IMAGE_SIZE_BYTES, 'image_too_large'],
  ['video/mp4', MAX_FILE_SIZE_BYTES, 'video_too_large'],
  ['application/pdf', MAX_FILE_SIZE_BYTES, 'document_too_large'],
])('startUpload refuses %s of more than %d bytes', async (mime, maxSizeBytes, code) => {
  const attachment = buildAttachment(PDF_BYTES, mime, { size_bytes: maxSizeBytes + 1 });

  await expect(backend.request(luis, startUpload, attachment)).rejects.toMatchObject({ code });
});

test('completeUpload refuses and deletes content of another type than declared', async () => {
  const { attachment } = await stageUpload(backend, luis, PDF_BYTES, 'image/jpeg');

  await expect(backend.request(luis, completeUpload, attachment)).rejects.toMatchObject({
    code: 'upload_mismatch',
  });
  expect(backend.standIns.storage.bucket.listKeys()).toEqual([]);
});

test('completeUpload refuses an object of another size than declared', async () => {
  const { attachment } = await stagePdf();
  await putObject(storage, getStagingKey(getKey(attachment)), Buffer.alloc(999), 'text/plain');

  await expect(backend.request(luis, completeUpload, attachment)).rejects.toMatchObject({
    code: 'upload_mismatch',
  });
});

test('an HTML document is served with a content type that browsers do not render', async () => {
  const attachment = await uploadFile(backend, luis, Buffer.from('<h1>Quote</h1>'), 'text/html');
  await backend.execute(luis, addFile, { attachment, card_id: card.id });
  const parent = { collection: 'files', id: attachment.id };

  const { download_url } = await backend.request(luis, getDownloadUrl, {
    parent,
    media_id: attachment.id,
  });

  expect((await fetch(download_url)).headers.get('Content-Type')).toBe('application/octet-stream');
});

test('a command with an unverified attachment is refused', async () => {
  const { attachment } = await stagePdf();

  await expect(
    backend.execute(luis, addFile, { attachment, card_id: card.id }),
  ).rejects.toMatchObject({ code: 'upload_missing' });
});

test('a command cannot attach the upload of another member', async () => {
  const attachment = await uploadFile(backend, luis, PDF_BYTES, 'application/pdf');

  await expect(
    backend.execute(backend.company.users.grace, addFile, { attachment, card_id: card.id }),
  ).rejects.toMatchObject({ code: 'upload_missing' });
});

test('after 30 days only the uploads that a document holds remain', async () => {
  const attachment = await uploadFile(backend, luis, PDF_BYTES, 'application/pdf');
  await backend.execute(luis, addFile, { attachment, card_id: card.id });
  await uploadFile(backend, luis, PDF_BYTES, 'application/pdf');
  await stagePdf();

  await expireUploads();

  expect(backend.standIns.storage.bucket.listKeys()).toEqual([getKey(attachment)]);
});

test('an expired attachment can be uploaded again and attached', async () => {
  const attachment = await uploadFile(backend, luis, PDF_BYTES, 'application/pdf');
  await expireUploads();

  const { upload_url } = await backend.request(luis, startUpload, attachment);
  await fetch(upload_url, { method: 'PUT', body: PDF_BYTES });
  await backend.request(luis, completeUpload, attachment);
  await backend.execute(luis, addFile, { attachment, card_id: card.id });
  await backend.runEffects();

  expect(await getObject(storage, getKey(attachment))).toEqual(PDF_BYTES);
});

test('a deleted file cannot be uploaded again, even after 30 days', async () => {
  const attachment = await uploadFile(backend, luis, PDF_BYTES, 'application/pdf');
  await backend.execute(luis, addFile, { attachment, card_id: card.id });
  await backend.execute(luis, deleteFile, { file_id: attachment.id });

  await expireUploads();

  await expect(backend.request(luis, startUpload, attachment)).rejects.toMatchObject({
    code: 'upload_missing',
  });
});

test.each([
  { method: 'HEAD', result: 503 },
  { method: 'GET', result: 'disconnect' },
  { method: 'PUT', result: 'disconnect' },
  { method: 'PUT', result: 200 },
  { method: 'DELETE', result: 500 },
])(
  'fault: completeUpload succeeds on retry after a storage $method fails with $result',
  async (fault) => {
    const { attachment } = await stagePdf();
    backend.standIns.storage.faults.push(fault);
    await expect(backend.request(luis, completeUpload, attachment)).rejects.not.toHaveProperty(
      'name',
      'DomainError',
    );

    await backend.request(luis, completeUpload, attachment);

    expect(await getObject(storage, getKey(attachment))).toEqual(PDF_BYTES);
  },
);
