import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@/domain/time';
import { CustomerLeg } from './CustomerLeg';
import type { Exchange } from './Exchange';
import type { Leg } from './Leg';
import { SipLeg } from './SipLeg';
import { fetchVerbs, type Verb } from './verbs';

/** `<Dial><Number>`: rings the page that has the number, and returns the fields for `action`. */
export async function dialNumber(
  exchange: Exchange,
  caller: Leg,
  dial: Verb,
  number: Verb,
): Promise<Record<string, string>> {
  const phone = [...exchange.phones].findLast((candidate) => candidate.number === number.text);
  if (phone?.isBusy) return { DialCallStatus: 'busy' };
  const callee = phone?.ring(dial.attributes.callerId ?? caller.from);
  if (caller instanceof SipLeg) caller.reportRinging();

  const status = await Promise.race([
    caller.ended.then(() => 'canceled'),
    sleep(Number(dial.attributes.timeout) * SECOND_MS, 'no-answer', { ref: false }),
    ...(callee
      ? [callee.ended.then(() => 'busy'), once(callee, 'accept').then(() => 'completed')]
      : []),
  ]);
  if (!callee || status !== 'completed') {
    callee?.end();
    return { DialCallStatus: status };
  }

  const answeredAtMs = Date.now();
  exchange.dialedLegsById.set(callee.id, callee);
  fetchVerbs(exchange.settings, number.attributes.statusCallback ?? '', callee).catch(
    console.error,
  );
  await Promise.race([bridgeLegs(caller, callee), once(callee, 'redirect')]);
  exchange.dialedLegsById.delete(callee.id);

  if (callee.redirectUrl) void exchange.runCall(callee, callee.redirectUrl);
  else callee.end();
  return {
    DialCallStatus: status,
    DialCallDuration: String(Math.round((Date.now() - answeredAtMs) / SECOND_MS)),
  };
}

/** Two customer pages, as with a fallback number, are connected without audio. */
async function bridgeLegs(caller: Leg, callee: CustomerLeg): Promise<void> {
  if (caller instanceof SipLeg) return caller.bridge(callee);
  if (caller instanceof CustomerLeg) caller.showStatus('connected');
  callee.showStatus('connected');
  await Promise.race([caller.ended, callee.ended]);
}
