import { deleteFile } from '@/domain/commands/files/deleteFile';
import type { Session } from '@/services/auth/session';
import type { UnsentFile } from './files.queries';

/** Stops the upload and removes the file, even if it reached the server in the meantime. */
export async function discardUnsentFile(
  { outbox, media }: Pick<Session, 'outbox' | 'media'>,
  file: UnsentFile,
): Promise<void> {
  await outbox.discard(file.id);
  await outbox.enqueue(deleteFile, { file_id: file.media.id });
  await media.deleteUnreferencedFiles();
}
