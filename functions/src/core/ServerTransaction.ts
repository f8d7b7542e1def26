import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { DocumentTransaction } from '@/domain/DocumentTransaction';
import type { CollectionName, FieldsOf, User } from '@/domain/documents';
import { FirestoreReader, buildQuery } from './FirestoreReader';
import { EFFECTS_COLLECTION, type Effect, type EffectRecord } from './effects';
import type { Server } from './server';

/**
 * A `DocumentTransaction` on Firestore. It also reaches private documents, which no client reads
 * and which have no sync metadata. A private document carries `org_id` so that it is deleted with
 * its organisation, or a `Date` in `expires_at` for Firestore's TTL policy.
 */
export class ServerTransaction extends DocumentTransaction {
  private readonly privateWritesByPath = new Map<string, object | null>();
  private readonly firestoreReader: FirestoreReader;
  private hookedWriteCount = 0;

  constructor(
    private readonly server: Server,
    private readonly transaction: Transaction,
    orgId: string,
    private readonly actor: User | null,
  ) {
    const reader = new FirestoreReader(server.firestore, transaction, orgId);
    super(reader, orgId, server.getNowMs());
    this.firestoreReader = reader;
  }

  /** For values that are unique across organisations. A concurrent matching write conflicts with it. */
  async existsInAnyOrganisation<Name extends CollectionName>(
    collection: Name,
    filters: Partial<FieldsOf<Name>>,
  ): Promise<boolean> {
    const query = buildQuery(this.server.firestore, collection, filters);
    return !(await this.transaction.get(query.limit(1))).empty;
  }

  async getPrivate<Data extends object>(collection: string, id: string): Promise<Data | null> {
    const path = `${collection}/${id}`;
    const data = this.privateWritesByPath.has(path)
      ? this.privateWritesByPath.get(path)
      : await this.firestoreReader.readPath(path);
    return (data ?? null) as Data | null;
  }

  setPrivate(collection: string, id: string, data: object): void {
    this.privateWritesByPath.set(`${collection}/${id}`, data);
  }

  deletePrivate(collection: string, id: string): void {
    this.privateWritesByPath.set(`${collection}/${id}`, null);
  }

  recordEffect<Payload extends z.ZodType>(
    effect: Pick<Effect<Payload>, 'name' | 'payload'>,
    payload: z.input<Payload>,
    delayMs = 0,
  ): void {
    const record: EffectRecord = {
      name: effect.name,
      org_id: this.orgId,
      payload,
      run_at: this.nowMs + delayMs,
      attempt_count: 0,
    };
    this.setPrivate(EFFECTS_COLLECTION, randomUUID(), record);
  }

  /** Runs the hooks of each write that has not had them yet, including the hooks' own writes. */
  async runWriteHooks(queuedDurationMs = 0): Promise<void> {
    const { server, actor } = this;
    const hooks = server.features.flatMap((feature) => feature.writeHooks ?? []);
    while (this.hookedWriteCount < this.writes.length) {
      const newWrites = this.writes.slice(this.hookedWriteCount);
      this.hookedWriteCount = this.writes.length;
      for (const write of newWrites) {
        for (const hook of hooks.filter(({ collection }) => collection === write.collection)) {
          await hook.run({ server, transaction: this, actor, queuedDurationMs }, write);
        }
      }
    }
  }

  /** Hands the buffered writes to Firestore, which requires every read to come first. */
  flushWrites(): void {
    for (const { collection, document } of this.getDocumentsToCommit(this.server.getNowMs())) {
      this.transaction.set(this.server.firestore.collection(collection).doc(document.id), document);
    }
    for (const [path, data] of this.privateWritesByPath) {
      if (data) this.transaction.set(this.server.firestore.doc(path), data);
      else this.transaction.delete(this.server.firestore.doc(path));
    }
  }
}
