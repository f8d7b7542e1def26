import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { uploadSamplePhoto } from '@/dev/seed/sampleMedia';
import { getLineAssignmentId } from '@/domain/collections/lines';
import { MAX_FILE_SIZE_BYTES } from '@/domain/media/attachments';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import { getObject } from '@/functions/src/storage/objectStorage';
import { seedCard } from '@/tests/support/boardFixtures';
import { copyWithoutMetadata } from '@/tests/support/media/copyWithoutMetadata';
import { createNoisePhoto, createVideo } from '@/tests/support/media/mediaFixtures';
import { CustomerPhone } from './support/CustomerPhone';
import { listDocuments } from './support/documents';
import { expect, test } from './support/fixtures';
import {
  addMainLineConversation,
  countLocalMediaFiles,
  denyPermission,
  limitUploadSpeed,
  pickFiles,
} from './support/media';

test('a 50 MB video whose upload a restart interrupts arrives intact', async ({
  company,
  openPhone,
  server,
}) => {
  const video = createVideo(MAX_FILE_SIZE_BYTES);
  const videoPath = test.info().outputPath('walkthrough.mp4');
  await writeFile(videoPath, video);
  const filesPath = `/cards/${seedCard(company).id}?tab=files`;
  const phone = await openPhone(company.users.maya);
  await phone.restart(filesPath);
  const removeSpeedLimit = await limitUploadSpeed(phone);
  await pickFiles(phone, 'Library', videoPath);
  await expect(phone.getText(/Uploading · [1-9]\d?% of 50 MB/)).toBeVisible();

  await phone.restart(filesPath);
  expect(await listDocuments(server, company, 'files')).toEqual([]);
  await removeSpeedLimit();

  await expect
    .poll(() => listDocuments(server, company, 'files'), { timeout: 90_000 })
    .toHaveLength(1);
  const [file] = await listDocuments(server, company, 'files');
  const expectedVideo = await copyWithoutMetadata(video);
  expect(expectedVideo.equals(await getObject(server.settings.storage, file.url))).toBe(true);
});

test('a photo that is texted offline is sent on reconnect, resized and without its location', async ({
  company,
  openPhone,
  server,
}) => {
  const conversationPath = addMainLineConversation(company, [{ body: 'Which valve is it?' }]);
  const phone = await openPhone(company.users.maya);
  await phone.restart(conversationPath);
  await phone.tap('Attach');
  await phone.setOffline(true);
  const photo = {
    name: 'valve.jpg',
    mimeType: 'image/jpeg',
    buffer: await createNoisePhoto(3200, 2400),
  };
  await pickFiles(phone, /^Choose from library/, [photo]);
  await phone.tap('Send');
  await expect(phone.page.getByTestId('message').getByLabel('Photo: valve.jpg')).toBeVisible();

  await phone.setOffline(false);

  await expect
    .poll(() => new CustomerPhone(company.lines.main).listReceivedTexts())
    .toMatchObject([{ media_urls: [expect.any(String)] }]);
  const [media] = (await listDocuments(server, company, 'messages')).flatMap((text) => text.media);
  const { width, height, exif } = await sharp(
    await getObject(server.settings.storage, media.url),
  ).metadata();
  expect({ width, height, exif }).toEqual({ width: 2048, height: 1536, exif: undefined });
});

test('losing a line removes its cached media from the phone', async ({
  company,
  openPhone,
  server,
}) => {
  const { organisation, users, lines } = company;
  const photo = await uploadSamplePhoto({ organisation, settings: server.settings }, 'leak');
  const conversationPath = addMainLineConversation(company, [{ body: '', media: [photo] }]);
  const phone = await openPhone(users.grace);
  await phone.restart(conversationPath);
  await expect.poll(() => countLocalMediaFiles(phone)).toBe(1);

  await runSystemTransaction(server, organisation.id, (transaction) =>
    transaction.delete('line_assignments', getLineAssignmentId(lines.main.id, users.grace.id)),
  );

  await expect.poll(() => countLocalMediaFiles(phone)).toBe(0);
});

test('denied camera access hides the camera options', async ({ company, openPhone }) => {
  const conversationPath = addMainLineConversation(company, [{ body: 'Hello' }]);
  const phone = await openPhone(company.users.maya);
  await denyPermission(phone, 'camera');
  await phone.restart(conversationPath);

  await phone.tap('Attach');

  await expect(phone.getButton(/^Camera access is off/)).toBeVisible();
  await expect(phone.getButton(/^Choose from library/)).toBeVisible();
  await expect(phone.getButton(/^(Take a photo|Record a video)/)).toHaveCount(0);
});
