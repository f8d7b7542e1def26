import type { z } from 'zod';
import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import type { Attachment } from '@/domain/collections/media';
import type { User } from '@/domain/documents';

export interface CommandContext {
  transaction: DocumentTransaction;
  actor: User;
  /** The idempotency key. Ids of created documents are in the input or derive from this. */
  clientId: string;
}

/** A user action. The phone runs it on SQLite at once, and the server again on Firestore. */
export interface Command<Input extends z.ZodType = z.ZodType> {
  /** Stored in the outbox, so a released name must stay valid. `commands.<name>` in i18n/ labels it. */
  name: string;
  input: Input;
  /** Later entries are sent even if this one fails after creating a document that they use. */
  isSkippedOnFailure?: boolean;
  /** Queued by the app, as a read receipt is. It is never shown, and is dropped if it fails. */
  isAutomatic?: boolean;
  run(context: CommandContext, input: z.output<Input>): Promise<void>;
  /** Returns what the user typed, which "Waiting to send" shows so that a refusal loses nothing. */
  getUserText?(input: z.output<Input>): string;
  /** Entries of this command with the same key are sent in order, even if they share no document. */
  getOrderingKey?(input: z.output<Input>): string;
  /** Returns the files that the outbox uploads before it sends the command. */
  getAttachments?(input: z.output<Input>): Attachment[];
  /** Returns how long the command may stay queued before the user must confirm it; null for no limit. */
  getConfirmationTimeoutMs?(input: z.output<Input>): number | null;
}

export function defineCommand<Input extends z.ZodType>(command: Command<Input>): Command<Input> {
  return command;
}
