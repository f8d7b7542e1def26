import sharp from 'sharp';
import { sendMessage } from '@/domain/commands/texting/sendMessage';
import { MEGABYTE } from '@/domain/media/attachments';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { MMS_MAX_SIZE_BYTES } from '@/functions/src/mms/outboundMedia';
import { createNoisePhoto, createVideo, fetchBytes } from '@/tests/support/media/mediaFixtures';
import { uploadFile } from '@/tests/support/media/uploads';
import { setUpTestServer } from '@/tests/support/testServer';

const backend = setUpTestServer();

/** Returns the text as the carrier received it. */
async function sendText(body: string, mime: string, contents: Buffer[]) {
  const { users, lines } = backend.company;
  backend.standIns.carrier.areCallbacksEnabled = false;
  const attachments = [];
  for (const content of contents)
    attachments.push(await uploadFile(backend, users.maya, content, mime));
  await backend.execute(users.maya, sendMessage, {
    line_id: lines.main.id,
    number: '+13035550142',
    body,
    attachments,
  });
  await backend.runEffects();
  return backend.standIns.carrier.messages[0];
}

const sendVideo = (body: string) => sendText(body, 'video/mp4', [createVideo(MEGABYTE)]);
const getLinkUrl = (text) => /http\S+$/.exec(text.body)[0];
const fetchLinkedPage = async (text) => (await fetch(getLinkUrl(text))).text();
const fetchVideoUrl = async (text) => /<video\s+src="([^"]+)"/.exec(await fetchLinkedPage(text))[1];

test('two 4 MB photos reach the customer as JPEG copies that together fit an MMS', async () => {
  const photo = await createNoisePhoto(2680, 2010);
  expect(photo.length).toBeGreaterThan(4 * MEGABYTE);

  const text = await sendText('Before and after', 'image/jpeg', [photo, photo]);

  const copies = await Promise.all(text.media_urls.map(fetchBytes));
  const metadata = await Promise.all(copies.map((copy) => sharp(copy).metadata()));
  expect(metadata).toMatchObject([{ format: 'jpeg' }, { format: 'jpeg' }]);
  expect(Buffer.concat(copies).length).toBeLessThanOrEqual(MMS_MAX_SIZE_BYTES);
  expect(text.body).toBe('Before and after');
});

test('a 30 MB video reaches the customer as a link to a page that plays all of it', async () => {
  const video = createVideo(30 * MEGABYTE);

  const text = await sendText('Here is the leak', 'video/mp4', [video]);

  expect(text).toMatchObject({
    body: expect.stringMatching(/^Here is the leak\nVideo: http/),
    media_urls: [],
  });
  expect(video.equals(await fetchBytes(await fetchVideoUrl(text)))).toBe(true);
});

test("an edited text delivers the earlier text's photo without a second upload", async () => {
  await sendText('Befor', 'image/jpeg', [await createNoisePhoto(64, 48)]);
  const [{ line_id, media }] = await backend.list('messages');

  await backend.execute(backend.company.users.maya, sendMessage, {
    line_id,
    number: '+13035550142',
    body: 'Before',
    attachments: media,
  });
  await backend.runEffects();

  expect(backend.standIns.carrier.messages[1].media_urls).toHaveLength(1);
});

test('a media URL answers HEAD with its content type and no sign-in', async () => {
  const text = await sendText('', 'image/jpeg', [await createNoisePhoto(64, 48)]);

  const response = await fetch(text.media_urls[0], { method: 'HEAD' });

  expect(response.headers.get('Content-Type')).toBe('image/jpeg');
});

test('a photo that cannot be decoded is sent as a link', async () => {
  const truncatedPhoto = (await createNoisePhoto(64, 48)).subarray(0, 100);

  const text = await sendText('', 'image/jpeg', [truncatedPhoto]);

  expect(text).toMatchObject({ body: expect.stringMatching(/^Attachment: http/), media_urls: [] });
});

test('a body of 1,600 characters is truncated for the link and complete on its page', async () => {
  const body = 'a'.repeat(1600);

  const text = await sendVideo(body);

  expect(text.body).toHaveLength(1600);
  expect(await fetchLinkedPage(text)).toContain(body);
});

test('the page shows markup in the body as text', async () => {
  const text = await sendVideo('<b>Leak</b>');

  expect(await fetchLinkedPage(text)).toContain('&lt;b&gt;Leak&lt;/b&gt;');
});

test('the page of a link is gone after 90 days', async () => {
  const text = await sendVideo('');

  backend.advanceClock(90 * DAY_MS);

  expect((await fetch(getLinkUrl(text))).status).toBe(404);
});

test('an unknown token gives no file', async () => {
  const text = await sendVideo('');

  const response = await fetch((await fetchVideoUrl(text)).replace(/\w{32}/, '0'.repeat(32)));

  expect(response.status).toBe(404);
});

test('fault: a text whose photo the storage fails to return is sent once, on retry', async () => {
  const { users, lines } = backend.company;
  const photo = await uploadFile(backend, users.maya, await createNoisePhoto(64, 48), 'image/jpeg');
  backend.standIns.storage.faults.push({ method: 'GET', result: 'disconnect' });
  await backend.execute(users.maya, sendMessage, {
    line_id: lines.main.id,
    number: '+13035550142',
    body: '',
    attachments: [photo],
  });
  await backend.runEffects();

  backend.advanceClock(MINUTE_MS);
  await backend.runEffects();

  expect(backend.standIns.carrier.messages).toMatchObject([{ media_urls: [expect.any(String)] }]);
});
