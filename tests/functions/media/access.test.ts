import { buildTestCompany } from '@/dev/seed/company';
import { uploadSampleFile } from '@/dev/seed/sampleMedia';
import { addFile } from '@/domain/commands/files/addFile';
import { deleteFile } from '@/domain/commands/files/deleteFile';
import { getDownloadUrl } from '@/domain/requests/media';
import { MINUTE_MS } from '@/domain/time';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import { seedCard } from '@/tests/support/boardFixtures';
import {
  PDF_BYTES,
  addMainLineMessage,
  addTestVisit,
  fetchBytes,
} from '@/tests/support/media/mediaFixtures';
import { uploadFile } from '@/tests/support/media/uploads';
import { setUpTestServer } from '@/tests/support/testServer';

const backend = setUpTestServer();
const listObjectKeys = () => backend.standIns.storage.bucket.listKeys();

/** Returns the `getDownloadUrl` input for a new document that holds one PDF. */
async function seedParent(collection, addDocument) {
  const { organisation } = backend.company;
  const media = await uploadSampleFile(
    { settings: backend.server.settings, organisation },
    { name: 'Quote.pdf', mime: 'application/pdf', bytes: PDF_BYTES },
  );
  const { id } = addDocument([media]);
  await backend.writeSeed();
  return { parent: { collection, id }, media_id: media.id };
}

function seedMainLineMessage() {
  return seedParent('messages', (media) => addMainLineMessage(backend.company, media));
}

async function addFileAsLuis(target = { card_id: seedCard(backend.company).id }) {
  const { luis } = backend.company.users;
  await backend.writeSeed();
  const attachment = await uploadFile(backend, luis, PDF_BYTES, 'application/pdf');
  await backend.execute(luis, addFile, { attachment, ...target });
  return attachment.id;
}

describe('getDownloadUrl', () => {
  test('a member of the line downloads the media of its texts', async () => {
    const input = await seedMainLineMessage();

    const { download_url } = await backend.request(
      backend.company.users.grace,
      getDownloadUrl,
      input,
    );

    expect(await fetchBytes(download_url)).toEqual(PDF_BYTES);
  });

  test('a member without the line gets none of its media', async () => {
    const input = await seedMainLineMessage();

    await expect(
      backend.request(backend.company.users.luis, getDownloadUrl, input),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test('a readable parent gives no access to the media of another document', async () => {
    const { media_id } = await seedMainLineMessage();
    const parent = { collection: 'files', id: await addFileAsLuis() };

    await expect(
      backend.request(backend.company.users.luis, getDownloadUrl, { parent, media_id }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test('an admin outside a chat gets none of its media', async () => {
    const { maya, luis, dev } = backend.company.users;
    const chat = backend.company.seed.add('team_chats', { member_ids: [luis.id, dev.id] });
    const input = await seedParent('team_messages', (media) =>
      backend.company.seed.add('team_messages', {
        chat_id: chat.id,
        owner_id: luis.id,
        author_id: luis.id,
        body: '',
        media,
      }),
    );

    await expect(backend.request(maya, getDownloadUrl, input)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('a member of another organisation gets no file', async () => {
    const id = await addFileAsLuis();
    const otherCompany = buildTestCompany();
    await backend.writeSeed(otherCompany);
    const input = { parent: { collection: 'files', id }, media_id: id };

    await expect(
      backend.request(otherCompany.users.maya, getDownloadUrl, input),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test('the URL expires after five minutes', async () => {
    const input = await seedMainLineMessage();
    const { download_url } = await backend.request(
      backend.company.users.grace,
      getDownloadUrl,
      input,
    );

    backend.standIns.storage.clockOffsetMs = 5 * MINUTE_MS + 1;

    expect((await fetch(download_url)).status).toBe(403);
  });
});

describe('deletion', () => {
  test('not even an admin deletes the file of another member', async () => {
    const fileId = await addFileAsLuis();

    await expect(
      backend.execute(backend.company.users.maya, deleteFile, { file_id: fileId }),
    ).rejects.toMatchObject({ code: 'not_owner' });
  });

  test('deleting a file deletes its stored object', async () => {
    const fileId = await addFileAsLuis();

    await backend.execute(backend.company.users.luis, deleteFile, { file_id: fileId });
    await backend.runEffects();

    expect(listObjectKeys()).toEqual([]);
  });

  test.each([
    ['cards', 'card_id', seedCard],
    ['visits', 'visit_id', addTestVisit],
  ])(
    'deleting one of the %s deletes the stored objects of its files',
    async (collection, field, addTarget) => {
      const target = addTarget(backend.company);
      await addFileAsLuis({ [field]: target.id });

      await runSystemTransaction(backend.server, target.org_id, (transaction) =>
        transaction.delete(collection, target.id),
      );
      await backend.runEffects();

      expect(listObjectKeys()).toEqual([]);
    },
  );

  test('fault: a deletion that the storage drops is retried', async () => {
    const fileId = await addFileAsLuis();
    backend.standIns.storage.faults.push({ method: 'DELETE', result: 'disconnect' });
    await backend.execute(backend.company.users.luis, deleteFile, { file_id: fileId });
    await backend.runEffects();
    expect(listObjectKeys()).toHaveLength(1);

    backend.advanceClock(MINUTE_MS);
    await backend.runEffects();

    expect(listObjectKeys()).toEqual([]);
  });
});
