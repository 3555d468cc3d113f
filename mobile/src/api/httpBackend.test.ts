import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import XMLHttpRequest from 'xhr2';
import { createHttpBackend } from './httpBackend';

let lastRequest;
vi.stubGlobal(
  'XMLHttpRequest',
  class extends XMLHttpRequest {
    send(body) {
      super.send(body);
      lastRequest = { upload: this.upload };
    }
  },
);
afterEach(() => vi.useRealTimers());

const failure = (call) =>
  call.then(
    () => 'none',
    (error) => error.kind,
  );
const upload = { bytes: new Uint8Array(1), replaces: null };

async function serverThat(answer, isOnline = async () => true) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { server, backend: createHttpBackend(`http://127.0.0.1:${server.address().port}`, isOnline) };
}

test.each([
  [401, 'signedOut'],
  [403, 'unavailable'],
  [413, 'tooLarge'],
  [429, 'rateLimited'],
  [500, 'unavailable'],
  [502, 'unavailable'],
])('an upload answered with %i fails as %s', async (status, kind) => {
  const { backend } = await serverThat((_, response) => response.writeHead(status).end());
  expect(await failure(backend.putBackup('token', upload))).toBe(kind);
});

test.each([200, 404])(
  "a Wi-Fi login page's %i is taken neither for success nor for no backup",
  async (status) => {
    const { backend } = await serverThat((_, response) => response.writeHead(status).end('<html>'));
    for (const call of [
      'signIn',
      'signOut',
      'signOutOthers',
      'deleteAccount',
      'describeBackup',
      'getBackup',
      'deleteBackup',
    ]) {
      expect(await failure(backend[call]('token')), call).toBe('unavailable');
    }
    expect(await failure(backend.putBackup('token', upload))).toBe('unavailable');
  },
);

test('losing the connection in mid-call reads as being offline', async () => {
  let online = true;
  const hangUp = (request) => {
    online = false;
    request.destroy();
  };
  const { backend } = await serverThat(hangUp, async () => online);
  expect(await failure(backend.getBackup('token'))).toBe('offline');
});

test.each(['upload', 'download'])(
  'a slow %s goes on while bytes move, and ends 15 seconds after they stop',
  async (way) => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const { server, backend } = await serverThat(() => {});
    const settled = vi.fn();
    const heard = new EventTarget();
    const onProgress = (fraction) => heard.dispatchEvent(new MessageEvent('progress', { data: fraction }));
    const call =
      way === 'upload'
        ? backend.putBackup('token', { ...upload, onProgress })
        : backend.getBackup('token', onProgress);
    failure(call).then(settled);
    const [, response] = await once(server, 'request');
    response.setHeader('Content-Length', 10);

    for (let loaded = 1; loaded < 5; loaded++) {
      await vi.advanceTimersByTimeAsync(14_000);
      const progress = once(heard, 'progress');
      // Node's XMLHttpRequest has no upload events, so the test raises the ones that a phone would.
      if (way === 'upload') lastRequest.upload.onprogress({ loaded, total: 10 });
      else response.write('x');
      expect((await progress)[0].data).toBe(loaded / 10);
    }
    await vi.advanceTimersByTimeAsync(14_999);
    expect(settled).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(settled).toHaveBeenCalledWith('unavailable');
    await once(response, 'close');
  },
);

async function unansweredUpload(length) {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const { server, backend } = await serverThat(() => {});
  const [settled, onProgress] = [vi.fn(), vi.fn()];
  failure(backend.putBackup('token', { ...upload, bytes: new Uint8Array(length), onProgress })).then(settled);
  await once(server, 'request');
  return { settled, onProgress };
}

test.each([
  [400_000, 'no event', 65],
  [400_000, 'its last event', 65],
  [5_000_000, 'its last event', 146],
])("an upload of %i bytes has time to leave the phone's buffer after %s", async (total, after, seconds) => {
  const { settled } = await unansweredUpload(total);
  if (after !== 'no event') {
    await vi.advanceTimersByTimeAsync(10_000);
    lastRequest.upload.onprogress({ loaded: total, total });
  }
  await vi.advanceTimersByTimeAsync((seconds - 1) * 1000);
  expect(settled).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(2000);
  expect(settled).toHaveBeenCalledWith('unavailable');
});

test('progress stops at 100% on Android, which counts each byte twice', async () => {
  const { onProgress } = await unansweredUpload(1000);
  for (const loaded of [500, 1000, 2000]) lastRequest.upload.onprogress({ loaded, total: 1000 });
  expect(onProgress.mock.calls.flat()).toEqual([0.5, 1, 1]);
});
