import { getPhoneContactId } from '@/domain/collections/customers';
import { DAY_MS } from '@/domain/time';
import { CALLER_NUMBER, VoiceCarrier } from '@/tests/support/calls/VoiceCarrier';
import { setUpTestServer } from '@/tests/support/testServer';

const backend = setUpTestServer();
const carrier = new VoiceCarrier(backend);

describe('the fallback number', () => {
  beforeEach(() => carrier.configureLine({ fallback_number: '+15125550177' }));

  test('is tried after the members, and before voicemail', async () => {
    await carrier.addDevices(backend.company.users.maya);

    const dial = await carrier.finishVerb(await carrier.startCall(), { QueueResult: 'leave' });

    expect(dial.children[0].text).toBe('+15125550177');
    expect((await carrier.finishVerb(dial, { DialCallStatus: 'no-answer' })).name).toBe('Say');
  });

  test('can answer, and then nobody is told of a missed call', async () => {
    await carrier.finishVerb(await carrier.startCall(), {
      DialCallStatus: 'completed',
      DialCallDuration: '40',
    });

    expect(await carrier.getCall()).toMatchObject({ status: 'answered', duration_s: 40 });
    expect(await backend.list('notifications')).toEqual([]);
  });

  test('is skipped for a call that another line forwarded', async () => {
    expect((await carrier.startCall({ From: backend.company.lines.main.number })).name).toBe('Say');
  });
});

describe('a missed call', () => {
  test('notifies each member of the line once', async () => {
    await carrier.missCall();
    await carrier.hangUp();

    expect(await backend.list('notifications')).toMatchObject(
      Array(4).fill({ kind: 'missed_call', title: '(512) 555-0142' }),
    );
  });

  test('texts nobody by default', async () => {
    await carrier.missCall();
    await carrier.hangUp();

    expect(await backend.list('messages')).toEqual([]);
  });

  test('texts a caller at most once a day', async () => {
    await carrier.configureLine({ missed_call_text: 'Sorry we missed you.' });

    await carrier.missCall({ CallSid: 'CA1' });
    await carrier.missCall({ CallSid: 'CA2' });
    expect(await backend.list('messages')).toHaveLength(1);

    backend.advanceClock(DAY_MS);
    await carrier.missCall({ CallSid: 'CA3' });
    expect(await backend.list('messages')).toHaveLength(2);
  });

  test('does not text a caller who opted out', async () => {
    const { seed, organisation } = backend.company;
    seed.add('phone_contacts', {
      id: getPhoneContactId(organisation.id, CALLER_NUMBER),
      number: CALLER_NUMBER,
      opted_out: true,
    });
    await backend.writeSeed();
    await carrier.configureLine({ missed_call_text: 'Sorry we missed you.' });

    await carrier.missCall();

    expect(await backend.list('messages')).toEqual([]);
  });

  test('is not returned by the automatic text', async () => {
    await carrier.configureLine({ missed_call_text: 'Sorry we missed you.' });

    await carrier.missCall();

    expect((await carrier.getCall()).returned_at).toBeNull();
  });
});
