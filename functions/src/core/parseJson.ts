/** Like `JSON.parse`, whose error quotes `text`. This error names only `source`, so it can be logged. */
export function parseJson(text: string, source: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new SyntaxError(`${source} is not valid JSON (${text.length} characters)`);
  }
}
