import { randomUUID } from 'node:crypto';
import { buildTestCompany } from '@/dev/seed/company';
import { getLineAssignmentId } from '@/domain/collections/lines';
import { addFile } from '@/domain/commands/files/addFile';
import {
  MAX_ATTACHMENT_COUNT,
  MAX_FILE_SIZE_BYTES,
  MAX_IMAGE_SIZE_BYTES,
} from '@/domain/media/attachments';
import { getErrorCode } from '@/services/api/apiClient';
import { waitForValue } from '@/services/common/waitForValue';
import { discardUnsentFile } from '@/services/files/discardUnsentFile';
import { filesQuery } from '@/services/files/files.queries';
import { seedCard } from '@/tests/support/boardFixtures';
import { createTestPhone } from '@/tests/support/createTestPhone';
import { InMemoryMediaDevices } from '@/tests/support/media/InMemoryMediaDevices';
import {
  PDF_BYTES,
  addMainLineMessage,
  buildAttachment,
} from '@/tests/support/media/mediaFixtures';
import { waitUntil } from '@/tests/support/waitUntil';
import { TRANSFER_IDLE_TIMEOUT_MS } from './MediaTransfers';
import { appendAttachment, updateAttachmentDraft } from './attachmentDrafts';
import { createMediaService } from './media.service';

let phone, card, devices, service;

beforeEach(async () => {
  const company = buildTestCompany();
  card = seedCard(company);
  phone = await createTestPhone(company);
  phone.backend.interceptRequest = async (name, input, handle) => {
    if (name === 'startUpload') return { upload_url: input.id };
    if (name === 'getDownloadUrl') return { download_url: input.media_id };
    return name === 'completeUpload' ? null : handle();
  };
  phone.uploadAttachments = (attachments) => service.uploadAttachments(attachments);
  devices = new InMemoryMediaDevices();
  await startService();
});

afterEach(() => jest.useRealTimers());

async function startService() {
  const { account, store, backend } = phone;
  const { api } = backend.connect(account.userId);
  service = createMediaService({
    account,
    store,
    api,
    devices: { media: devices, createId: randomUUID },
  });
  await service.startupCleanup;
}

async function restartApp() {
  await phone.restart();
  await startService();
}

const queueFile = (attachment) => phone.outbox.enqueue(addFile, { attachment, card_id: card.id });

function importFile(content: string, mime: string, saveAttachment = queueFile) {
  const file = { uri: devices.createTemporaryFile(content), name: 'IMG_1', mime, durationMs: null };
  return service.importFile(file, saveAttachment);
}

/** Returns a function that loads the photo of a new text on the Main line. */
async function receivePhoto() {
  const photo = { ...buildAttachment(PDF_BYTES, 'image/jpeg'), url: 'org/inbound/photo' };
  const { id } = addMainLineMessage(phone.company, [photo]);
  await phone.storeSeed();
  devices.remoteContentsByUrl.set(photo.id, 'received photo');
  return () => service.loadFileUri(photo, { collection: 'messages', id });
}

describe('importing', () => {
  test('a photo over the limit is accepted as its resized JPEG copy', async () => {
    await importFile('x'.repeat(MAX_IMAGE_SIZE_BYTES + 1), 'image/heic');

    expect(await phone.list('files')).toMatchObject([
      { name: 'IMG_1.jpg', mime: 'image/jpeg', width: 2048 },
    ]);
    expect(devices.listContents('persistent')).toEqual(['resized photo']);
  });

  test('a video over the limit is refused and not stored', async () => {
    await expect(
      importFile('x'.repeat(MAX_FILE_SIZE_BYTES + 1), 'video/mp4'),
    ).rejects.toMatchObject({ code: 'video_too_large' });
    expect(devices.listContents('persistent')).toEqual([]);
  });

  test.each(['video/mp4', 'video/x-m4v'])('%s is stored without its metadata', async (mime) => {
    devices.removeVideoMetadata = async () => devices.createTemporaryFile('video, 000');

    await importFile('video, GPS', mime);

    expect(devices.listContents('persistent')).toContain('video, 000');
  });

  test('fault: a video whose metadata cannot be removed is not stored', async () => {
    devices.removeVideoMetadata = () => Promise.reject(new Error('Write failed'));

    await expect(importFile('video, GPS', 'video/mp4')).rejects.toThrow('Write failed');
    expect(devices.listContents('persistent')).toEqual([]);
  });

  test('an empty file is refused', async () => {
    await expect(importFile('', 'application/pdf')).rejects.toMatchObject({ code: 'file_empty' });
  });

  test('a full draft refuses another attachment', () => {
    const attachment = buildAttachment(PDF_BYTES, 'application/pdf');
    const fullDraft = Array(MAX_ATTACHMENT_COUNT).fill(attachment);

    expect(() => appendAttachment(fullDraft, attachment)).toThrow('at most 5 attachments');
  });

  test.each([
    'write failed: ENOSPC (No space left on device)',
    'The file couldn’t be saved because there isn’t enough space.',
  ])('fault: resizing a photo that fails with "%s" reports a full disk', async (message) => {
    devices.resizePhoto = () => Promise.reject(new Error(message));

    expect(await importFile('photo', 'image/jpeg').catch(getErrorCode)).toBe('storage_full');
  });

  test('the file of a draft survives a restart', async () => {
    await importFile('quote', 'application/pdf', (attachment) =>
      updateAttachmentDraft(phone.store, 'chat', () => [attachment]),
    );

    await restartApp();

    expect(devices.listContents('persistent')).toEqual(['quote']);
  });
});

describe('uploading', () => {
  test('a video that was queued offline is uploaded with its poster after a restart', async () => {
    phone.backend.isReachable = false;
    await importFile('video', 'video/mp4');
    await phone.outbox.flush();

    await restartApp();
    phone.backend.isReachable = true;
    await phone.outbox.flush();

    expect([...devices.remoteContentsByUrl.values()]).toEqual(['video', 'poster']);
  });

  test('a sent file moves to the cache at the next launch', async () => {
    await importFile('quote', 'application/pdf');
    await phone.outbox.flush();

    await restartApp();

    expect(devices.listContents('persistent')).toEqual([]);
    expect(devices.listContents('cache')).toEqual(['quote']);
  });

  test('a discarded upload leaves no file on the phone', async () => {
    phone.backend.isReachable = false;
    await importFile('quote', 'application/pdf');
    const { unsentFiles } = await phone.runQuery(filesQuery, { card_id: card.id });

    await discardUnsentFile({ outbox: phone.outbox, media: service }, unsentFiles[0]);

    expect(await phone.list('files')).toEqual([]);
    expect(devices.listContents('persistent')).toEqual([]);
  });

  test('fault: a connection to the storage that drops counts as no attempt', async () => {
    devices.uploadFile = () => Promise.reject(new Error('Connection reset'));
    await importFile('quote', 'application/pdf');

    await phone.outbox.flush();

    expect(await phone.listOutboxEntries()).toMatchObject([
      { status: 'pending', attempt_count: 0 },
    ]);
  });

  test('fault: an upload that stalls without an error is started again', async () => {
    jest.useFakeTimers();
    jest
      .spyOn(devices, 'uploadFile')
      .mockImplementationOnce(
        (_uri, _url, { signal }) =>
          new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
      );
    await importFile('quote', 'application/pdf');

    await jest.advanceTimersByTimeAsync(2 * TRANSFER_IDLE_TIMEOUT_MS);

    expect(phone.backend.list('files')).toHaveLength(1);
  });

  test('fault: a file that the storage refuses three times is listed as failed and kept', async () => {
    devices.uploadFile = async () => 503;
    await importFile('quote', 'application/pdf');

    for (let index = 0; index < 3; index += 1) await phone.outbox.flush();
    await restartApp();

    const { unsentFiles } = await phone.runQuery(filesQuery, { card_id: card.id });
    expect(unsentFiles).toMatchObject([{ status: 'failed', error_code: 'server_error' }]);
    expect(devices.listContents('persistent')).toEqual(['quote']);
  });
});

describe('the cache', () => {
  test('viewed media loads offline after a restart', async () => {
    const loadPhoto = await receivePhoto();
    await loadPhoto();

    phone.backend.isReachable = false;
    await restartApp();

    expect(devices.contentsByUri.get(await loadPhoto())).toBe('received photo');
  });

  test('concurrent loads of one file share a download', async () => {
    const loadPhoto = await receivePhoto();
    const downloadFile = jest.spyOn(devices, 'downloadFile');

    await Promise.all([loadPhoto(), loadPhoto()]);

    expect(downloadFile).toHaveBeenCalledTimes(1);
  });

  test('the media of a stored text is kept', async () => {
    const loadPhoto = await receivePhoto();
    await loadPhoto();

    await service.deleteUnreferencedFiles();

    expect(devices.listContents('cache')).toHaveLength(1);
  });

  test('the media of a lost line is deleted', async () => {
    const loadPhoto = await receivePhoto();
    await loadPhoto();
    await phone.sync.start();
    await waitForValue(phone.sync.status, ({ state }) => state === 'live');
    const assignmentId = getLineAssignmentId(phone.company.lines.main.id, phone.account.userId);

    await phone.backend.runTransaction((transaction) =>
      transaction.delete('line_assignments', assignmentId),
    );
    await waitUntil(async () => (await phone.list('messages')).length === 0);
    await service.deleteUnreferencedFiles();

    expect(devices.listContents('cache')).toEqual([]);
  });

  test('deleteAllFiles removes cached and unsent files', async () => {
    const loadPhoto = await receivePhoto();
    await loadPhoto();
    phone.backend.isReachable = false;
    await importFile('quote', 'application/pdf');

    await service.deleteAllFiles();

    expect([...devices.contentsByUri.keys()]).toEqual([]);
  });

  test('a download that is in progress during deleteAllFiles stores nothing', async () => {
    const loadPhoto = await receivePhoto();
    phone.backend.interceptRequest = async (_name, input) => {
      await service.deleteAllFiles();
      return { download_url: input.media_id };
    };

    await expect(loadPhoto()).rejects.toThrow();

    expect(devices.listContents('cache')).toEqual([]);
  });
});
