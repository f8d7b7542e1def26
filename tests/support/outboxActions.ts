import { sendMessage } from '@/domain/commands/texting/sendMessage';
import type { TestPhone } from './TestPhone';

export function enqueueText(phone: TestPhone, body: string, fields = {}) {
  return phone.outbox.enqueue(sendMessage, {
    line_id: phone.company.lines.main.id,
    number: '+13035550142',
    body,
    ...fields,
  });
}

export async function flushOnline(phone: TestPhone, flushCount = 1) {
  await phone.outbox.flush();
  phone.backend.isReachable = true;
  for (let index = 0; index < flushCount; index += 1) await phone.outbox.flush();
}
