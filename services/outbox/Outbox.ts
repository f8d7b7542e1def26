import type { z } from 'zod';
import type { Command } from '@/domain/commands/defineCommand';
import { OutboxSender, type OutboxSenderDependencies } from './OutboxSender';
import { applyCommandLocally } from './applyCommandLocally';
import {
  deleteEntry,
  getEntry,
  listEntryAttachments,
  updateEntry,
  type OutboxEntry,
} from './outboxEntries';
import { reapplyDependentEntries } from './reapplyDependentEntries';

export interface OutboxDependencies extends OutboxSenderDependencies {
  createId(): string;
}

/** The durable queue through which every user action reaches the server. */
export class Outbox {
  private readonly sender: OutboxSender;

  constructor(private readonly dependencies: OutboxDependencies) {
    this.sender = new OutboxSender(dependencies);
  }

  /**
   * Applies the command locally and queues it, in one transaction. Resolves with its `client_id`
   * once it is on disk, and rejects with a `DomainError` if the handler refuses the input.
   */
  async enqueue<Input extends z.ZodType>(
    command: Command<Input>,
    input: z.input<Input>,
    clientId: string = this.dependencies.createId(),
  ): Promise<string> {
    const { store, account, clock, hasNetworkLink } = this.dependencies;
    await store.write((writer) =>
      applyCommandLocally(writer, {
        command,
        input,
        account,
        clientId,
        nowMs: clock.getNowMs(),
        hasNetworkLink: hasNetworkLink(),
      }),
    );
    void this.sender.requestPass();
    return clientId;
  }

  /** Queues a failed entry again, or confirms one that waited too long. */
  async retry(clientId: string): Promise<void> {
    const { store, account, clock } = this.dependencies;
    await store.write(async (writer) => {
      const entry = await getEntry(writer, clientId);
      if (!entry) return;
      await updateEntry(writer, clientId, {
        status: 'pending',
        attempt_count: 0,
        error_code: null,
        confirmed_at: clock.getNowMs(),
        // The server deletes an upload that stays unused, so it is checked again.
        needs_upload: listEntryAttachments(entry).length > 0,
      });
      if (entry.status !== 'pending')
        await reapplyDependentEntries(writer, account, entry.created_paths);
    });
    void this.sender.flush();
  }

  /**
   * Removes an entry and its patches. It cannot recall a request that has already left the phone.
   * Resolves with the entry, or with null if it is no longer queued.
   */
  async discard(clientId: string): Promise<OutboxEntry | null> {
    const { store, account } = this.dependencies;
    const discardedEntry = await store.write(async (writer) => {
      const entry = await getEntry(writer, clientId);
      if (!entry) return null;
      await deleteEntry(writer, clientId);
      await reapplyDependentEntries(writer, account, entry.created_paths);
      return entry;
    });
    void this.sender.requestPass();
    return discardedEntry;
  }

  flush(): Promise<void> {
    return this.sender.flush();
  }

  stop(): void {
    this.sender.stop();
  }
}
