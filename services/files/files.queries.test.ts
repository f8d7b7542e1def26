import { buildTestCompany } from '@/dev/seed/company';
import { addFile } from '@/domain/commands/files/addFile';
import { seedCard } from '@/tests/support/boardFixtures';
import { createTestPhone } from '@/tests/support/createTestPhone';
import { PDF_BYTES, addTestVisit, buildAttachment } from '@/tests/support/media/mediaFixtures';
import { filesQuery, type FileTarget } from './files.queries';

let phone, card, visit;

beforeEach(async () => {
  const company = buildTestCompany();
  card = seedCard(company);
  visit = addTestVisit(company, card.id);
  phone = await createTestPhone(company);
});

async function addNamedFile(name: string, target: FileTarget) {
  const attachment = buildAttachment(PDF_BYTES, 'application/pdf', { name });
  await phone.outbox.enqueue(addFile, { attachment, ...target });
  await phone.outbox.flush();
}

test('a card lists its files and the photos of its visits, newest first', async () => {
  await addNamedFile('quote', { card_id: card.id });
  await addNamedFile('before', { visit_id: visit.id });

  const { files } = await phone.runQuery(filesQuery, { card_id: card.id });

  expect(files.map(({ media }) => media.name)).toEqual(['before', 'quote']);
});

test('a visit does not list the files of its card', async () => {
  await addNamedFile('quote', { card_id: card.id });

  expect(await phone.runQuery(filesQuery, { visit_id: visit.id })).toEqual({
    files: [],
    unsentFiles: [],
  });
});

test('a file in the outbox is listed only as unsent', async () => {
  phone.backend.isReachable = false;
  await addNamedFile('quote', { card_id: card.id });

  expect(await phone.runQuery(filesQuery, { card_id: card.id })).toMatchObject({
    files: [],
    unsentFiles: [{ status: 'pending', media: { name: 'quote' } }],
  });
});

test('the query scans no table', async () => {
  const querySpy = jest.spyOn(phone.database, 'query');
  await phone.runQuery(filesQuery, { card_id: card.id });
  const [sql, parameters] = querySpy.mock.lastCall;

  const plan = await phone.database.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);

  expect(plan.filter(({ detail }) => detail.startsWith('SCAN'))).toEqual([]);
});
