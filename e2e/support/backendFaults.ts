import type { Route } from '@playwright/test';
import { readDevAddresses } from '@/dev/addresses';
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

/** Fails the phone's Firestore requests, until the returned function is called. */
export async function blockFirestore({ page }: Phone) {
  await page.route(
    (url) => url.port === String(ports.firestore),
    (route) => route.abort(),
  );
  return () => page.unrouteAll({ behavior: 'wait' });
}
