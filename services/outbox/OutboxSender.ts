import type { Attachment } from '@/domain/collections/media';
import { getCommand } from '@/domain/commands/registry';
import { COLLECTION_NAMES } from '@/domain/documents';
import { executeCommand } from '@/domain/requests/sync';
import type { ApiClient } from '@/services/api/apiClient';
import type { Account } from '@/services/auth/account';
import { BackoffTimer } from '@/services/common/BackoffTimer';
import { SerialQueue } from '@/services/common/SerialQueue';
import type { Clock } from '@/services/common/ServerClock';
import { logError } from '@/services/common/logError';
import type { LocalStore } from '@/services/store/LocalStore';
import { isEntryBlocked, listReleasedPaths } from './entryDependencies';
import {
  deleteEntry,
  listEntries,
  listEntryAttachments,
  updateEntry,
  type OutboxEntry,
} from './outboxEntries';
import { reapplyDependentEntries } from './reapplyDependentEntries';
import { getChangesAfterFailure, isConfirmationDue, isConnectionError } from './retryPolicy';

const MAX_RETRY_DELAY_MS = 8000;

export interface OutboxSenderDependencies {
  account: Account;
  store: LocalStore;
  api: ApiClient;
  clock: Clock;
  hasNetworkLink(): boolean;
  /** Must be safe to repeat, and rejects with the same error types as `ApiClient.send`. */
  uploadAttachments(attachments: Attachment[]): Promise<void>;
}

/** Delivers outbox entries one at a time, in creation order. Uploads run beside the sending. */
export class OutboxSender {
  private readonly passes = new SerialQueue();
  private readonly uploadsByClientId = new Map<string, Promise<void>>();
  /** Entries whose last attempt failed, and that wait for the retry timer. */
  private readonly deferredClientIds = new Set<string>();
  private readonly retryTimer = new BackoffTimer(MAX_RETRY_DELAY_MS, () => void this.flush());
  private queuedPass: Promise<void> | null = null;
  private isStopped = false;

  constructor(private readonly dependencies: OutboxSenderDependencies) {}

  /** Attempts every sendable entry now, and resolves when nothing more can be sent. Never rejects. */
  async flush(): Promise<void> {
    this.deferredClientIds.clear();
    await this.requestPass();
    while (this.uploadsByClientId.size > 0) {
      await Promise.race(this.uploadsByClientId.values());
      await this.requestPass();
    }
    await this.queuedPass;
  }

  /** Like `flush`, but leaves deferred entries to the retry timer and does not wait for uploads. */
  requestPass(): Promise<void> {
    this.queuedPass ??= this.passes.run(async () => {
      this.queuedPass = null;
      try {
        await this.processEntries();
      } catch (error) {
        if (!isConnectionError(error) && !this.isStopped) logError(error);
        this.scheduleRetry();
      }
    });
    return this.queuedPass;
  }

  stop(): void {
    this.isStopped = true;
    this.retryTimer.reset();
  }

  private async processEntries(): Promise<void> {
    const { store, clock, hasNetworkLink } = this.dependencies;
    while (!this.isStopped) {
      const entry = await this.findNextEntry();
      if (!entry || this.isStopped) return;
      if (isConfirmationDue(entry, clock.getNowMs())) {
        await this.requestConfirmation(entry);
      } else if (entry.needs_upload) {
        this.uploadsByClientId.set(entry.client_id, this.uploadEntry(entry));
      } else if (!entry.is_possibly_sent && hasNetworkLink()) {
        await store.write((writer) =>
          updateEntry(writer, entry.client_id, { is_possibly_sent: true }),
        );
      } else {
        await this.sendEntry(entry);
      }
    }
  }

  /** An entry that is due for confirmation comes first, so that the user is asked even while offline. */
  private async findNextEntry(): Promise<OutboxEntry | undefined> {
    const { store, clock } = this.dependencies;
    const entries = await store.read(listEntries);
    const overdueEntry = entries.find(
      (entry) => entry.status === 'pending' && isConfirmationDue(entry, clock.getNowMs()),
    );
    if (overdueEntry) return overdueEntry;
    return entries.find(
      (entry, index) =>
        entry.status === 'pending' &&
        !this.deferredClientIds.has(entry.client_id) &&
        !this.uploadsByClientId.has(entry.client_id) &&
        !isEntryBlocked(entry, index, entries),
    );
  }

  private requestConfirmation(entry: OutboxEntry): Promise<void> {
    const { store, account } = this.dependencies;
    return store.write(async (writer) => {
      await updateEntry(writer, entry.client_id, { status: 'needs_confirmation' });
      await reapplyDependentEntries(writer, account, entry.created_paths);
    });
  }

  private async sendEntry(entry: OutboxEntry): Promise<void> {
    const { api, store, clock } = this.dependencies;
    const { client_id, name, input } = entry;
    // The clock may have been set back since the entry was queued.
    const queued_duration_ms = Math.max(0, clock.getNowMs() - entry.created_at);
    let results;
    try {
      results = await api.send(executeCommand, { client_id, name, input, queued_duration_ms });
    } catch (error) {
      if (isConnectionError(error)) throw error;
      return this.recordFailure(entry, error);
    }
    await store.write(async (writer) => {
      for (const collection of COLLECTION_NAMES) {
        const documents = results
          .filter((result) => result.collection === collection)
          .map((result) => result.document);
        await writer.storeServerDocuments(collection, documents);
      }
      await deleteEntry(writer, client_id);
    });
    if (this.deferredClientIds.size === 0) this.retryTimer.reset();
  }

  private async uploadEntry(entry: OutboxEntry): Promise<void> {
    const { store, uploadAttachments } = this.dependencies;
    try {
      await uploadAttachments(listEntryAttachments(entry));
      await store.write((writer) => updateEntry(writer, entry.client_id, { needs_upload: false }));
    } catch (error) {
      await this.recordFailure(entry, error).catch(logError);
    }
    this.uploadsByClientId.delete(entry.client_id);
    void this.requestPass();
  }

  private async recordFailure(entry: OutboxEntry, error: unknown): Promise<void> {
    this.deferredClientIds.add(entry.client_id);
    this.scheduleRetry();
    if (isConnectionError(error) || this.isStopped) return;
    const { store, account } = this.dependencies;
    const changes = getChangesAfterFailure(entry, error);
    await store.write(async (writer) => {
      await updateEntry(writer, entry.client_id, changes);
      if (changes.status !== 'failed') return;
      if (getCommand(entry.name).isAutomatic) await deleteEntry(writer, entry.client_id);
      await reapplyDependentEntries(writer, account, listReleasedPaths(entry));
    });
  }

  private scheduleRetry(): void {
    if (!this.isStopped) this.retryTimer.schedule();
  }
}
