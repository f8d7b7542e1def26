export const QUOTE_FORM_PATH = '/quote';

/** `serverUrl` is the address of the `http` Function, including its path prefix. */
export function getQuoteFormUrl(serverUrl: string, orgId: string): string {
  return `${serverUrl}${QUOTE_FORM_PATH}/${encodeURIComponent(orgId)}`;
}
