import type { Attachment } from '@/domain/collections/media';
import { DomainError } from '@/domain/errors';
import type { ApiClient } from '@/services/api/apiClient';
import type { Account } from '@/services/auth/account';
import type { Devices } from '@/services/devices';
import type { LocalStore } from '@/services/store/LocalStore';

export interface MediaDependencies {
  account: Account;
  store: LocalStore;
  api: ApiClient;
  devices: Devices;
}

export interface MediaService {
  uploadAttachments(attachments: Attachment[]): Promise<void>;
  /** Removes the files that no stored document, draft or outbox entry refers to. */
  deleteUnreferencedFiles(): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

export function createMediaService({ account }: MediaDependencies): MediaService {
  return {
    uploadAttachments: () =>
      Promise.reject(new DomainError('unsupported', `User ${account.userId} has no media storage`)),
    deleteUnreferencedFiles: () => Promise.resolve(),
    deleteAllFiles: () => Promise.resolve(),
  };
}
