export const MARKUP_TEXT = '"></textarea><script>alert(1)</script>';

/** Gets the page at `url`, or posts `fields` to it as a browser does. */
export async function fetchPage(url: string, fields?: Record<string, string>) {
  const response = await fetch(
    url,
    fields && { method: 'POST', body: new URLSearchParams(fields) },
  );
  return { status: response.status, markup: await response.text() };
}
