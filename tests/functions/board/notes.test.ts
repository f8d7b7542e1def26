import { addNote } from '@/domain/commands/board/addNote';
import { deleteNote } from '@/domain/commands/board/deleteNote';
import { seedCard, seedNote } from '@/tests/support/boardFixtures';
import { setUpTestServer } from '@/tests/support/testServer';

const backend = setUpTestServer();

let users;
let card;
let noteByLuis;
beforeEach(async () => {
  users = backend.company.users;
  card = seedCard(backend.company);
  noteByLuis = seedNote(backend.company, card, users.luis);
  await backend.writeSeed();
});

function sendNote(author, body, parent = null, clientId = undefined) {
  return backend.execute(
    author,
    addNote,
    { card_id: card.id, body, parent_id: parent?.id },
    clientId,
  );
}

test('a tag in parentheses and an e-mail address in one note give one notification, for the tag', async () => {
  await sendNote(users.maya, 'Order it (@Luis Ortega) from parts@grace.example');

  expect(await backend.list('notifications')).toMatchObject([
    { user_id: users.luis.id, kind: 'tag', title: 'Maya tagged you', target_id: card.id },
  ]);
});

test('a reply notifies the author of the parent note', async () => {
  await sendNote(users.dev, 'Will do', noteByLuis);

  expect(await backend.list('notifications')).toMatchObject([
    { user_id: users.luis.id, kind: 'reply', body: 'Will do' },
  ]);
});

test('a reply that also tags the author notifies them once', async () => {
  await sendNote(users.dev, '@Luis will do', noteByLuis);

  expect(await backend.list('notifications')).toMatchObject([{ kind: 'tag' }]);
});

test('tagging and replying to oneself notifies nobody', async () => {
  await sendNote(users.luis, '@Luis remember this', noteByLuis);

  expect(await backend.list('notifications')).toEqual([]);
});

test('a repeated addNote does not notify again', async () => {
  await sendNote(users.maya, '@Luis', null, 'client-1');

  await sendNote(users.maya, '@Luis', null, 'client-1');

  expect(await backend.list('notifications')).toMatchObject([{ version: 1 }]);
});

test('an admin who owns the card cannot delete another member’s note', async () => {
  await expect(
    backend.execute(users.maya, deleteNote, { note_id: noteByLuis.id }),
  ).rejects.toMatchObject({ code: 'not_owner' });
});

test('addNote cannot overwrite another member’s note', async () => {
  await expect(sendNote(users.maya, 'Edited', null, noteByLuis.id)).rejects.toMatchObject({
    code: 'already_exists',
  });
});

test('the author deletes their note', async () => {
  await backend.execute(users.luis, deleteNote, { note_id: noteByLuis.id });

  expect(await backend.list('notes')).toEqual([]);
});
