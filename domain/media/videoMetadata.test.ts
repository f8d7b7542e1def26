import fc from 'fast-check';
import { copyWithoutMetadata } from '@/tests/support/media/copyWithoutMetadata';
import { listMetadataOverwrites } from './videoMetadata';

const LOCATION = Buffer.from('+30.2672-097.7431/');
const XMP_UUID = Buffer.from('be7acfcb97a942e89c71999491e3afac', 'hex');

function encodeBox(type: string, ...contents: Uint8Array[]) {
  const box = Buffer.concat([Buffer.alloc(4), Buffer.from(type), ...contents]);
  box.writeUInt32BE(box.length);
  return box;
}

function encodeLargeBox(type: string, ...contents: Uint8Array[]) {
  const box = encodeBox(type, Buffer.alloc(8), ...contents);
  box.writeUInt32BE(1);
  box.writeBigUInt64BE(BigInt(box.length), 8);
  return box;
}

// Each box arbitrary yields the `input` bytes, and the bytes that are `expected` in their place.
const encoderArbitrary = fc.constantFrom(encodeBox, encodeLargeBox);

const metadataBoxArbitrary = fc
  .tuple(encoderArbitrary, fc.constantFrom(['udta'], ['meta'], ['uuid', XMP_UUID]), fc.uint8Array())
  .map(([encode, header, content]) => {
    const input = encode(...header, content);
    return { input, expected: encodeBox('free', Buffer.alloc(input.length - 8)) };
  });

const otherBoxArbitrary = fc
  .tuple(
    encoderArbitrary,
    fc.constantFrom('ftyp', 'mdat', 'mdia', 'tkhd', 'uuid'),
    fc.oneof(fc.uint8Array({ maxLength: 40 }), fc.constant(encodeBox('udta', LOCATION))),
  )
  .map(([encode, type, content]) => ({
    input: encode(type, content),
    expected: encode(type, content),
  }));

function createBoxListArbitrary(...containerArbitraries) {
  return fc
    .array(fc.oneof(metadataBoxArbitrary, otherBoxArbitrary, ...containerArbitraries), {
      maxLength: 5,
    })
    .map((boxes) => ({
      input: Buffer.concat(boxes.map(({ input }) => input)),
      expected: Buffer.concat(boxes.map(({ expected }) => expected)),
    }));
}

function createContainerArbitrary(type: string, ...containerArbitraries) {
  return fc
    .tuple(encoderArbitrary, createBoxListArbitrary(...containerArbitraries))
    .map(([encode, { input, expected }]) => ({
      input: encode(type, input),
      expected: encode(type, expected),
    }));
}

const fileArbitrary = createBoxListArbitrary(
  createContainerArbitrary('moov', createContainerArbitrary('trak')),
);

test('exactly the metadata boxes become zero-filled free boxes', async () => {
  await fc.assert(
    fc.asyncProperty(fileArbitrary, async ({ input, expected }) => {
      expect((await copyWithoutMetadata(input)).toString('hex')).toBe(expected.toString('hex'));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a corrupt or truncated file keeps its size', async () => {
  await fc.assert(
    fc.asyncProperty(
      fileArbitrary,
      fc.nat(),
      fc.nat(255),
      fc.nat(),
      async ({ input }, index, value, length) => {
        const bytes = Buffer.from(input.subarray(0, length % (input.length + 1)));
        bytes[index % bytes.length] = value;
        expect(await copyWithoutMetadata(bytes)).toHaveLength(bytes.length);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('the location is removed from a last box whose size field is 0', async () => {
  const video = encodeBox('moov', encodeBox('udta', LOCATION));
  video.writeUInt32BE(0);

  expect((await copyWithoutMetadata(video)).includes(LOCATION)).toBe(false);
});

test('the location is removed from a truncated box', async () => {
  const video = encodeBox('moov', encodeBox('udta', LOCATION, Buffer.alloc(10))).subarray(0, -5);

  expect((await copyWithoutMetadata(video)).includes(LOCATION)).toBe(false);
});

test('a WebM file is unchanged', async () => {
  const video = Buffer.concat([
    Buffer.from('1a45dfa39f428681', 'hex'),
    encodeBox('udta', LOCATION),
  ]);

  expect(await copyWithoutMetadata(video)).toEqual(video);
});

test('the samples are not read', async () => {
  const video = Buffer.concat([encodeBox('mdat', Buffer.alloc(100_000)), encodeBox('moov')]);
  let readByteCount = 0;

  await listMetadataOverwrites({
    sizeBytes: video.length,
    async readBytes(offset, length) {
      readByteCount += length;
      return video.subarray(offset, offset + length);
    },
  });

  expect(readByteCount).toBeLessThan(100);
});
