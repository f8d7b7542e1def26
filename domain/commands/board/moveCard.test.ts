import { buildTestCompany } from '@/dev/seed/company';
import { getDaysInStage } from '@/domain/board/stages';
import { DAY_MS } from '@/domain/time';
import { getSalesStageId, seedCard } from '@/tests/support/boardFixtures';
import { createTestPhone } from '@/tests/support/createTestPhone';
import { moveCard } from './moveCard';
import { undoCardMove } from './undoCardMove';

let company;
let card;
let phone;
beforeEach(async () => {
  company = buildTestCompany();
  card = seedCard(company, { stage_entered_at: Date.now() - 9 * DAY_MS });
  phone = await createTestPhone(company, company.users.luis);
});

function enqueueMove(stageName, fields = {}) {
  return phone.outbox.enqueue(moveCard, {
    card_id: card.id,
    stage_id: getSalesStageId(company, stageName),
    ...fields,
  });
}

test('moveCard resets the time in stage', async () => {
  await enqueueMove('Quote sent');

  const [movedCard] = await phone.list('cards');
  expect(getDaysInStage(movedCard, Date.now())).toBe(0);
});

test('moveCard logs the member who moved a teammate’s card', async () => {
  await enqueueMove('Quote sent');

  expect(await phone.list('history_events')).toMatchObject([
    {
      actor_id: company.users.luis.id,
      payload: { from_stage_name: 'New lead', to_stage_name: 'Quote sent' },
    },
  ]);
});

test('moveCard to the current stage logs nothing', async () => {
  await enqueueMove('New lead');

  expect(await phone.list('history_events')).toEqual([]);
});

test('moveCard logs a move that a teammate has already made, and keeps the time in stage', async () => {
  await enqueueMove('New lead', { from_stage_id: getSalesStageId(company, 'Lost') });

  expect(await phone.list('history_events')).toHaveLength(1);
  expect(await phone.list('cards')).toEqual([card]);
});

test('moveCard refuses a stage of another board', async () => {
  const input = { card_id: card.id, stage_id: company.onboarding.stages[0].id };

  await expect(phone.outbox.enqueue(moveCard, input)).rejects.toMatchObject({
    code: 'stage_unavailable',
  });
});

test('a move queued before a restart gives one card in the new stage and one history event', async () => {
  phone.backend.isReachable = false;
  await enqueueMove('Visit booked');

  await phone.restart();
  phone.backend.isReachable = true;
  await phone.outbox.flush();

  expect(phone.backend.list('cards')).toMatchObject([
    { stage_id: getSalesStageId(company, 'Visit booked') },
  ]);
  expect(phone.backend.list('history_events')).toHaveLength(1);
});

test('undoCardMove restores the stage and the time in stage', async () => {
  const moveId = await enqueueMove('Lost');

  await phone.outbox.enqueue(undoCardMove, { move_id: moveId });

  expect(await phone.list('cards')).toMatchObject([
    { stage_id: card.stage_id, stage_entered_at: card.stage_entered_at },
  ]);
});

test('undoCardMove refuses once the card has moved again', async () => {
  const moveId = await enqueueMove('Lost');
  await enqueueMove('Won');

  await expect(phone.outbox.enqueue(undoCardMove, { move_id: moveId })).rejects.toMatchObject({
    code: 'card_moved_again',
  });
});
