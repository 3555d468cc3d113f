import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';

jest.mock('expo-secure-store', () => ({ getItem: () => null, setItem: () => {} }));
jest.mock('@bugsnag/delivery-expo/network-status', () =>
  jest.fn(() => ({ isConnected: true, watch: () => {} })),
);

const endpoint = createServer(async (incoming, reply) => {
  const body = await text(incoming);
  reply.end();
  endpoint.emit('report', body);
});
const { reportCrash, setCrashUser, startCrashReports } = require('./crashes');

beforeAll(async () => {
  await once(endpoint.listen(0, '127.0.0.1'), 'listening');
  process.env.EXPO_PUBLIC_BUGSNAG_URL = `http://127.0.0.1:${endpoint.address().port}`;
  // The phone's own fetch is native code, so Node carries the request.
  global.fetch = (url, { method, headers, body }) =>
    new Promise((resolve, reject) => {
      request(url, { method, headers, agent: false }, (reply) =>
        resolve({ ok: true, text: () => text(reply) }),
      )
        .on('error', reject)
        .end(body);
    });
});

afterAll(() => endpoint.close());

async function reportOf(error) {
  const arrival = once(endpoint, 'report');
  reportCrash(error);
  const [body] = await arrival;
  return { body, event: JSON.parse(body).events[0] };
}

test('without a key, Bugsnag is never started', async () => {
  startCrashReports();
  reportCrash(new Error('unseen'));
  await new Promise(setImmediate);
  expect(require('@bugsnag/expo').isStarted()).toBe(false);
});

describe('with a key', () => {
  beforeAll(() => {
    process.env.EXPO_PUBLIC_BUGSNAG_KEY = '0123456789abcdef0123456789abcdef';
    startCrashReports();
  });

  test('a report says what failed and where, and holds no amount, name or note', async () => {
    jest.spyOn(console, 'log').mockImplementation(() => {});
    console.log('saving Rahim');
    const cause = new RangeError('UNIQUE failed for Rahim', { cause: { note: 'Basmati', amount: 98765432 } });
    const error = new TypeError('Failed query\nparams: 98765432,Basmati\n  at Rahim shop 10:30', { cause });
    const { body, event } = await reportOf(error);

    expect(body).not.toMatch(/Rahim|Basmati|98765432/);
    expect(event.exceptions.map((each) => each.errorClass)).toEqual([
      'TypeError',
      'RangeError',
      'InvalidError',
    ]);
    expect(event.exceptions[0].stacktrace[0].file).toContain('crashes.test.tsx');
    expect(event.breadcrumbs).toEqual([]);
  });

  test.each([['Rahim'], [{ name: 'Rahim', message: 'owes' }], [{ customer: 'Rahim' }], [['Rahim']]])(
    'a thrown %j is not quoted',
    async (thrown) => {
      expect((await reportOf(thrown)).body).not.toContain('Rahim');
    },
  );

  test('a report names the account only while signed in, and never the device', async () => {
    setCrashUser('user-7');
    expect((await reportOf(new Error())).event.user).toEqual({ id: 'user-7' });
    setCrashUser(null);
    const { event } = await reportOf(new Error());
    expect(event.user).toEqual({});
    expect(event.device).not.toHaveProperty('id');
  });
});
