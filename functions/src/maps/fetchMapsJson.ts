import { SECOND_MS } from '@/domain/time';

/** Well below the app's own request timeout, so that the app gets an answer. */
const MAPS_TIMEOUT_MS = 4 * SECOND_MS;

/** Returns the JSON body whatever the status, as OSRM reports "no route" with HTTP 400. */
export async function fetchMapsJson(url: URL): Promise<{ status: number; body: unknown }> {
  const response = await fetch(url, { signal: AbortSignal.timeout(MAPS_TIMEOUT_MS) });
  return { status: response.status, body: await response.json() };
}
