import { uploadSampleFile, uploadSamplePhoto, uploadSampleVideo } from '@/dev/seed/sampleMedia';
import { MEGABYTE } from '@/domain/media/attachments';
import { CustomerPhone } from '@/e2e/support/CustomerPhone';
import { expect, test } from '@/e2e/support/fixtures';
import {
  addMainLineConversation,
  createPhotoFile,
  denyPermission,
  limitUploadSpeed,
  pickFiles,
} from '@/e2e/support/media';
import { PDF_BYTES, createVideo } from '@/tests/support/media/mediaFixtures';
import { captureScreen } from './captureScreen';

test('received attachments and the viewer', async ({ company, openPhone, server }) => {
  const sample = { ...company, settings: server.settings };
  const media = [
    await uploadSamplePhoto(sample, 'waterHeater'),
    await uploadSamplePhoto(sample, 'leak'),
    await uploadSampleVideo(sample),
  ];
  const contactCard = await uploadSampleFile(sample, {
    name: 'Attachment 1.vcf',
    mime: 'text/vcard',
    bytes: PDF_BYTES,
  });
  const conversationPath = addMainLineConversation(company, [
    { body: 'It’s leaking faster now.', media },
    {
      body: 'We have one in stock.',
      sender: company.users.grace,
      media: [await uploadSamplePhoto(sample, 'stockroom')],
    },
    { body: '', media: [contactCard] },
  ]);
  const phone = await openPhone(company.users.maya);
  await phone.restart(conversationPath);
  await phone.getButton('Photo: Water heater.jpg').locator('img').first().waitFor();
  await expect(phone.page.getByLabel(/^Progress of/)).toHaveCount(0);
  await captureScreen(phone, 'media-thread');

  await phone.tap('Photo: Water heater.jpg');
  await captureScreen(phone, 'media-viewer');
  const photo = phone.page.getByAltText('Water heater.jpg').last();
  await expect(async () => {
    await phone.page.mouse.dblclick(195, 420);
    await expect
      .poll(async () => (await photo.boundingBox()).width, { timeout: 5000 })
      .toBeGreaterThan(900);
  }).toPass({ timeout: 30_000 });
  await captureScreen(phone, 'media-viewer-zoomed');
  await phone.setOffline(true);
  await phone.tap('Show Dripping valve.mp4');
  await phone.getText('Not on this phone yet').waitFor();
  await captureScreen(phone, 'media-viewer-offline');
  await phone.setOffline(false);
  await phone.page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
  await captureScreen(phone, 'media-viewer-video');
});

test('attachments that are arriving or missing', async ({ company, openPhone, server }) => {
  const sample = { ...company, settings: server.settings };
  const photo = await uploadSamplePhoto(sample, 'sink');
  const buildMissing = (id, fields = {}) => ({
    ...photo,
    id,
    url: `missing/${id}`,
    name: id,
    ...fields,
  });
  const media = [
    photo,
    buildMissing('video', { type: 'video', mime: 'video/mp4' }),
    buildMissing('pending', { copy_status: 'pending' }),
    buildMissing('failed', { copy_status: 'failed' }),
    await uploadSamplePhoto(sample, 'furnace'),
    buildMissing('permit', { type: 'document', mime: 'application/pdf', copy_status: 'failed' }),
  ];
  const conversationPath = addMainLineConversation(company, [{ body: '', media }]);
  const phone = await openPhone(company.users.maya);
  await denyPermission(phone, 'camera');
  await phone.restart(conversationPath);
  await phone.getText('Receiving…').waitFor();
  await captureScreen(phone, 'media-thread-missing');
  await phone.tap('Video: video');
  await phone.getButton('Try again').waitFor();
  await captureScreen(phone, 'media-viewer-error');
  await phone.tap('Close');
  await phone.setOffline(true);
  await captureScreen(phone, 'media-thread-offline');
  await phone.tap('Attach');
  await captureScreen(phone, 'media-attach-denied');
});

test('attaching, and the page that the customer opens', async ({ company, openPhone }) => {
  const conversationPath = addMainLineConversation(company, [{ body: 'Which valve do I close?' }]);
  const phone = await openPhone(company.users.maya);
  await phone.restart(conversationPath);
  await phone.tap('Attach');
  await captureScreen(phone, 'media-attach');

  const video = { name: 'Valve.mp4', mimeType: 'video/mp4', buffer: createVideo(MEGABYTE) };
  await pickFiles(phone, /^Choose from library/, [video, await createPhotoFile('waterHeater')]);
  await phone.getButton('Remove waterHeater.jpg').waitFor();
  await phone.tap('Attach');
  await pickFiles(phone, /^Choose a document/, [
    { name: 'Water heater quote.pdf', mimeType: 'application/pdf', buffer: PDF_BYTES },
  ]);
  await phone.getButton('Remove Water heater quote.pdf').waitFor();
  await captureScreen(phone, 'media-composer');

  await phone.tap('Send');
  const customerPhone = new CustomerPhone(company.lines.main);
  await expect.poll(() => customerPhone.listReceivedBodies()).toHaveLength(1);
  await captureScreen(phone, 'media-sent');
  const [body] = await customerPhone.listReceivedBodies();
  const linkUrl = body.slice(body.indexOf('http'));
  await phone.page.goto(linkUrl);
  await expect(phone.page.locator('video')).toHaveJSProperty('duration', 12);
  await captureScreen(phone, 'media-customer-page');
  await phone.page.goto(`${linkUrl}0`);
  await captureScreen(phone, 'media-customer-page-expired');
});

test('discarding a video while it uploads', async ({ company, openPhone }) => {
  const conversationPath = addMainLineConversation(company, [{ body: 'Which valve do I close?' }]);
  const phone = await openPhone(company.users.maya);
  await phone.restart(conversationPath);
  await phone.tap('Attach');
  const video = { name: 'Valve.mp4', mimeType: 'video/mp4', buffer: createVideo(10 * MEGABYTE) };
  await pickFiles(phone, /^Choose from library/, [video]);
  await phone.getButton('Remove Valve.mp4').waitFor();
  await limitUploadSpeed(phone);
  await phone.tap('Send');
  await phone.page
    .getByTestId('message')
    .getByRole('button', { name: 'Video: Valve.mp4' })
    .click({ delay: 800 });
  await phone.getButton('Discard').waitFor();
  await captureScreen(phone, 'media-uploading-menu');

  await phone.tap('Discard');
  await phone.getText('Discard this text?').waitFor();
  const customerPhone = new CustomerPhone(company.lines.main);
  await expect.poll(() => customerPhone.listReceivedBodies(), { timeout: 60_000 }).toHaveLength(1);
  await phone.tap('Discard');
  await phone.getText(/sent before it could be discarded/).waitFor();
  await captureScreen(phone, 'media-discard-too-late');
});
