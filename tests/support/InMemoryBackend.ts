import {
  DocumentTransaction,
  matchesFilters,
  type DocumentReader,
} from '@/domain/DocumentTransaction';
import { SCOPE_FIELDS, type StoredDocument } from '@/domain/collections/defineCollection';
import { getCommand } from '@/domain/commands/registry';
import {
  getCollection,
  getDocumentPath,
  type CollectionDocument,
  type CollectionName,
  type DocumentOf,
} from '@/domain/documents';
import { parseInput } from '@/domain/errors';
import { UnreachableError, getErrorCode, isSessionError } from '@/services/api/apiClient';
import type { Backend } from '@/services/backend';
import { Emitter } from '@/services/common/Emitter';
import { SerialQueue } from '@/services/common/SerialQueue';
import type { PageRequest, RemoteSource, SyncScope } from '@/services/sync/remoteSource';

/** Runs the real commands on documents in memory, without write hooks or rules. */
export class InMemoryBackend {
  isReachable = true;
  /** Wraps each request, so that a test can drop, repeat, fail or answer it. */
  interceptRequest = (_name: string, _input: unknown, handle: () => Promise<unknown>) => handle();
  /** The number of documents that pages and listeners have delivered. */
  readCount = 0;
  private readonly documentsByPath = new Map<string, CollectionDocument>();
  private readonly receiptsByClientId = new Map<string, CollectionDocument[]>();
  private readonly commits = new Emitter<CollectionDocument[]>();
  private readonly transactions = new SerialQueue();
  private lastCommitMs = 0;

  private readonly reader: DocumentReader = {
    readDocument: async (reference) =>
      this.documentsByPath.get(getDocumentPath(reference))?.document ?? null,
    readMatching: async (collection, filters) =>
      this.listStored(collection).filter((stored) => matchesFilters(stored, filters)),
  };

  constructor(readonly orgId: string) {}

  commit(documents: CollectionDocument[]) {
    for (const { collection, document } of documents) {
      this.documentsByPath.set(getDocumentPath({ collection, id: document.id }), {
        collection,
        document,
      });
    }
    if (this.isReachable) this.commits.emit(documents);
  }

  /** Writes as a teammate or a webhook would. */
  async runTransaction(work: (transaction: DocumentTransaction) => Promise<unknown>) {
    this.lastCommitMs = Math.max(Date.now(), this.lastCommitMs + 1);
    const transaction = new DocumentTransaction(this.reader, this.orgId, this.lastCommitMs);
    await work(transaction);
    const documents = transaction.getDocumentsToCommit(transaction.nowMs);
    this.commit(documents);
    return documents;
  }

  /** Returns the documents that are not deleted, in order of creation. */
  list<Name extends CollectionName>(collection: Name) {
    return this.listStored(collection).filter((stored) => !stored.deleted) as DocumentOf<Name>[];
  }

  connect(userId: string): Backend {
    const sessionErrors = new Emitter<string>();
    return {
      remote: this.createRemoteSource(),
      onSessionError: sessionErrors.subscribe,
      signIn: async () => {},
      signOut: async () => {},
      api: {
        send: async ({ name, output }, input) => {
          this.assertReachable();
          try {
            return output.parse(
              await this.interceptRequest(name, input, () =>
                this.handleRequest(userId, name, input),
              ),
            );
          } catch (error) {
            if (isSessionError(error)) sessionErrors.emit(getErrorCode(error));
            throw error;
          }
        },
      },
    };
  }

  private async handleRequest(userId: string, name: string, request) {
    if (name === 'getServerTime') return Date.now();
    if (name !== 'executeCommand')
      throw new UnreachableError(`InMemoryBackend does not serve ${name}`);
    return this.transactions.run(async () => {
      const command = getCommand(request.name);
      const documents =
        this.receiptsByClientId.get(request.client_id) ??
        (await this.runTransaction(async (transaction) => {
          const actor = await transaction.require('users', userId);
          await command.run(
            { transaction, actor, clientId: request.client_id },
            parseInput(command.input, request.input),
          );
        }));
      this.receiptsByClientId.set(request.client_id, documents);
      return documents;
    });
  }

  private createRemoteSource(): RemoteSource {
    const watchScope = (
      scope: SyncScope,
      onDocuments,
      isIncluded: (stored: StoredDocument) => boolean,
    ) => {
      const reportDocuments = () =>
        onDocuments(this.countReads(this.listScope(scope).filter(isIncluded)));
      reportDocuments();
      return this.commits.subscribe((documents) => {
        if (documents.some(({ collection }) => collection === scope.collection)) reportDocuments();
      });
    };
    return {
      fetchPage: async (scope, request) => this.getPage(scope, request),
      watchChanges: (scope, sinceMs, { onDocuments }) =>
        watchScope(scope, onDocuments, (stored) => stored.updated_at > sinceMs),
      watchAll: (scope, { onDocuments }) => watchScope(scope, onDocuments, () => true),
      resetConnection: async () => {},
    };
  }

  private getPage(scope: SyncScope, { order, after, filters = {}, limit }: PageRequest) {
    this.assertReachable();
    const [field, sign] =
      order === 'updated_ascending' ? (['updated_at', 1] as const) : (['created_at', -1] as const);
    const compareTo = (stored: StoredDocument, instantMs: number, id: string) =>
      sign * (stored[field] - instantMs || stored.id.localeCompare(id));
    const documents = this.listScope(scope)
      .filter(
        (stored) =>
          matchesFilters(stored, filters) &&
          compareTo(stored, after.instantMs, after.id ?? stored.id) > 0,
      )
      .sort((left, right) => compareTo(left, right[field], right.id))
      .slice(0, limit);
    return { documents: this.countReads(documents), hasMore: documents.length === limit };
  }

  private listStored(name: CollectionName) {
    return [...this.documentsByPath.values()]
      .filter(({ collection }) => collection === name)
      .map(({ document }) => document);
  }

  private listScope({ collection, scopeId }: SyncScope) {
    const scopeField = SCOPE_FIELDS[getCollection(collection).scope];
    return this.listStored(collection).filter((stored) =>
      [stored[scopeField]].flat().includes(scopeId),
    );
  }

  private countReads(documents: StoredDocument[]) {
    this.readCount += documents.length;
    return documents;
  }

  private assertReachable() {
    if (!this.isReachable) throw new UnreachableError('InMemoryBackend.isReachable is false');
  }
}
