import { setTodoDone } from '@/domain/commands/todos/setTodoDone';
import { getFollowUpTodoId } from '@/domain/visits/followUpTodo';
import { outboxQuery } from '@/services/outbox/outbox.queries';
import { outcomeDetailsQuery } from '@/services/schedule/visits.queries';
import { getSalesStageId, seedCard } from '@/tests/support/boardFixtures';
import { createVisitPhone } from '@/tests/support/visitPhone';
import { reassignVisit } from './reassignVisit';
import { recordOutcome } from './recordOutcome';
import { removeOutcome } from './removeOutcome';

const FOLLOW_UP = {
  outcome: 'follow_up',
  follow_up: { text: 'Follow up with Dana', due: '2027-01-15' },
};

let company, phone, reconnect, updateOnServer, visit;
beforeEach(async () => {
  ({ company, phone, reconnect, updateOnServer, visit } = await createVisitPhone());
});

async function enqueueOutcome(fields) {
  const [expected] = await phone.list('visits');
  await phone.outbox.enqueue(recordOutcome, {
    visit_id: visit.id,
    expected,
    expected_details: expected.outcome && (await phone.runQuery(outcomeDetailsQuery, expected)),
    ...fields,
  });
}

async function enqueueRemoval() {
  const [expected] = await phone.list('visits');
  await phone.outbox.enqueue(removeOutcome, {
    visit_id: visit.id,
    expected_outcome: expected.outcome,
    expected_details: await phone.runQuery(outcomeDetailsQuery, expected),
  });
}

function recordTeammateOutcome(fields) {
  const input = recordOutcome.input.parse({ visit_id: visit.id, expected: visit, ...fields });
  return phone.backend.runTransaction((transaction) =>
    recordOutcome.run({ transaction, actor: company.users.grace, clientId: 'teammate' }, input),
  );
}

test('an outcome recorded offline is visible at once', async () => {
  await enqueueOutcome({ outcome: 'won' });

  expect(await phone.list('visits')).toMatchObject([{ status: 'completed', outcome: 'won' }]);
});

test('a refused reassignment does not block the removal of an outcome', async () => {
  const { dev, grace } = company.users;
  await phone.outbox.enqueue(reassignVisit, {
    visit_id: visit.id,
    expected_assignee_id: visit.assignee_id,
    assignee_id: dev.id,
  });
  await enqueueOutcome({ outcome: 'won', note: 'Paid' });
  await enqueueRemoval();
  await updateOnServer({ assignee_id: grace.id });

  await reconnect();

  expect(phone.backend.list('visits')).toMatchObject([{ outcome: null, outcome_note: 'Paid' }]);
});

test('an outcome recorded offline syncs after a restart', async () => {
  await enqueueOutcome({ outcome: 'won', note: 'Paid by check' });

  await phone.restart();
  await reconnect();

  expect(phone.backend.list('visits')).toMatchObject([
    { outcome: 'won', outcome_note: 'Paid by check' },
  ]);
});

test('a follow-up creates a dated to-do for the assignee', async () => {
  await enqueueOutcome(FOLLOW_UP);

  expect(await phone.list('todos')).toMatchObject([
    { assignee_id: company.users.luis.id, due: '2027-01-15', visit_id: visit.id },
  ]);
});

test('a follow-up without a date is refused', async () => {
  await expect(enqueueOutcome({ outcome: 'follow_up' })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('correcting the follow-up date keeps one to-do', async () => {
  await enqueueOutcome(FOLLOW_UP);

  await enqueueOutcome({ ...FOLLOW_UP, follow_up: { ...FOLLOW_UP.follow_up, due: '2027-01-20' } });

  expect(await phone.list('todos')).toMatchObject([{ due: '2027-01-20' }]);
});

test('correcting a follow-up to won removes its to-do', async () => {
  await enqueueOutcome(FOLLOW_UP);

  await enqueueOutcome({ outcome: 'won' });

  expect(await phone.list('todos')).toEqual([]);
});

test('a correction is logged after the first outcome', async () => {
  await enqueueOutcome({ outcome: 'lost' });
  await enqueueOutcome({ outcome: 'won' });

  await reconnect();

  expect(phone.backend.list('history_events').map(({ kind }) => kind)).toEqual([
    'visit_outcome_recorded',
    'visit_outcome_corrected',
  ]);
});

test('removing an outcome reopens the visit and keeps its note', async () => {
  await enqueueOutcome({ outcome: 'lost', note: 'Too expensive' });

  await enqueueRemoval();

  expect(await phone.list('visits')).toMatchObject([
    { status: 'scheduled', outcome: null, outcome_note: 'Too expensive' },
  ]);
});

test.each([
  [{ status: 'cancelled' }, 'visit_cancelled'],
  [{ status: 'completed', outcome: 'lost' }, 'visit_completed'],
  [{ start: Date.UTC(2027, 5) }, 'visit_rescheduled'],
])(
  'a queued outcome that meets %j fails as %s with its note intact',
  async (changes, expectedCode) => {
    await enqueueOutcome({ outcome: 'won', note: 'Replaced the igniter' });
    await updateOnServer(changes);

    await reconnect();

    expect(await phone.runQuery(outboxQuery)).toMatchObject([
      { status: 'failed', error_code: expectedCode, userText: 'Replaced the igniter' },
    ]);
  },
);

test('removing a refused outcome keeps the identical one that a teammate recorded', async () => {
  await enqueueOutcome({ outcome: 'won' });
  await enqueueRemoval();
  await recordTeammateOutcome({ outcome: 'won' });

  await reconnect();

  expect(phone.backend.list('visits')).toMatchObject([{ status: 'completed', outcome: 'won' }]);
});

test("correcting a refused outcome keeps a teammate's note", async () => {
  await enqueueOutcome({ outcome: 'won' });
  await enqueueOutcome({ outcome: 'won', note: 'Replaced the igniter' });
  await recordTeammateOutcome({ outcome: 'won', note: 'Paid by card' });

  await reconnect();

  expect(phone.backend.list('visits')).toMatchObject([{ outcome_note: 'Paid by card' }]);
});

test("a teammate's outcome can be corrected on a phone that lacks its history event", async () => {
  await recordTeammateOutcome({ outcome: 'won', note: 'Paid by card' });
  const visits = phone.backend.list('visits');
  await phone.store.write((writer) => writer.storeServerDocuments('visits', visits));
  await enqueueOutcome({ outcome: 'lost' });

  await reconnect();

  expect(phone.backend.list('visits')).toMatchObject([{ outcome: 'lost' }]);
});

describe("a teammate's visit with a completed follow-up", () => {
  beforeEach(async () => {
    company.seed.add('visits', { ...visit, assignee_id: company.users.dev.id, version: 2 });
    await phone.storeSeed();
    await enqueueOutcome(FOLLOW_UP);
    await phone.outbox.enqueue(setTodoDone, { todo_id: getFollowUpTodoId(visit.id), done: true });
  });

  function deactivateAssignee() {
    company.seed.add('users', { ...company.users.dev, is_active: false, version: 2 });
    return phone.storeSeed();
  }

  test('keeps an active assignee when it is reopened', async () => {
    await enqueueRemoval();

    expect(await phone.list('visits')).toMatchObject([{ assignee_id: company.users.dev.id }]);
  });

  test('passes from a deactivated assignee to the member who reopens it', async () => {
    await deactivateAssignee();

    await enqueueRemoval();

    expect(await phone.list('visits')).toMatchObject([{ assignee_id: company.users.luis.id }]);
  });

  test('passes its to-do from a deactivated assignee to the member who re-dates it', async () => {
    await deactivateAssignee();

    await enqueueOutcome({
      ...FOLLOW_UP,
      follow_up: { ...FOLLOW_UP.follow_up, due: '2027-01-20' },
    });

    expect(await phone.list('todos')).toMatchObject([{ assignee_id: company.users.luis.id }]);
  });
});

describe('a won outcome with a card move', () => {
  let card;
  beforeEach(async () => {
    card = seedCard(company);
    await phone.storeSeed();
    await enqueueOutcome({
      outcome: 'won',
      card_move: {
        card_id: card.id,
        stage_id: getSalesStageId(company, 'Won'),
        starts_onboarding: true,
      },
    });
  });

  test('moves the card and starts onboarding', async () => {
    await reconnect();

    expect(phone.backend.list('cards')).toMatchObject([
      { stage_id: getSalesStageId(company, 'Won') },
      { board_id: company.onboarding.board.id },
    ]);
  });

  test('changes no card when the outcome is refused', async () => {
    await updateOnServer({ status: 'cancelled' });

    await reconnect();

    expect(phone.backend.list('cards')).toMatchObject([{ stage_id: card.stage_id }]);
  });

  test('is recorded although the card has been deleted', async () => {
    await phone.backend.runTransaction((transaction) => transaction.delete('cards', card.id));

    await reconnect();

    expect(phone.backend.list('visits')).toMatchObject([{ outcome: 'won' }]);
  });
});
