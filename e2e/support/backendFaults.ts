import type { Route } from '@playwright/test';
import { readDevAddresses } from '@/dev/addresses';
import { ObservableValue } from '@/services/common/ObservableValue';
import { waitForValue } from '@/services/common/waitForValue';
import type { Phone } from './Phone';

const { ports } = readDevAddresses();

/** Hands the phone's commands to `handleRoute`, until the returned function is called. */
export async function interceptCommands(
  { page }: Phone,
  handleRoute: (route: Route) => Promise<void>,
) {
  const isApiUrl = (url: URL) =>
    url.port === String(ports.functions) && url.pathname.endsWith('/api');
  await page.route(isApiUrl, (route) =>
    route.request().postDataJSON()?.data.name === 'executeCommand'
      ? handleRoute(route)
      : route.fallback(),
  );
  return () => page.unrouteAll({ behavior: 'wait' });
}

/** Responds as the api Function does when it meets an unexpected error. */
export function respondWithServerError(route: Route) {
  const details = { code: 'server_error', is_permanent: false };
  return route.fulfill({
    status: 500,
    json: { error: { status: 'INTERNAL', message: 'The request failed', details } },
  });
}

/** Responds as the api Function does when it refuses a command. */
export function respondWithRefusal(route: Route) {
  const details = { code: 'opted_out', is_permanent: true };
  return route.fulfill({
    status: 400,
    json: { error: { status: 'FAILED_PRECONDITION', message: 'The command was refused', details } },
  });
}

/** Delays the phone's Firestore requests until the returned function is called. */
export async function stallFirestore({ page }: Phone) {
  const isStalled = new ObservableValue(true);
  await page.route(
    (url) => url.port === String(ports.firestore),
    async (route) => {
      await waitForValue(isStalled, (value) => !value);
      await route.fallback();
    },
  );
  return () => isStalled.set(false);
}
