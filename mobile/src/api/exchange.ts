import { API_LIMITS } from '@ledger/shared';
import { BackendFailure, type OnProgress } from './backend';

export interface Exchange {
  method: 'GET' | 'HEAD' | 'POST' | 'PUT' | 'DELETE';
  headers?: Record<string, string>;
  body?: string | Uint8Array;
  responseType?: 'text' | 'arraybuffer';
  onUpload?: OnProgress;
  onDownload?: OnProgress;
}

/**
 * One HTTP exchange, given up after 15 seconds in which no byte moves either way.
 * XMLHttpRequest, because no `fetch` reports an upload's progress, on phones or in browsers.
 */
export function exchange(url: string, request: Exchange): Promise<XMLHttpRequest> {
  let stall: ReturnType<typeof setTimeout>;
  return new Promise<XMLHttpRequest>((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    const fail = () => reject(new BackendFailure('unavailable'));
    const restartTimer = () => {
      clearTimeout(stall);
      stall = setTimeout(() => {
        fail();
        xhr.abort();
      }, API_LIMITS.stallMs);
    };
    const reportTo = (listener?: OnProgress) => (event: ProgressEvent) => {
      restartTimer();
      if (event.total > 0) listener?.(event.loaded / event.total);
    };

    xhr.open(request.method, url);
    xhr.responseType = request.responseType ?? 'text';
    for (const [name, value] of Object.entries(request.headers ?? {})) xhr.setRequestHeader(name, value);
    xhr.upload.onprogress = reportTo(request.onUpload);
    xhr.onprogress = reportTo(request.onDownload);
    xhr.onload = () => resolve(xhr);
    xhr.onerror = xhr.ontimeout = xhr.onabort = fail;
    xhr.send(request.body as XMLHttpRequestBodyInit | undefined);
    restartTimer();
  }).finally(() => clearTimeout(stall));
}
