import fc from 'fast-check';
import { buildTestCompany } from '@/dev/seed/company';
import { sendMessage } from '@/domain/commands/texting/sendMessage';
import { UnreachableError } from '@/services/api/apiClient';
import { TestPhone } from '@/tests/support/TestPhone';

const NUMBERS = ['+13035550142', '+13035550143'];

const DELIVERIES = {
  normal: (handle) => handle(),
  duplicated: (handle) => handle().then(handle),
  acknowledgementLost: (handle) =>
    handle().then(() => Promise.reject(new UnreachableError('lost'))),
  requestLost: () => Promise.reject(new UnreachableError('lost')),
};

const stepArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant('text'), number: fc.constantFrom(...NUMBERS) }),
  },
  fc.record({ type: fc.constant('restart') }),
  fc.record({ type: fc.constant('connectivity'), isReachable: fc.boolean() }),
  // Everything here runs on microtasks, so this stops the outbox at an arbitrary point.
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant('progress'), microtaskCount: fc.nat(150) }),
  },
);

/** Runs the steps, lets the outbox finish, and returns the texts that were queued. */
async function runSchedule(phone: TestPhone, steps, deliveryNames: string[]) {
  const remainingDeliveries = [...deliveryNames];
  phone.backend.interceptRequest = (_name, _input, handle) =>
    DELIVERIES[remainingDeliveries.shift() ?? 'normal'](handle);
  const queuedTexts = [];
  for (const [index, step] of steps.entries()) {
    if (step.type === 'text') {
      const text = {
        line_id: phone.company.lines.main.id,
        number: step.number,
        body: `${step.number} ${index}`,
      };
      await phone.outbox.enqueue(sendMessage, text);
      queuedTexts.push(text);
    } else if (step.type === 'progress') {
      for (let count = 0; count < step.microtaskCount; count += 1) await Promise.resolve();
    } else {
      if (step.type === 'restart') await phone.restart();
      else phone.backend.isReachable = step.isReachable;
      void phone.outbox.flush();
    }
  }
  remainingDeliveries.length = 0;
  phone.backend.isReachable = true;
  await phone.outbox.flush();
  return queuedTexts;
}

function groupBodiesByNumber(texts: { body: string }[]) {
  return NUMBERS.map((number) =>
    texts.map((text) => text.body).filter((body) => body.startsWith(number)),
  );
}

test('no text is lost, duplicated or reordered over 1,000 schedules of faults', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 4, maxLength: 14 }),
    fc.array(fc.constantFrom(...Object.keys(DELIVERIES))),
    async (steps, deliveryNames) => {
      const company = buildTestCompany();
      const phone = new TestPhone(company, company.users.maya.id);
      await phone.launch();
      await phone.storeSeed();
      try {
        const expectedBodies = groupBodiesByNumber(await runSchedule(phone, steps, deliveryNames));

        expect(groupBodiesByNumber(phone.backend.list('messages'))).toEqual(expectedBodies);
        expect(await phone.list('messages')).toEqual(phone.backend.list('messages'));
      } finally {
        await phone.dispose();
      }
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 1000 });
}, 300_000);
