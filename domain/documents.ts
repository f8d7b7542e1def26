import type { z } from 'zod';
import { boards, cards, historyEvents, notes, stages } from './collections/board';
import { calls } from './collections/calls';
import { teamChats, teamMessages } from './collections/chat';
import { customers, phoneContacts } from './collections/customers';
import {
  SCOPE_FIELDS,
  metadataSchema,
  type CollectionDefinition,
  type DocumentMetadata,
  type StoredDocument,
} from './collections/defineCollection';
import { lineAssignments, phoneLines } from './collections/lines';
import { files } from './collections/media';
import { devices, notifications } from './collections/notifications';
import { organisations, preferences, users } from './collections/organisation';
import { reviews } from './collections/reviews';
import { conversations, messages } from './collections/texting';
import { todos } from './collections/todos';
import { visits } from './collections/visits';

/** Every synced collection, by its name in Firestore and SQLite. */
const COLLECTIONS = {
  organisations,
  users,
  preferences,
  devices,
  phone_lines: phoneLines,
  line_assignments: lineAssignments,
  customers,
  phone_contacts: phoneContacts,
  conversations,
  messages,
  calls,
  visits,
  boards,
  stages,
  cards,
  notes,
  todos,
  files,
  history_events: historyEvents,
  reviews,
  notifications,
  team_chats: teamChats,
  team_messages: teamMessages,
};

export type CollectionName = keyof typeof COLLECTIONS;
export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

type FieldsSchema<Name extends CollectionName> = (typeof COLLECTIONS)[Name]['fields'];
export type FieldsOf<Name extends CollectionName> = z.output<FieldsSchema<Name>>;
/** The fields of a new document; those with a default may be left out. */
export type NewFieldsOf<Name extends CollectionName> = z.input<FieldsSchema<Name>>;
export type DocumentOf<Name extends CollectionName> = DocumentMetadata & FieldsOf<Name>;

export type Organisation = DocumentOf<'organisations'>;
export type User = DocumentOf<'users'>;
export type Device = DocumentOf<'devices'>;
export type PhoneLine = DocumentOf<'phone_lines'>;
export type Customer = DocumentOf<'customers'>;
export type PhoneContact = DocumentOf<'phone_contacts'>;
export type Conversation = DocumentOf<'conversations'>;
export type Message = DocumentOf<'messages'>;
export type Call = DocumentOf<'calls'>;
export type Visit = DocumentOf<'visits'>;
export type Board = DocumentOf<'boards'>;
export type Stage = DocumentOf<'stages'>;
export type Card = DocumentOf<'cards'>;
export type Note = DocumentOf<'notes'>;
export type Todo = DocumentOf<'todos'>;
export type HistoryEvent = DocumentOf<'history_events'>;
export type Review = DocumentOf<'reviews'>;
export type UserNotification = DocumentOf<'notifications'>;
export type TeamChat = DocumentOf<'team_chats'>;
export type TeamMessage = DocumentOf<'team_messages'>;

export interface DocumentReference {
  collection: CollectionName;
  id: string;
}

/** A document together with the collection that holds it. */
export interface CollectionDocument {
  collection: CollectionName;
  document: StoredDocument;
}

export function getCollection(name: CollectionName): CollectionDefinition {
  return COLLECTIONS[name];
}

export function getDocumentPath({ collection, id }: DocumentReference): string {
  return `${collection}/${id}`;
}

/** Validates `stored` and fills in defaults. Unknown fields, from a later release, are kept. */
export function parseDocument<Name extends CollectionName>(
  name: Name,
  stored: StoredDocument,
): DocumentOf<Name> {
  return { ...stored, ...getCollection(name).fields.parse(stored) } as DocumentOf<Name>;
}

/** Clears the content, and keeps the scope field so that the same readers see the deletion. */
export function createTombstone(name: CollectionName, stored: StoredDocument): StoredDocument {
  const scopeField = SCOPE_FIELDS[getCollection(name).scope];
  return { ...metadataSchema.parse(stored), [scopeField]: stored[scopeField], deleted: true };
}
