import { addSampleData } from '@/dev/seed/addSampleData';
import { getSampleCardId } from '@/dev/seed/sampleCompany';
import { MEGABYTE } from '@/domain/media/attachments';
import { expect, test } from '@/e2e/support/fixtures';
import { createPhotoFile, denyPermission, limitUploadSpeed, pickFiles } from '@/e2e/support/media';
import { seedCard } from '@/tests/support/boardFixtures';
import { PDF_BYTES, addTestVisit, createVideo } from '@/tests/support/media/mediaFixtures';
import { captureQueryStates, captureScreen } from './captureScreen';

const LONG_NAME = 'Walkthrough of the crawl space and the north-side supply lines.mp4';

test('the Files tab', async ({ company, openPhone, server }) => {
  const { customers } = await addSampleData(company, server.settings);
  const phone = await openPhone(company.users.maya);
  await phone.restart(`/cards/${getSampleCardId(customers.dana)}?tab=files`);
  await phone.getButton('Photo: Water heater.jpg').locator('img').first().waitFor();
  await captureScreen(phone, 'files');

  await phone.tap('Photo: Water heater.jpg');
  await phone.tap('Delete');
  await captureScreen(phone, 'files-delete');
  await phone.tap('Cancel');
  await phone.tap('Close');
  await phone.tap('Options for Water heater quote.pdf');
  await captureScreen(phone, 'files-options');
});

test('the states of the Files tab', async ({ company, openPhone }) => {
  const card = seedCard(company);
  const phone = await openPhone(company.users.maya);
  await phone.restart(`/cards/${card.id}`);
  await phone.getTab('Files').waitFor();
  await captureQueryStates(phone, 'files', () => phone.openTab('Files'));
  await phone.restart(`/cards/${card.id}?tab=files`);
  await phone.getText('No files yet').waitFor();
  await captureScreen(phone, 'files-empty');

  await limitUploadSpeed(phone);
  await pickFiles(phone, 'Library', [
    { name: 'Damaged.mp4', mimeType: 'video/mp4', buffer: PDF_BYTES },
    { name: LONG_NAME, mimeType: 'video/mp4', buffer: createVideo(20 * MEGABYTE) },
  ]);
  await phone.getButton('Retry the upload of Damaged.mp4').waitFor();
  await phone.getText(/Uploading · [1-9]/).waitFor();
  await captureScreen(phone, 'files-uploading');

  await phone.setOffline(true);
  await denyPermission(phone, 'camera');
  await phone.restart(`/cards/${card.id}?tab=files`);
  await phone.getText(/Waiting for signal/).waitFor();
  await captureScreen(phone, 'files-offline-denied');
});

test('the photos of a visit', async ({ company, openPhone }) => {
  const visit = addTestVisit(company);
  const phone = await openPhone(company.users.maya);
  await phone.restart(`/visits/${visit.id}`);
  await phone.getButton(/^Add photos/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'files-visit-empty');

  await phone.tap(/^Add photos/);
  const photos = await Promise.all((['sink', 'furnace', 'valve'] as const).map(createPhotoFile));
  await pickFiles(phone, /^Choose from library/, photos);
  await phone.getButton('Photo: valve.jpg').waitFor();
  await expect(phone.getButton(/^Cancel the upload/)).toHaveCount(0);
  await phone.getButton('Photo: valve.jpg').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'files-visit');
});
