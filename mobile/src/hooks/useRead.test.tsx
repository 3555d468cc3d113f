import { act, renderHook, waitFor } from '@testing-library/react-native';
import { usePages } from './useRead';

jest.mock('#/stores/book', () => ({
  revisionStore: require('zustand').create(() => 0),
  readBook: (query, ...args) => query(null, ...args),
}));

/** A search whose every stretch waits until the test answers it. */
function slowSearch(word) {
  const waiting = [];
  const query = (_db, typed, cursor) => new Promise((answer) => waiting.push({ typed, cursor, answer }));
  const hook = renderHook((typed) => usePages(query, typed), { initialProps: word });
  async function finishStretch(rows, next) {
    await waitFor(() => expect(waiting).not.toEqual([]));
    await act(async () => waiting.shift().answer({ rows, next }));
  }
  return { ...hook, waiting, finishStretch };
}

test('a search shows its first matches while it reads on', async () => {
  const { result, finishStretch } = slowSearch('saffron');
  await finishStretch([], 1);
  expect(result.current.rows).toBeUndefined();
  await finishStretch(['newer'], 2);
  expect(result.current).toMatchObject({ rows: ['newer'], hasMore: true });
  await finishStretch([], 3);
  await finishStretch(['older'], null);
  expect(result.current).toMatchObject({ rows: ['newer', 'older'], hasMore: false });
});

test('a search gives way to the next keystroke, and carries on if that is taken back', async () => {
  const { result, rerender, waiting, finishStretch } = slowSearch('sa');
  await finishStretch([], 1);
  rerender('saf');
  await finishStretch([], 2);
  expect(waiting.map(({ typed }) => typed)).toEqual(['saf']);
  await finishStretch([], null);
  expect(result.current).toMatchObject({ filter: 'saf', rows: [] });

  rerender('sa');
  for (const next of [1, 2]) await finishStretch([], next);
  await finishStretch(['salt'], null);
  expect(result.current).toMatchObject({ filter: 'sa', rows: ['salt'] });
});
