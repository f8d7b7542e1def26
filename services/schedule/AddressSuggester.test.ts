import { UnreachableError } from '@/services/api/apiClient';
import { AddressSuggester, THROTTLE_INTERVAL_MS } from './AddressSuggester';

let requests, suggester;
beforeEach(() => {
  jest.useFakeTimers();
  requests = [];
  suggester = new AddressSuggester({
    send: (_request, { text }) =>
      new Promise((resolve, reject) =>
        requests.push({ text, respond: () => resolve([{ address: text }]), reject }),
      ),
  });
});
afterEach(() => jest.useRealTimers());

async function typeText(text: string, delayMs = THROTTLE_INTERVAL_MS) {
  suggester.setQuery({ text, focus: null });
  await jest.advanceTimersByTimeAsync(delayMs);
}

async function getSuggestions() {
  await jest.runAllTimersAsync();
  return suggester.suggestions.get();
}

test('a second of fast typing sends two requests, each with the latest text', async () => {
  for (let length = 3; length < 13; length += 1)
    await typeText('310 Juniper Ridge'.slice(0, length), 100);

  expect(requests.map(({ text }) => text)).toEqual(['310 Jun', '310 Juniper ']);
});

test('fewer than three characters send no request', async () => {
  await typeText('31 ');

  expect(requests).toEqual([]);
});

test('a response that arrives after a newer one is discarded', async () => {
  await typeText('older');
  await typeText('newer');

  requests[1].respond();
  requests[0].respond();

  expect((await getSuggestions()).matches).toEqual([{ address: 'newer' }]);
});

test('a response that arrives after a suggestion was picked is discarded', async () => {
  await typeText('310 Jun');

  suggester.clearSuggestions();
  requests[0].respond();

  expect((await getSuggestions()).matches).toEqual([]);
});

test('a request that fails is reported without matches', async () => {
  await typeText('310 Jun');

  requests[0].reject(new UnreachableError());

  expect(await getSuggestions()).toEqual({ status: 'failed', matches: [] });
});
