import { buffer } from 'node:stream/consumers';
import { Router, type Response } from 'express';
import { XMLBuilder } from 'fast-xml-parser';
import { BINARY_MIME } from '@/domain/media/mediaTypes';
import type { DiskBucket } from './DiskBucket';

/** The S3 operations that the storage adapter uses. */
export function createBucketRouter(bucket: DiskBucket): Router {
  const router = Router();

  router.get('/', ({ query }, response) => {
    const { prefix = '', 'continuation-token': lastKey = '', 'max-keys': maxCount = 1000 } = query;
    const keys = bucket.listKeys().filter((key) => key.startsWith(`${prefix}`) && key > lastKey);
    const pageKeys = keys.slice(0, Number(maxCount));
    sendXml(response, {
      ListBucketResult: {
        KeyCount: pageKeys.length,
        Contents: pageKeys.map((key) => ({ Key: key })),
        NextContinuationToken: keys.length > pageKeys.length ? pageKeys.at(-1) : undefined,
      },
    });
  });

  router.get('/*segments', (request, response) => {
    const object = bucket.getObject(request.params.segments.join('/'));
    if (!object) return sendS3Error(response, 404, 'NoSuchKey');
    const headers = {
      'Content-Type': request.query['response-content-type'] ?? object.contentType,
      'Content-Disposition': request.query['response-content-disposition'] ?? 'inline',
      ETag: object.etag,
    };
    response.sendFile(object.fileName, { root: bucket.directory, headers });
  });

  router.put('/*segments', async (request, response) => {
    const key = request.params.segments.join('/');
    const contentType = request.get('Content-Type') ?? BINARY_MIME;
    const copySource = request.get('X-Amz-Copy-Source');
    if (!copySource) {
      // As in S3, an interrupted upload stores nothing.
      const content = await buffer(request).catch(() => null);
      if (!content) return;
      const { etag } = await bucket.putObject(key, content, contentType);
      return void response.set('ETag', etag).end();
    }

    const sourceKey = decodeURIComponent(copySource).replace(`${request.baseUrl}/`, '');
    const source = bucket.getObject(sourceKey);
    if (!source) return sendS3Error(response, 404, 'NoSuchKey');
    if (source.etag !== (request.get('X-Amz-Copy-Source-If-Match') ?? source.etag)) {
      return sendS3Error(response, 412, 'PreconditionFailed');
    }
    const { etag } = await bucket.putObject(
      key,
      await bucket.readContent(source),
      source.contentType,
    );
    sendXml(response, { CopyObjectResult: { ETag: etag } });
  });

  router.delete('/*segments', async (request, response) => {
    await bucket.deleteObject(request.params.segments.join('/'));
    response.sendStatus(204);
  });

  return router;
}

export function sendS3Error(response: Response, status: number, code: string): void {
  sendXml(response.status(status), { Error: { Code: code } });
}

function sendXml(response: Response, document: object): void {
  response.type('application/xml').send(new XMLBuilder().build(document));
}
