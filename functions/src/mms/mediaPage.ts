import type { Media } from '@/domain/collections/media';
import type { Message } from '@/domain/documents';
import { getPoster } from '@/domain/media/attachments';
import { getDocument } from '@/functions/src/core/documentReads';
import type { Server } from '@/functions/src/core/server';
import { html, type Html } from '@/functions/src/pages/html';
import type { Page } from '@/functions/src/pages/sendPage';

const SINGLE_FILE_TITLES = {
  image: 'We sent you a photo',
  video: 'We sent you a video',
  audio: 'We sent you a recording',
  document: 'We sent you a file',
};

export const EXPIRED_LINK_PAGE: Page = {
  status: 404,
  companyName: null,
  symbol: 'warning',
  title: 'This link no longer works',
  message: 'Reply to the text and ask us to send it again.',
};

/** The page on which a customer plays or opens the files of `message`. */
export async function buildMediaPage(
  server: Server,
  message: Message,
  linkUrl: string,
): Promise<Page> {
  const organisation = await getDocument(server, 'organisations', message.org_id);
  const onlyMedia = message.media.length === 1 ? message.media[0] : undefined;
  return {
    companyName: organisation?.name ?? null,
    title: onlyMedia
      ? SINGLE_FILE_TITLES[onlyMedia.type]
      : `We sent you ${message.media.length} files`,
    message: message.body,
    content: html`${message.media.map((media) => renderMedia(media, linkUrl))}`,
    mediaOrigins: [new URL(server.settings.storage.bucketUrl).origin],
  };
}

function renderMedia(media: Media, linkUrl: string): Html {
  const getFileUrl = ({ id }: Media): string => `${linkUrl}/files/${encodeURIComponent(id)}`;
  const url = getFileUrl(media);
  const poster = getPoster(media);
  switch (media.type) {
    case 'image':
      return html`<a href="${url}"><img src="${url}" alt="${media.name}" /></a>`;
    case 'video':
      return html`<video
        src="${url}"
        poster="${poster && getFileUrl(poster)}"
        preload="metadata"
        controls
        playsinline
      ></video>`;
    case 'audio':
      return html`<audio src="${url}" preload="metadata" controls></audio>`;
    case 'document':
      return html`<a class="button" href="${url}">Open ${media.name}</a>`;
  }
}
