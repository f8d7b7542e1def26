/** Returns `text` on one line, cut to `maxLength` code points including the ellipsis. */
export function createExcerpt(text: string, maxLength: number): string {
  const codePoints = [...text.replace(/\s+/g, ' ').trim()];
  if (codePoints.length <= maxLength) return codePoints.join('');
  return `${codePoints.slice(0, maxLength - 1).join('')}…`;
}
