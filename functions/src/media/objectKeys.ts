/** Upload URLs write only here, never to `mediaKey`, so they cannot replace a verified object. */
export function getStagingKey(mediaKey: string): string {
  return `${mediaKey}.upload`;
}

/** The reduced copy of a photo that the carrier fetches. */
export function getMmsCopyKey(mediaKey: string): string {
  return `${mediaKey}.mms`;
}
