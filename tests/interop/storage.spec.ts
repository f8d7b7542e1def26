import { randomBytes, randomUUID } from 'node:crypto';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { MAX_FILE_SIZE_BYTES } from '@/domain/media/attachments';
import { HOUR_MS, SECOND_MS } from '@/domain/time';
import {
  copyObject,
  deleteObject,
  deleteObjectsByPrefix,
  getObject,
  headObject,
  presignDownload,
  presignUpload,
  putObject,
} from '@/functions/src/storage/objectStorage';
import { fetchBytes } from '@/tests/support/media/mediaFixtures';
import { STORAGE_SETTINGS as storage, startSeaweedFs } from './seaweedFs';

const CONTENT = Buffer.from('0123456789');
const DOWNLOAD_OPTIONS = {
  contentType: 'video/mp4',
  fileName: "Peña's leak.mp4",
  lifetimeMs: HOUR_MS,
};

let seaweedFs: ReturnType<typeof startSeaweedFs>;

test.beforeAll(async () => {
  seaweedFs = startSeaweedFs(path.join(test.info().outputDir, 'seaweedfs'));
  await seaweedFs.createBucket();
});

test.afterAll(() => seaweedFs.stop());

async function createObject(key = `org/user/${randomUUID()}`) {
  await putObject(storage, key, CONTENT, 'text/plain');
  const { etag } = await headObject(storage, key);
  return { key, etag };
}

test('an object is read back under a key with reserved characters', async () => {
  const { key } = await createObject('org/inbound/+1512 (é)');

  expect(await getObject(storage, key)).toEqual(CONTENT);
});

test('headObject returns the size', async () => {
  const { key } = await createObject();

  expect(await headObject(storage, key)).toMatchObject({ sizeBytes: 10 });
});

test('headObject returns null for a deleted object', async () => {
  const { key } = await createObject();

  await deleteObject(storage, key);

  expect(await headObject(storage, key)).toBeNull();
});

test('deleteObject succeeds for a missing object', async () => {
  await expect(deleteObject(storage, 'org/user/missing')).resolves.toBeUndefined();
});

test('getObject returns the first bytes of the version with an ETag', async () => {
  const { key, etag } = await createObject();

  expect(String(await getObject(storage, key, { etag, byteCount: 4 }))).toBe('0123');
});

test('copyObject copies the content', async () => {
  const source = await createObject();

  await copyObject(storage, source, 'org/user/copy');

  expect(await getObject(storage, 'org/user/copy')).toEqual(CONTENT);
});

test('copyObject refuses a source that was replaced after its ETag was read', async () => {
  const source = await createObject();
  await putObject(storage, source.key, Buffer.from('replaced'), 'text/plain');

  await expect(copyObject(storage, source, 'org/user/stale')).rejects.toMatchObject({
    status: 412,
  });
});

test('a 50 MB presigned upload is intact after it has been moved and downloaded', async () => {
  const video = randomBytes(MAX_FILE_SIZE_BYTES);
  const stagingKey = 'org/user/video.upload';

  await fetch(await presignUpload(storage, stagingKey, video.length), {
    method: 'PUT',
    body: video,
  });
  const { etag } = await headObject(storage, stagingKey);
  await copyObject(storage, { key: stagingKey, etag }, 'org/user/video');
  await deleteObject(storage, stagingKey);

  expect(
    video.equals(
      await fetchBytes(await presignDownload(storage, 'org/user/video', DOWNLOAD_OPTIONS)),
    ),
  ).toBe(true);
});

test('an upload URL refuses a body of another size', async () => {
  const url = await presignUpload(storage, 'org/user/sized', CONTENT.length - 1);

  expect((await fetch(url, { method: 'PUT', body: CONTENT })).status).toBe(403);
});

test('an upload URL is refused for another key', async () => {
  const url = await presignUpload(storage, 'org/user/photo.upload', CONTENT.length);

  const response = await fetch(url.replace('.upload', ''), { method: 'PUT', body: CONTENT });

  expect(response.status).toBe(403);
});

test('a download URL serves the byte ranges that video players request', async () => {
  const { key } = await createObject();

  const response = await fetch(await presignDownload(storage, key, DOWNLOAD_OPTIONS), {
    headers: { Range: 'bytes=2-4' },
  });

  expect([response.status, await response.text()]).toEqual([206, '234']);
});

test('a download URL overrides the stored content type and names the file', async () => {
  const { key } = await createObject();

  const { headers } = await fetch(await presignDownload(storage, key, DOWNLOAD_OPTIONS));

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'video/mp4',
    'content-disposition': "inline;filename*=UTF-8''Pe%C3%B1a%27s%20leak.mp4",
  });
});

test('a download URL is refused once it has expired', async () => {
  const { key } = await createObject();

  const url = await presignDownload(storage, key, { ...DOWNLOAD_OPTIONS, lifetimeMs: SECOND_MS });

  await expect.poll(async () => (await fetch(url)).status).toBe(403);
});

test('an object cannot be read without a signature', async () => {
  const { key } = await createObject();

  expect((await fetch(`${storage.bucketUrl}/${key}`)).status).toBe(403);
});

test('deleteObjectsByPrefix deletes several pages of objects and nothing else', async () => {
  const keys = Array.from({ length: 120 }, (_, index) => `alder/user/${index}`);
  await Promise.all([...keys, 'alder-2/user/0'].map((key) => createObject(key)));

  await deleteObjectsByPrefix(storage, 'alder/');

  const results = await Promise.all(keys.map((key) => headObject(storage, key)));
  expect(results.filter(Boolean)).toEqual([]);
  expect(await headObject(storage, 'alder-2/user/0')).not.toBeNull();
});
