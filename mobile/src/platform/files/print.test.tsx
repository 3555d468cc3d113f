import { printPdf } from './print';

// expo-print's own JavaScript runs, over a native module whose jobs end when the test says.
const mockJobs = [];
jest.mock('expo-print/build/ExponentPrint', () => ({
  __esModule: true,
  default: { printToFileAsync: () => new Promise((resolve) => mockJobs.push(resolve)) },
}));
jest.mock('./files', () => ({ shareFile: async ({ content }) => content }));

beforeEach(() => {
  mockJobs.length = 0;
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test.each([
  ['a lost job is printed again', 1],
  ['a job that was only slow still gives the PDF', 0],
])('%s', async (_name, ending) => {
  const pdf = printPdf('Dues.pdf', '<p>', 2);
  await jest.advanceTimersByTimeAsync(20_000);
  mockJobs[ending]({ uri: `file:///${ending}.pdf` });
  expect(await (await pdf).share()).toBe(`file:///${ending}.pdf`);
  expect(jest.getTimerCount()).toBe(0);
});

test('a long report gets more time, and after two lost jobs she is told', async () => {
  const failure = printPdf('Dues.pdf', '<p>', 400).catch((error) => error);
  await jest.advanceTimersByTimeAsync(180_000);
  expect(mockJobs).toHaveLength(1);
  await jest.runAllTimersAsync();
  expect([(await failure).key, mockJobs.length]).toEqual(['reports.printTimedOut', 2]);
});
