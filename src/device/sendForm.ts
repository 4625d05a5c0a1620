import type { TransferResponse, UploadRequest } from './Device';

const UPLOAD_TIMEOUT_MILLISECONDS = 5 * 60_000;

/** Posts a multipart form with XMLHttpRequest, because `fetch` reports no upload progress. */
export function sendForm(request: UploadRequest, form: FormData): Promise<TransferResponse> {
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open('POST', request.url);
    xhr.timeout = UPLOAD_TIMEOUT_MILLISECONDS;
    for (const [name, value] of Object.entries(request.headers)) {
      xhr.setRequestHeader(name, value);
    }
    xhr.upload.onprogress = event => request.onProgress?.(event.loaded / event.total);
    xhr.onload = () => resolve({ status: xhr.status, body: xhr.responseText });
    xhr.onerror = xhr.ontimeout = () => reject(new Error('upload received no response'));
    xhr.send(form);
  });
}
