import type { Settings } from '@/functions/src/settings';
import { INBOUND_TEXT_PATH } from '@/functions/src/texting/webhookPaths';

export function formatWebhookUrls({ publicUrl }: Settings): string {
  return [
    'Webhooks to enter at the carrier (method POST):',
    `  Each number, incoming message:  ${publicUrl}${INBOUND_TEXT_PATH}`,
    `  Each number, incoming call:     ${publicUrl}/voice/incoming`,
    `  Each number, call status:       ${publicUrl}/voice/status`,
    `  The SIP domain, call:           ${publicUrl}/voice/sip`,
  ].join('\n');
}
