import fc from 'fast-check';
import { getMediaType, getSafeFileName, isViewableMedia, parseMime } from './mediaTypes';

const PROPERTY_OPTIONS = { seed: 20270108 };

test.each([
  ['Text/X-vCard; charset=utf-8', 'text/x-vcard'],
  ['image/jpg', 'image/jpeg'],
  ['', 'application/octet-stream'],
  ['image/png\r\nX-Header: 1', 'application/octet-stream'],
])('parseMime(%j) is %s', (contentType, expectedMime) => {
  expect(parseMime(contentType)).toBe(expectedMime);
});

test('parseMime returns a lowercase type and subtype for any text', () => {
  const contentTypes = fc.tuple(fc.string(), fc.string()).map((parts) => parts.join('/'));

  fc.assert(
    fc.property(contentTypes, (contentType) => {
      expect(parseMime(contentType)).toMatch(/^[a-z\d_.+-]+\/[a-z\d_.+-]+$/);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['image/heic', 'image'],
  ['video/quicktime', 'video'],
  ['audio/amr', 'audio'],
  ['image/svg+xml', 'document'],
  ['image/vnd.dwg', 'document'],
])('the media type of %s is %s', (mime, expectedType) => {
  expect(getMediaType(mime)).toBe(expectedType);
});

test.each([
  ['IMG_0042.HEIC', 'image/jpeg', 'IMG_0042.jpg'],
  ['Quote 3/4" line', 'application/pdf', 'Quote 3_4_ line.pdf'],
  ['Invoice 1.8.2027', 'application/pdf', 'Invoice 1.8.2027.pdf'],
  ['Peña’s parts.xlsx', 'application/octet-stream', 'Peña’s parts.xlsx'],
  ['clip.3gp', 'video/3gpp', 'clip.3gp'],
  ['plans.7z', 'application/x-7z-compressed', 'plans.7z'],
])('the safe file name of %j (%s) is %j', (name, mime, expectedName) => {
  expect(getSafeFileName({ name, mime })).toBe(expectedName);
});

test('a safe file name is one visible path segment of at most 255 bytes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), (name) => {
      const safeName = getSafeFileName({ name: `../${name}`, mime: 'application/pdf' });

      expect(safeName).toMatch(/^[^./\\][^/\\]*\.pdf$/);
      expect(Buffer.byteLength(safeName)).toBeLessThanOrEqual(255);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [undefined, true],
  ['copied', true],
  ['pending', false],
  ['failed', false],
])('isViewableMedia for a photo with copy_status %s is %s', (copy_status, expectedResult) => {
  expect(isViewableMedia({ type: 'image', copy_status })).toBe(expectedResult);
});
