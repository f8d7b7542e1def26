const HEADER_SIZE = 44;
const FIRST_CHUNK_OFFSET = 12;
const CHUNK_HEADER_SIZE = 8;
const PCM_FORMAT = 1;
const BYTES_PER_SAMPLE = 2;
const MAX_AMPLITUDE = 0x7fff;

export const TELEPHONE_SAMPLE_RATE = 8000;

export interface PcmAudio {
  /** From -1 to 1. */
  samples: Float32Array;
  sampleRate: number;
}

/** Encodes 16-bit mono PCM. */
export function encodeWav({ samples, sampleRate }: PcmAudio): Uint8Array<ArrayBuffer> {
  const dataSize = samples.length * BYTES_PER_SAMPLE;
  const bytes = new Uint8Array(HEADER_SIZE + dataSize);
  const view = new DataView(bytes.buffer);
  const encoder = new TextEncoder();
  bytes.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, bytes.length - CHUNK_HEADER_SIZE, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true);
  view.setUint16(20, PCM_FORMAT, true);
  view.setUint16(22, 1, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  bytes.set(encoder.encode('data'), 36);
  view.setUint32(40, dataSize, true);
  samples.forEach((sample, index) => {
    const clipped = Math.max(-1, Math.min(1, sample));
    view.setInt16(
      HEADER_SIZE + index * BYTES_PER_SAMPLE,
      Math.round(clipped * MAX_AMPLITUDE),
      true,
    );
  });
  return bytes;
}

/** Decodes 16-bit mono PCM, the format of carriers' recordings. Returns null for any other bytes. */
export function decodeWav(bytes: Uint8Array): PcmAudio | null {
  if (readTag(bytes, 0) !== 'RIFF' || readTag(bytes, 8) !== 'WAVE') return null;
  const format = findChunk(bytes, 'fmt ');
  const data = findChunk(bytes, 'data');
  if (!data || !format || format.byteLength < 16) return null;

  const sampleRate = format.getUint32(4, true);
  const isSupported =
    format.getUint16(0, true) === PCM_FORMAT &&
    format.getUint16(2, true) === 1 &&
    format.getUint16(14, true) === BYTES_PER_SAMPLE * 8;
  if (!isSupported || sampleRate === 0) return null;

  const samples = new Float32Array(Math.floor(data.byteLength / BYTES_PER_SAMPLE)).map(
    (_sample, index) => data.getInt16(index * BYTES_PER_SAMPLE, true) / MAX_AMPLITUDE,
  );
  return { samples, sampleRate };
}

function readTag(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

function findChunk(bytes: Uint8Array, tag: string): DataView | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let offset = FIRST_CHUNK_OFFSET;
  while (offset + CHUNK_HEADER_SIZE <= bytes.length) {
    const contentOffset = offset + CHUNK_HEADER_SIZE;
    const size = Math.min(view.getUint32(offset + 4, true), bytes.length - contentOffset);
    if (readTag(bytes, offset) === tag)
      return new DataView(bytes.buffer, bytes.byteOffset + contentOffset, size);
    // Chunks are padded to an even size.
    offset = contentOffset + size + (size % 2);
  }
  return null;
}
