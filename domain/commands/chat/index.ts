import type { Command } from '@/domain/commands/defineCommand';
import {
  addChatMembers,
  createGroupChat,
  leaveChat,
  renameChat,
  startDirectChat,
} from './membership';
import { deleteTeamMessage, markChatRead, sendTeamMessage } from './messages';

export const chatCommands: Command[] = [
  startDirectChat,
  createGroupChat,
  renameChat,
  addChatMembers,
  leaveChat,
  sendTeamMessage,
  deleteTeamMessage,
  markChatRead,
];
