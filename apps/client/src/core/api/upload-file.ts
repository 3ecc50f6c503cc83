import { authHeaders } from '@/core/session';
import { clubUrl } from '@/platform/host';
import type { PickedFile } from '@/platform/pick-file';
import { ApiError } from './api-error';

/** Sends a file without reading it into memory. `fetch` cannot report an upload's progress. */
export function uploadFile(path: string, file: PickedFile, onProgress: (fraction: number) => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', clubUrl + path);
    request.responseType = 'json';
    for (const [name, value] of Object.entries({ ...authHeaders(), 'content-type': 'application/octet-stream' }))
      request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onloadend = () => {
      const { status, response } = request;
      if (status === 200) return resolve();
      reject(
        response?.error
          ? new ApiError(response.error, response.message, status, response.fields)
          : new ApiError('no_reply', 'The upload was interrupted. Check your connection and try again.'),
      );
    };
    request.send(file.body);
  });
}
