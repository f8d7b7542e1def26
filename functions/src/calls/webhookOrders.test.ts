import fc from 'fast-check';
import { getDevAddresses } from '@/dev/addresses';
import { createDevSettings } from '@/dev/functions/devSettings';
import { buildTestCompany } from '@/dev/seed/company';
import { InMemoryFirestore } from '@/tests/support/calls/InMemoryFirestore';
import { callsFeature } from './index';
import { requestTransfer } from './transfers';
import { createCallWebhooks, createEntryWebhooks } from './voiceWebhooks';
import { CALL_TOKEN_FIELD, carrierLegSchema } from './webhookFields';

const company = buildTestCompany();
const { maya, luis } = company.users;
company.lines.service.fallback_number = '+15125550177';
company.lines.service.missed_call_text = 'Sorry we missed you.';
for (const { id } of [maya, luis])
  company.seed.add('devices', { user_id: id, platform: 'android', token: id });
const seedDocuments = company.seed.takeDocuments();

/** The real webhook handlers and write hooks, for one incoming call. */
class SimulatedCall {
  readonly firestore = new InMemoryFirestore();
  readonly pushes = [];
  readonly server = {
    firestore: this.firestore,
    settings: createDevSettings(getDevAddresses('127.0.0.1', 0)),
    features: [callsFeature],
    getNowMs: () => Date.UTC(2027, 0, 12),
    pushSender: {
      send: async ({ payload }) => {
        this.pushes.push(payload);
        return { status: 'sent' };
      },
    },
  };
  readonly handlers = { ...createEntryWebhooks(this.server), ...createCallWebhooks(this.server) };

  constructor() {
    for (const { collection, document } of seedDocuments)
      this.firestore.dataByPath.set(`${collection}/${document.id}`, document);
  }

  get document() {
    return this.firestore.listDocuments('calls')[0];
  }

  postWebhook(path, fields = {}, attemptId?) {
    const leg = carrierLegSchema.parse({
      CallSid: 'CA1',
      From: '+15125550142',
      To: company.lines.service.number,
      ...fields,
    });
    return this.handlers[path](leg, { orgId: maya.org_id, callId: this.document?.id, attemptId });
  }

  findPush(user, attemptIndex) {
    return this.pushes.filter((push) => push.user_id === user.id)[attemptIndex];
  }

  answerAs(user, attemptIndex = 0) {
    return this.postWebhook('sip', {
      CallSid: `${user.id}-${attemptIndex}`,
      [CALL_TOKEN_FIELD]: this.findPush(user, attemptIndex)?.call_token,
    });
  }

  exitQueue(QueueResult, attemptIndex = 0) {
    return this.postWebhook(
      'queue-exit/:attemptId',
      { QueueResult },
      this.findPush(luis, attemptIndex)?.ring_attempt_id ?? 'none',
    );
  }

  transferToLuis() {
    if (this.document?.phase !== 'connected' || this.document.user_id !== maya.id) return;
    return requestTransfer(
      { server: this.server, actor: maya },
      { call_id: this.document.id, user_id: luis.id },
    );
  }
}

const EVENTS = {
  incoming: (call) => call.postWebhook('incoming'),
  hangUp: (call) => call.postWebhook('status', { CallStatus: 'completed' }),
  mayaAnswers: (call) => call.answerAs(maya),
  luisAnswers: (call) => call.answerAs(luis),
  queueHangUp: (call) => call.exitQueue('hangup'),
  queueLeave: (call) => call.exitQueue('leave'),
  bridgeEnds: (call) => call.exitQueue('bridged'),
  transfer: (call) => call.transferToLuis(),
  transferAnswered: (call) => call.answerAs(luis, 1),
  secondBridgeEnds: (call) => call.exitQueue('bridged', 1),
  fallbackAnswers: (call) => call.postWebhook('fallback-answered'),
  fallbackEnds: (call) => call.postWebhook('fallback-ended', { DialCallStatus: 'completed' }),
  fallbackTimesOut: (call) => call.postWebhook('fallback-ended', { DialCallStatus: 'no-answer' }),
  recordingEnds: (call) => call.postWebhook('recording-ended'),
};

const FLOWS = [
  ['incoming', 'queueHangUp', 'hangUp'],
  ['incoming', 'mayaAnswers', 'luisAnswers', 'bridgeEnds', 'hangUp'],
  ['incoming', 'mayaAnswers', 'queueHangUp', 'hangUp'],
  ['incoming', 'queueLeave', 'mayaAnswers', 'fallbackTimesOut', 'recordingEnds', 'hangUp'],
  ['incoming', 'queueLeave', 'fallbackAnswers', 'fallbackEnds', 'hangUp'],
  [
    'incoming',
    'mayaAnswers',
    'transfer',
    'bridgeEnds',
    'transferAnswered',
    'secondBridgeEnds',
    'hangUp',
  ],
];

/** Each event of a flow is delivered one to three times, and each delivery is delayed by some positions. */
const deliveryOrders = fc.constantFrom(...FLOWS).chain((flow) => {
  const delays = fc.array(fc.nat(flow.length + 1), { minLength: 1, maxLength: 3 });
  return fc
    .tuple(...flow.map(() => delays))
    .map((delaysByEvent) => sortDeliveries(flow, delaysByEvent));
});

/** Only the hang-up can overtake the first `incoming`, because every other URL is in a response. */
function sortDeliveries(flow: string[], delaysByEvent: number[][]) {
  const firstResponsePosition = Math.min(...delaysByEvent[0]);
  return flow
    .flatMap((name, index) =>
      delaysByEvent[index].map((delay) => ({
        name,
        position: Math.max(index + delay, name === 'hangUp' ? 0 : firstResponsePosition),
      })),
    )
    .sort((left, right) => left.position - right.position)
    .map((delivery) => delivery.name);
}

async function runOrder(order: string[]) {
  const call = new SimulatedCall();
  let wasActiveAfterEnd = false;
  for (const name of order) {
    const hadEnded = call.document?.phase === 'ended';
    const pushCount = call.pushes.length;
    const verbs = (await EVENTS[name](call)) ?? '';
    const isActive =
      call.pushes.length > pushCount ||
      call.document.phase !== 'ended' ||
      /Enqueue|Dial/.test(verbs);
    if (hadEnded && isActive) wasActiveAfterEnd = true;
  }
  return {
    order,
    wasActiveAfterEnd,
    calls: call.firestore.listDocuments('calls'),
    messageCount: call.firestore.listDocuments('messages').length,
  };
}

describe('in 1,000 orders of repeated and reordered webhooks', () => {
  const runs = [];

  beforeAll(async () => {
    for (const order of fc.sample(deliveryOrders, { seed: 20270112, numRuns: 1000 }))
      runs.push(await runOrder(order));
  }, 180_000);

  test('nothing rings or connects after the call has ended', () => {
    expect(runs.find((run) => run.wasActiveAfterEnd)).toBeUndefined();
  });

  test('each call leaves one history entry', () => {
    expect(runs.find((run) => run.calls.length !== 1)).toBeUndefined();
  });

  test('no call is left open', () => {
    expect(
      runs.find(({ calls: [call] }) => call.phase !== 'ended' || call.status === 'ringing'),
    ).toBeUndefined();
  });

  test('a caller who spoke to nobody is a missed call, with one automatic text', () => {
    const unansweredRuns = runs.filter(
      ({ order }) => order.includes('queueHangUp') || order.includes('fallbackTimesOut'),
    );

    expect(unansweredRuns.length).toBeGreaterThan(100);
    expect(
      unansweredRuns.find((run) => run.calls[0].status !== 'missed' || run.messageCount !== 1),
    ).toBeUndefined();
  });
});
