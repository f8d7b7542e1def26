import type { User } from '@/domain/documents';
import { completeUpload, startUpload } from '@/domain/requests/media';
import type { TestServer } from '@/tests/support/testServer';
import { buildAttachment } from './mediaFixtures';

/** Starts an upload and sends `content`, without completing it. */
export async function stageUpload(backend: TestServer, user: User, content: Buffer, mime: string) {
  const attachment = buildAttachment(content, mime);
  const { upload_url: uploadUrl } = await backend.request(user, startUpload, attachment);
  await fetch(uploadUrl, { method: 'PUT', body: content });
  return { attachment, uploadUrl };
}

export async function uploadFile(backend: TestServer, user: User, content: Buffer, mime: string) {
  const { attachment } = await stageUpload(backend, user, content, mime);
  await backend.request(user, completeUpload, attachment);
  return attachment;
}
