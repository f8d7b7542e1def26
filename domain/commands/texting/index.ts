import type { Command } from '@/domain/commands/defineCommand';
import {
  handBackConversation,
  markConversationRead,
  markConversationUnread,
  markNoReplyNeeded,
  takeOverConversation,
} from './conversationCommands';
import { dismissFailedMessage } from './dismissFailedMessage';
import { retryMessage } from './retryMessage';
import { deleteReply, saveReply } from './savedReplies';
import { sendMessage } from './sendMessage';

export const textingCommands: Command[] = [
  deleteReply,
  dismissFailedMessage,
  handBackConversation,
  markConversationRead,
  markConversationUnread,
  markNoReplyNeeded,
  retryMessage,
  saveReply,
  sendMessage,
  takeOverConversation,
];
