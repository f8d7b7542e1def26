import { addCustomer, buildTestCompany } from '@/dev/seed/company';
import { addCallNote } from '@/domain/commands/calls/addCallNote';
import { markCallReturned } from '@/domain/commands/calls/markCallReturned';
import { recordFailedCall } from '@/domain/commands/calls/recordFailedCall';
import { DAY_MS } from '@/domain/time';
import { createTestPhone } from '@/tests/support/createTestPhone';
import { waitUntil } from '@/tests/support/waitUntil';
import { lineTeammatesQuery } from './callScreen.queries';
import { callHistoryQuery, unreturnedCallCountQuery } from './calls.queries';

let company;

beforeEach(() => {
  company = buildTestCompany();
});

function addCall(id, fields = {}) {
  company.seed.add('calls', {
    id,
    line_id: company.lines.service.id,
    direction: 'in',
    status: 'missed',
    started_at: 1,
    ...fields,
  });
}

async function listHistory(phone, filter = 'all') {
  const { entries } = await phone.runQuery(callHistoryQuery, {
    lineIds: [company.lines.service.id],
    filter,
    limit: 50,
  });
  return entries;
}

test('the Missed filter lists the line’s missed calls and voicemails, newest first', async () => {
  addCall('missed');
  addCall('voicemail', { status: 'voicemail', started_at: 2 });
  addCall('answered', { status: 'answered' });
  addCall('unanswered', { direction: 'out', status: 'unanswered' });
  addCall('otherLine', { line_id: company.lines.main.id });

  const entries = await listHistory(await createTestPhone(company), 'missed');

  expect(entries.map((entry) => entry.id)).toEqual(['voicemail', 'missed']);
});

test('an older call is listed only once every line has been loaded that far back', async () => {
  const phone = await createTestPhone(company);
  const lineIds = [company.lines.service.id, company.lines.main.id];
  const instantMs = Date.now() - 90 * DAY_MS;
  addCall('old', { started_at: instantMs, created_at: instantMs, updated_at: instantMs });
  phone.backend.commit(company.seed.takeDocuments());
  await phone.sync.start();
  await waitUntil(() => phone.sync.status.get().state === 'live');

  const entryCounts = [];
  for (const scopeId of lineIds) {
    await phone.sync.loadOlderPage({ collection: 'calls', scopeId, filters: {} });
    const { entries } = await phone.runQuery(callHistoryQuery, {
      lineIds,
      filter: 'all',
      limit: 50,
    });
    entryCounts.push(entries.length);
  }

  expect(entryCounts).toEqual([0, 1]);
});

test('marking a call as returned takes it out of the count', async () => {
  addCall('first');
  addCall('second');
  const phone = await createTestPhone(company);

  await phone.outbox.enqueue(markCallReturned, { call_id: 'first' });

  expect(await phone.runQuery(unreturnedCallCountQuery, { lineId: null })).toBe(1);
});

test('a failed call is in the history at once, with its customer', async () => {
  const dana = addCustomer(company.seed, { name: 'Dana Whitfield', phone: '+15125550142' });
  const phone = await createTestPhone(company);

  await phone.outbox.enqueue(recordFailedCall, {
    call_id: 'call1',
    line_id: company.lines.service.id,
    number: dana.phone,
    direction: 'out',
    started_at: 1,
  });

  expect(await listHistory(phone)).toMatchObject([
    { call: { status: 'failed' }, customer: { id: dana.id } },
  ]);
});

test('a failed answer does not overwrite a teammate’s answer', async () => {
  addCall('call1', { status: 'answered', user_id: company.users.luis.id });
  const phone = await createTestPhone(company);

  await phone.outbox.enqueue(recordFailedCall, {
    call_id: 'call1',
    ring_attempt_id: 'attempt1',
    line_id: company.lines.service.id,
    number: null,
    direction: 'in',
    started_at: 1,
  });

  expect(await phone.list('calls')).toMatchObject([
    { status: 'answered', user_id: company.users.luis.id },
  ]);
});

test('a second call note is added to the first', async () => {
  addCall('call1', { note: 'Leak in the garage.' });
  const phone = await createTestPhone(company);

  await phone.outbox.enqueue(addCallNote, { call_id: 'call1', note: 'Gate code 4471.' });

  expect(await phone.list('calls')).toMatchObject([
    { note: 'Leak in the garage.\nGate code 4471.' },
  ]);
});

test('a call keeps its note when the chosen card has been deleted', async () => {
  addCall('call1');
  const phone = await createTestPhone(company);

  await phone.outbox.enqueue(addCallNote, {
    call_id: 'call1',
    card_id: 'deleted',
    note: 'Gate code 4471.',
  });

  expect(await phone.list('calls')).toMatchObject([{ note: 'Gate code 4471.' }]);
});

test('transfer targets are the other members of the line', async () => {
  const phone = await createTestPhone(company);

  expect(await phone.runQuery(lineTeammatesQuery, company.lines.main.id)).toMatchObject([
    { name: 'Grace Kim' },
  ]);
});
