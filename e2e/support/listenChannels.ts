import type { Page } from '@playwright/test';

const CHANNEL_PATH = '/google.firestore.v1.Firestore/Listen/channel';

/** One WebChannel session of the Firestore SDK. A target is one listener's query. */
interface Channel {
  url: URL;
  messageCount: number;
  targetIds: Set<number>;
}

/**
 * The Firestore emulator keeps the listeners of a page that reloaded, closed or went offline, even
 * once their channel is closed, and runs their queries on every write. This removes them.
 */
export function removeAbandonedListeners(page: Page) {
  let channel: Channel | null = null;

  function releaseChannel() {
    // The emulator may already have stopped.
    if (channel) removeTargets(channel).catch(() => undefined);
    channel = null;
  }

  page.on('response', (response) => {
    const url = new URL(response.url());
    if (url.pathname !== CHANNEL_PATH) return;
    const fields = new URLSearchParams(response.request().postData() ?? '');
    if (!fields.has('ofs')) return;
    // Only the request that opens a channel has no session id.
    if (!url.searchParams.has('SID')) releaseChannel();
    channel = {
      url,
      messageCount: Number(fields.get('ofs')) + Number(fields.get('count')),
      targetIds: applyMessages(channel?.targetIds ?? new Set(), fields),
    };
  });
  page.on('domcontentloaded', releaseChannel);
  page.on('close', releaseChannel);
}

function applyMessages(targetIds: Set<number>, fields: URLSearchParams) {
  for (const [name, value] of fields) {
    if (!name.endsWith('__data__')) continue;
    const { addTarget, removeTarget } = JSON.parse(value);
    if (addTarget) targetIds.add(addTarget.targetId);
    else targetIds.delete(removeTarget);
  }
  return targetIds;
}

function removeTargets({ url, messageCount, targetIds }: Channel) {
  const database = url.searchParams.get('database');
  const body = new URLSearchParams({ count: String(targetIds.size), ofs: String(messageCount) });
  for (const [index, removeTarget] of [...targetIds].entries()) {
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget }));
  }
  url.searchParams.set('RID', String(Number(url.searchParams.get('RID')) + 1));
  return fetch(url, { method: 'POST', body });
}
