import type { Page } from '@playwright/test';

const CHANNEL_PATH = '/google.firestore.v1.Firestore/Listen/channel';

/**
 * The Firestore emulator never expires the channel of a page that reloaded, closed or went offline,
 * and runs its listeners' queries on every write. This ends each such channel, as Firestore does.
 */
export function terminateAbandonedChannels(page: Page) {
  let channelUrl: URL | null = null;

  function terminateChannel() {
    if (!channelUrl) return;
    channelUrl.searchParams.set('TYPE', 'terminate');
    // The emulator may already have stopped.
    fetch(channelUrl, { method: 'POST' }).catch(() => undefined);
    channelUrl = null;
  }

  page.on('request', (request) => {
    const url = new URL(request.url());
    const sessionId = url.searchParams.get('SID');
    if (url.pathname !== CHANNEL_PATH || request.method() !== 'POST' || !sessionId) return;
    if (sessionId !== channelUrl?.searchParams.get('SID')) terminateChannel();
    channelUrl = url;
  });
  page.on('domcontentloaded', terminateChannel);
  page.on('close', terminateChannel);
}
