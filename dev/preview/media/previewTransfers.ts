import type { TransferOptions } from '@/services/media/mediaDevices';
import { readBlob } from './previewDirectories';

export async function uploadFile(
  uri: string,
  url: string,
  options: TransferOptions,
): Promise<number> {
  const { status } = await sendRequest(url, await readBlob(uri), options);
  return status;
}

export async function downloadFile(url: string, options: TransferOptions): Promise<string> {
  const { status, response } = await sendRequest(url, null, options);
  if (status !== 200) throw new Error(`The download returned HTTP ${status}`);
  return URL.createObjectURL(response);
}

/** Sends PUT with a `body` and GET without. Unlike `fetch`, XMLHttpRequest reports upload progress. */
function sendRequest(
  url: string,
  body: Blob | null,
  { signal, onProgress }: TransferOptions,
): Promise<XMLHttpRequest> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open(body ? 'PUT' : 'GET', url);
    request.responseType = 'blob';
    const progressSource = body ? request.upload : request;
    progressSource.onprogress = ({ loaded }) => onProgress(loaded);
    request.onloadend = () =>
      request.status === 0 ? reject(new Error('The request got no response')) : resolve(request);
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}
