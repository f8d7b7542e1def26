import { randomUUID } from 'node:crypto';
import { sortByPosition } from '@/domain/board/stages';
import {
  createBoard,
  createStage,
  deleteBoard,
  deleteStage,
  moveBoard,
  moveStage,
} from '@/domain/requests/admin';
import { CARD_BATCH_SIZE } from '@/functions/src/admin/boardDeletionHandlers';
import { getSalesStageId, seedCard } from '@/tests/support/boardFixtures';
import { setUpAdminServer } from './adminServer';

const { testServer, sendAsAdmin } = setUpAdminServer();

const getStageId = (name: string) => getSalesStageId(testServer.company, name);

async function listSalesStageNames() {
  const stages = sortByPosition(await testServer.list('stages'));
  return stages
    .filter(({ board_id }) => board_id === testServer.company.sales.board.id)
    .map(({ name }) => name);
}

async function deleteLeadStage(cardCount: number, destinationName?: string) {
  for (let index = 0; index < cardCount; index += 1) seedCard(testServer.company);
  await testServer.writeSeed();
  await sendAsAdmin(deleteStage, {
    stage_id: getStageId('New lead'),
    destination_stage_id: destinationName && getStageId(destinationName),
  });
}

test.each([undefined, 'New lead'])(
  'deleting a stage that holds cards is refused with the destination %s',
  async (destinationName) => {
    await expect(deleteLeadStage(1, destinationName)).rejects.toMatchObject({
      code: 'destination_stage_required',
    });
  },
);

test('an empty stage is deleted without a destination', async () => {
  await deleteLeadStage(0);

  expect(await listSalesStageNames()).toEqual(['Visit booked', 'Quote sent', 'Won', 'Lost']);
});

test('deleting a stage moves more than one batch of cards to the destination', async () => {
  await deleteLeadStage(CARD_BATCH_SIZE + 1, 'Quote sent');

  const stageIds = (await testServer.list('cards')).map(({ stage_id }) => stage_id);
  expect(new Set(stageIds)).toEqual(new Set([getStageId('Quote sent')]));
});

test('deleting a stage logs each card’s move', async () => {
  await deleteLeadStage(1, 'Quote sent');

  expect(await testServer.list('history_events')).toMatchObject([
    { kind: 'stage_moved', payload: { from_stage_name: 'New lead', to_stage_name: 'Quote sent' } },
  ]);
});

test('a board’s last open stage cannot be deleted', async () => {
  const [firstStage, secondStage] = testServer.company.onboarding.stages;
  await sendAsAdmin(deleteStage, { stage_id: firstStage.id });

  await expect(sendAsAdmin(deleteStage, { stage_id: secondStage.id })).rejects.toMatchObject({
    code: 'last_open_stage',
  });
});

test('the last sales board cannot be deleted', async () => {
  await expect(
    sendAsAdmin(deleteBoard, { board_id: testServer.company.sales.board.id }),
  ).rejects.toMatchObject({ code: 'last_sales_board' });
});

test('deleting a board moves its cards to the destination’s board', async () => {
  const { onboarding, sales } = testServer.company;
  seedCard(testServer.company, {
    board_id: onboarding.board.id,
    stage_id: onboarding.stages[0].id,
  });
  await testServer.writeSeed();

  await sendAsAdmin(deleteBoard, {
    board_id: onboarding.board.id,
    destination_stage_id: getStageId('Won'),
  });

  expect(await testServer.list('boards')).toEqual([sales.board]);
  expect(await testServer.list('cards')).toMatchObject([
    { board_id: sales.board.id, stage_id: getStageId('Won') },
  ]);
});

test('a repeated createBoard creates one board', async () => {
  const input = { board_id: randomUUID(), name: 'Commercial', kind: 'sales' };

  await sendAsAdmin(createBoard, input);
  await sendAsAdmin(createBoard, input);

  expect(await testServer.list('boards')).toHaveLength(3);
});

test('a new open stage is positioned before the closed stages', async () => {
  await sendAsAdmin(createStage, {
    stage_id: randomUUID(),
    board_id: testServer.company.sales.board.id,
    name: 'Parts',
    kind: 'open',
  });

  expect((await listSalesStageNames()).slice(2)).toEqual(['Quote sent', 'Parts', 'Won', 'Lost']);
});

test.each([
  [1, ['Visit booked', 'New lead', 'Quote sent']],
  [-1, ['New lead', 'Visit booked', 'Quote sent']],
])('moving the first stage by %i gives %j', async (offset, expectedNames) => {
  await sendAsAdmin(moveStage, { stage_id: getStageId('New lead'), offset });

  expect((await listSalesStageNames()).slice(0, 3)).toEqual(expectedNames);
});

test('moveBoard swaps a board with its neighbour', async () => {
  await sendAsAdmin(moveBoard, { board_id: testServer.company.onboarding.board.id, offset: -1 });

  expect(sortByPosition(await testServer.list('boards'))).toMatchObject([
    { name: 'Onboarding' },
    { name: 'Sales' },
  ]);
});
