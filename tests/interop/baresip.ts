import { once } from 'node:events';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';
import { CUSTOMER_TONE_HZ, measureFrequency } from './tones';

const CONTROL_PORT = 17044;
const SAMPLE_RATE = 8000;
const TONE_DURATION_SECONDS = 180;

/** Writes 16-bit mono PCM. baresip hangs up when the file ends. */
export function writeCustomerTone(filePath: string) {
  const samples = Int16Array.from(
    { length: SAMPLE_RATE * TONE_DURATION_SECONDS },
    (_, index) => 12_000 * Math.sin((2 * Math.PI * CUSTOMER_TONE_HZ * index) / SAMPLE_RATE),
  );
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // bytes per second
  header.writeUInt16LE(2, 32); // bytes per sample
  header.writeUInt16LE(16, 34); // bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  writeFileSync(filePath, Buffer.concat([header, Buffer.from(samples.buffer)]));
}

/** Measures the last half second of the audio that baresip has decoded. */
function measureDecodedFrequency(recordingDirectory: string) {
  const fileName = readdirSync(recordingDirectory)
    .sort()
    .findLast((name) => name.endsWith('-dec.wav'));
  if (!fileName) return null;
  const bytes = readFileSync(path.join(recordingDirectory, fileName)).subarray(-SAMPLE_RATE);
  if (bytes.length < SAMPLE_RATE) return null;
  const samples = Array.from(
    { length: bytes.length / 2 },
    (_, index) => bytes.readInt16LE(index * 2) / 32768,
  );
  return measureFrequency(samples, SAMPLE_RATE);
}

export async function connectToBaresip(directory: string) {
  const socket = connect(CONTROL_PORT, '127.0.0.1').setEncoding('utf8');
  let receivedText = '';
  socket.on('data', (text) => (receivedText += text));
  await once(socket, 'connect');
  return {
    measureReceivedFrequency: () => measureDecodedFrequency(path.join(directory, 'recordings')),
    getReceivedDigits() {
      const matches = receivedText.matchAll(/"CALL_DTMF_START"[^}]*"param":"(.)"/g);
      return [...matches].map((match) => match[1]).join('');
    },
    hangUp() {
      const command = JSON.stringify({ command: 'hangup' });
      socket.write(`${command.length}:${command},`);
    },
    hasCallEnded: () => receivedText.includes('"CALL_CLOSED"'),
    disconnect: () => socket.destroy(),
  };
}

export type Baresip = Awaited<ReturnType<typeof connectToBaresip>>;
