import { addCustomer } from '@/dev/seed/company';
import { uploadSamplePhoto } from '@/dev/seed/sampleMedia';
import { createGeneratedLead } from '@/domain/board/createGeneratedLead';
import { deleteCard } from '@/domain/commands/board/deleteCard';
import { moveCard } from '@/domain/commands/board/moveCard';
import { startOnboarding } from '@/domain/commands/board/startOnboarding';
import { undoCardMove } from '@/domain/commands/board/undoCardMove';
import { updateCard } from '@/domain/commands/board/updateCard';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import { headObject } from '@/functions/src/storage/objectStorage';
import { getSalesStageId, seedCard, seedNote } from '@/tests/support/boardFixtures';
import { setUpTestServer } from '@/tests/support/testServer';

const backend = setUpTestServer();

let company;
let users;
let card;
beforeEach(async () => {
  company = backend.company;
  users = company.users;
  card = seedCard(company, { owner_id: users.grace.id, stage_id: getSalesStageId(company, 'Won') });
  await backend.writeSeed();
});

async function deleteCardAsOwner() {
  await backend.writeSeed();
  await backend.execute(users.grace, deleteCard, { card_id: card.id });
}

describe.each([
  ['a member', 'luis'],
  ['an admin', 'maya'],
])('%s who does not own the card', (_role, login) => {
  test('cannot edit it', async () => {
    await expect(
      backend.execute(users[login], updateCard, { card_id: card.id, title: 'Mine' }),
    ).rejects.toMatchObject({ code: 'not_owner' });
  });

  test('cannot delete it', async () => {
    await expect(
      backend.execute(users[login], deleteCard, { card_id: card.id }),
    ).rejects.toMatchObject({ code: 'not_owner' });
  });
});

test('a member cannot undo a teammate’s move', async () => {
  const input = { card_id: card.id, stage_id: getSalesStageId(company, 'Lost') };
  await backend.execute(users.luis, moveCard, input, 'move-1');

  await expect(
    backend.execute(users.dev, undoCardMove, { move_id: 'move-1' }),
  ).rejects.toMatchObject({ code: 'not_owner' });
});

test('two members who start onboarding at the same time create one card', async () => {
  await Promise.all(
    [users.luis, users.dev].map((user) =>
      backend.execute(user, startOnboarding, { card_id: card.id }),
    ),
  );

  const boardIds = (await backend.list('cards')).map(({ board_id }) => board_id);
  expect(boardIds).toEqual([company.sales.board.id, company.onboarding.board.id]);
});

test('deleting a card deletes its notes, to-dos and history, and no other card’s', async () => {
  const otherNote = seedNote(company, seedCard(company), users.luis);
  seedNote(company, card, users.luis);
  company.seed.add('todos', {
    card_id: card.id,
    owner_id: users.luis.id,
    assignee_id: users.dev.id,
    text: 'Measure',
  });
  company.seed.add('history_events', { card_id: card.id, kind: 'card_created', at: 1 });

  await deleteCardAsOwner();

  expect(await backend.list('notes')).toEqual([otherNote]);
  expect(await backend.list('todos')).toEqual([]);
  expect(await backend.list('history_events')).toEqual([]);
});

test('deleting a card deletes its files and their stored objects', async () => {
  const { settings } = backend.server;
  const photo = await uploadSamplePhoto({ ...company, settings }, 'leak');
  company.seed.add('files', { ...photo, card_id: card.id, owner_id: users.luis.id });

  await deleteCardAsOwner();
  await backend.runEffects();

  expect(await backend.list('files')).toEqual([]);
  expect(await headObject(settings.storage, photo.url)).toBeNull();
});

test('deleting a card unlinks its visits and their history', async () => {
  const visit = company.seed.add('visits', {
    card_id: card.id,
    customer_id: addCustomer(company.seed, { name: 'Dana' }).id,
    owner_id: users.luis.id,
    assignee_id: users.luis.id,
    address: '1 Main St',
    start: Date.now(),
    duration_min: 60,
  });
  company.seed.add('history_events', {
    card_id: card.id,
    visit_id: visit.id,
    kind: 'visit_booked',
    at: 1,
  });

  await deleteCardAsOwner();

  expect(await backend.list('visits')).toMatchObject([{ card_id: null }]);
  expect(await backend.list('history_events')).toMatchObject([
    { card_id: null, visit_id: visit.id },
  ]);
});

test('a generated lead belongs to an admin and starts in the first Sales stage', async () => {
  const customer = addCustomer(company.seed, { name: 'Dana' });

  const lead = await runSystemTransaction(backend.server, company.organisation.id, (transaction) =>
    createGeneratedLead(transaction, {
      id: 'lead-1',
      customer,
      title: 'Leak',
      description: '',
      source: 'website',
    }),
  );

  expect(lead).toMatchObject({
    owner_id: users.maya.id,
    stage_id: getSalesStageId(company, 'New lead'),
  });
});
