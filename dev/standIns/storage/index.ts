import path from 'node:path';
import { Router } from 'express';
import type { StandIn, StandInContext } from '@/dev/standIns/standIn';
import { DiskBucket } from './DiskBucket';
import { createBucketRouter, sendS3Error } from './bucketRouter';
import { hasValidSignature } from './verifySignature';

interface StorageFault {
  method: 'GET' | 'HEAD' | 'PUT' | 'DELETE';
  /** An HTTP status to send with an S3 error body, or `disconnect` to close the connection. */
  result: number | 'disconnect';
}

export interface StorageStandIn extends StandIn {
  bucket: DiskBucket;
  /** Each entry fails the next request with its method, once. */
  faults: StorageFault[];
  /** Added to the clock that signatures expire by. */
  clockOffsetMs: number;
}

/** An S3 bucket on disk that refuses requests without a valid signature. */
export function createStorageStandIn({ settings }: StandInContext): StorageStandIn {
  const { port } = new URL(settings.storage.bucketUrl);
  const bucket = new DiskBucket(path.resolve('.cache', 'storage', port));
  const standIn: StorageStandIn = {
    router: Router(),
    bucket,
    faults: [],
    clockOffsetMs: 0,
    close: () => bucket.deleteDirectory(),
  };

  standIn.router.use((request, response, next) => {
    if (!hasValidSignature(request, settings.storage, Date.now() + standIn.clockOffsetMs)) {
      return sendS3Error(response, 403, 'AccessDenied');
    }
    const fault = standIn.faults.find(({ method }) => method === request.method);
    if (!fault) return next();
    standIn.faults.splice(standIn.faults.indexOf(fault), 1);
    if (fault.result === 'disconnect') request.socket.destroy();
    else sendS3Error(response, fault.result, 'InternalError');
  });
  standIn.router.use(createBucketRouter(bucket));
  return standIn;
}
