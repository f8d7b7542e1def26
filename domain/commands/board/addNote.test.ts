import { buildTestCompany } from '@/dev/seed/company';
import { UnreachableError } from '@/services/api/apiClient';
import { failedNoteCountQuery } from '@/services/board/card.queries';
import { seedCard, seedNote } from '@/tests/support/boardFixtures';
import { createTestPhone } from '@/tests/support/createTestPhone';
import { PDF_BYTES, buildAttachment } from '@/tests/support/media/mediaFixtures';
import { addNote } from './addNote';
import { deleteNote } from './deleteNote';

let company;
let card;
beforeEach(() => {
  company = buildTestCompany();
  card = seedCard(company);
});

test('addNote tags only active members', async () => {
  company.users.dev.is_active = false;
  const phone = await createTestPhone(company);

  await phone.outbox.enqueue(addNote, { card_id: card.id, body: '@Luis or @Dev' });

  expect(await phone.list('notes')).toMatchObject([{ mentions: [company.users.luis.id] }]);
});

test('addNote refuses a blank note', async () => {
  const phone = await createTestPhone(company);

  await expect(
    phone.outbox.enqueue(addNote, { card_id: card.id, body: ' \n' }),
  ).rejects.toMatchObject({ code: 'invalid_input' });
});

test('addNote refuses a parent on another card', async () => {
  const parent = seedNote(company, seedCard(company), company.users.luis);
  const phone = await createTestPhone(company);

  await expect(
    phone.outbox.enqueue(addNote, { card_id: card.id, body: 'Yes', parent_id: parent.id }),
  ).rejects.toMatchObject({ code: 'invalid_input' });
});

test('addNote keeps a reply to a deleted note', async () => {
  const parent = seedNote(company, card, company.users.maya);
  const phone = await createTestPhone(company);
  await phone.outbox.enqueue(deleteNote, { note_id: parent.id });

  await phone.outbox.enqueue(addNote, { card_id: card.id, body: 'Yes', parent_id: parent.id });

  expect(await phone.list('notes')).toMatchObject([{ body: 'Yes' }]);
});

test('a note that the server refuses counts as failed on its card', async () => {
  const phone = await createTestPhone(company);
  await phone.backend.runTransaction((transaction) => transaction.delete('cards', card.id));

  await phone.outbox.enqueue(addNote, { card_id: card.id, body: 'Too late' });
  await phone.outbox.flush();

  expect(await phone.runQuery(failedNoteCountQuery, card.id)).toBe(1);
});

test('a note does not overtake an earlier note on its card that is still uploading', async () => {
  const phone = await createTestPhone(company);
  phone.uploadAttachments = () => Promise.reject(new UnreachableError('storage'));
  const attachments = [buildAttachment(PDF_BYTES, 'application/pdf')];
  await phone.outbox.enqueue(addNote, { card_id: card.id, body: 'First', attachments });
  await phone.outbox.enqueue(addNote, { card_id: card.id, body: 'Second' });
  await phone.outbox.flush();

  phone.uploadAttachments = async () => {};
  await phone.outbox.flush();

  expect(phone.backend.list('notes').map(({ body }) => body)).toEqual(['First', 'Second']);
});
