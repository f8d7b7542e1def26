import type { OutboxItem } from '@/services/outbox/outbox.queries';

export const STATUS_APPEARANCES = {
  failed: { icon: 'alert-circle', tone: 'danger' },
  needsConfirmation: { icon: 'help-circle', tone: 'warning' },
  offline: { icon: 'time', tone: 'accent' },
  blocked: { icon: 'time', tone: 'accent' },
  retrying: { icon: 'refresh', tone: 'warning' },
  uploading: { icon: 'cloud-upload', tone: 'info' },
  sending: { icon: 'paper-plane', tone: 'info' },
} as const;

export function getDisplayStatus(
  item: OutboxItem,
  isOnline: boolean,
): keyof typeof STATUS_APPEARANCES {
  if (item.status === 'failed') return 'failed';
  if (item.status === 'needs_confirmation') return 'needsConfirmation';
  if (!isOnline) return 'offline';
  if (item.isBlocked) return 'blocked';
  if (item.attempt_count > 0) return 'retrying';
  return item.needs_upload ? 'uploading' : 'sending';
}
