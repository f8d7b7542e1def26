import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, openSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { putObject } from '@/functions/src/storage/objectStorage';
import { sendS3Request } from '@/functions/src/storage/s3Requests';

/** Each server also listens for gRPC on its port plus 10000. */
const PORTS = { master: 20650, volume: 20651, filer: 20652, s3: 20653 };

export const STORAGE_SETTINGS = {
  bucketUrl: `http://127.0.0.1:${PORTS.s3}/porchline`,
  region: 'us-east-1',
  accessKeyId: 'porchline',
  secretAccessKey: randomUUID(),
};

/** Starts `weed` from PATH on loopback, with its data and weed.log in `directory`. */
export function startSeaweedFs(directory: string) {
  const { accessKeyId: accessKey, secretAccessKey: secretKey } = STORAGE_SETTINGS;
  const identity = { name: accessKey, credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, 's3.json'), JSON.stringify({ identities: [identity] }));

  const serverArguments = [
    'server',
    `-dir=${directory}`,
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-master.telemetry=false',
    '-master.peers=none',
    '-master.volumeSizeLimitMB=128',
    '-volume.max=32',
    '-s3',
    '-s3.config=s3.json',
    '-s3.port.iceberg=0',
    ...Object.entries(PORTS).map(([name, port]) => `-${name}.port=${port}`),
  ];
  const logFile = openSync(path.join(directory, 'weed.log'), 'w');
  const child = spawn('weed', serverArguments, {
    cwd: directory,
    stdio: ['ignore', logFile, logFile],
  });
  const exit = once(child, 'close');

  return {
    async createBucket() {
      await expect(() => sendS3Request(STORAGE_SETTINGS, { method: 'PUT', key: '' })).toPass();
      await expect(() =>
        putObject(STORAGE_SETTINGS, 'probe', Buffer.from('probe'), 'text/plain'),
      ).toPass();
    },
    async stop() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
