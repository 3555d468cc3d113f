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

const SOCKET_BUFFER_BYTES = 1024 * 1024;
/** 64 kbit/s. */
const SLOWEST_BYTES_PER_MS = 8;

/** A phone reports bytes as it hands them to the socket, and then nothing while its buffer drains. */
const drainMs = (body: Exchange['body'] = '') =>
  Math.floor(Math.min(body.length, SOCKET_BUFFER_BYTES) / SLOWEST_BYTES_PER_MS);

/**
 * One HTTP exchange, given up after 15 seconds in which no byte can have moved either way.
 * XMLHttpRequest, because no `fetch` reports an upload's progress, on phones or in browsers.
 */
export function exchange(url: string, request: Exchange): Promise<XMLHttpRequest> {
  let stall: ReturnType<typeof setTimeout>;
  return new Promise<XMLHttpRequest>((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    const fail = () => reject(new BackendFailure('unavailable'));
    const restartTimer = (extraMs: number) => {
      clearTimeout(stall);
      stall = setTimeout(() => {
        fail();
        xhr.abort();
      }, API_LIMITS.stallMs + extraMs);
    };
    const reportTo = (listener: OnProgress | undefined, extraMs: number) => (event: ProgressEvent) => {
      restartTimer(extraMs);
      // React Native on Android counts each uploaded byte twice.
      if (event.total > 0) listener?.(Math.min(1, event.loaded / event.total));
    };

    xhr.open(request.method, url);
    xhr.responseType = request.responseType ?? 'text';
    for (const [name, value] of Object.entries(request.headers ?? {})) xhr.setRequestHeader(name, value);
    xhr.upload.onprogress = reportTo(request.onUpload, drainMs(request.body));
    xhr.onprogress = reportTo(request.onDownload, 0);
    xhr.onload = () => resolve(xhr);
    xhr.onerror = xhr.ontimeout = xhr.onabort = fail;
    xhr.send(request.body as XMLHttpRequestBodyInit | undefined);
    // Events are throttled, so a body that fits in the buffer may raise none.
    restartTimer(drainMs(request.body));
  }).finally(() => clearTimeout(stall));
}
