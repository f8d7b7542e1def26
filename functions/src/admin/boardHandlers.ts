import { DEFAULT_BOARDS } from '@/domain/admin/defaultBoards';
import { sortByPosition } from '@/domain/board/stages';
import {
  createBoard,
  createStage,
  moveBoard,
  moveStage,
  renameBoard,
  renameStage,
} from '@/domain/requests/admin';
import { handleAdminChange } from './adminTransaction';
import { insertBoard, moveItem, savePositions } from './boardWrites';

export const boardHandlers = [
  handleAdminChange(createBoard, async ({ transaction }, { board_id, name, kind }) => {
    if (await transaction.get('boards', board_id)) return;
    const boards = await transaction.find('boards', {});
    const position = Math.max(-1, ...boards.map((board) => board.position)) + 1;
    await insertBoard(transaction, board_id, { ...DEFAULT_BOARDS[kind], name, position });
  }),

  handleAdminChange(renameBoard, ({ transaction }, { board_id, name }) =>
    transaction.update('boards', board_id, { name }),
  ),

  handleAdminChange(moveBoard, async ({ transaction }, { board_id, offset }) => {
    await transaction.require('boards', board_id);
    const boards = await transaction.find('boards', {});
    await savePositions(transaction, 'boards', moveItem(boards, board_id, offset));
  }),

  handleAdminChange(createStage, async ({ transaction }, { stage_id, board_id, name, kind }) => {
    if (await transaction.get('stages', stage_id)) return;
    await transaction.require('boards', board_id);
    const stages = sortByPosition(await transaction.find('stages', { board_id }));
    const lastOpenIndex = stages.map((stage) => stage.kind).lastIndexOf('open');
    const position = kind === 'open' ? lastOpenIndex + 1 : stages.length;
    const stage = await transaction.create('stages', stage_id, { board_id, name, kind, position });
    stages.splice(position, 0, stage);
    await savePositions(transaction, 'stages', stages);
  }),

  handleAdminChange(renameStage, ({ transaction }, { stage_id, name }) =>
    transaction.update('stages', stage_id, { name }),
  ),

  handleAdminChange(moveStage, async ({ transaction }, { stage_id, offset }) => {
    const { board_id } = await transaction.require('stages', stage_id);
    const stages = await transaction.find('stages', { board_id });
    await savePositions(transaction, 'stages', moveItem(stages, stage_id, offset));
  }),
];
