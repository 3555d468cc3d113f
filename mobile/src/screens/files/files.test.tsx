import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { pickFile, shareFile } from '#/platform/files/files';
import { choose, see, startApp, tap } from '#testing/app';

jest.mock('#/platform/files/files');
jest.mock('#/platform/nextTurn', () => ({ nextTurn: async () => undefined }));

// Phones have no Buffer. Seeing Node's, the decoder would lean on Expo's TextDecoder, which knows only UTF-8.
beforeAll(() => {
  const nodeBuffer = Buffer;
  jest.isolateModules(() => {
    Object.assign(globalThis, { Buffer: undefined });
    const decoder = require('@exodus/bytes/encoding.js');
    Object.assign(globalThis, { Buffer: nodeBuffer });
    jest.doMock('@exodus/bytes/encoding.js', () => decoder);
  });
});

async function chooseFile(content, encoding) {
  const bytes = new Uint8Array(Buffer.from(content, encoding));
  pickFile.mockResolvedValue({ name: 'book.csv', size: bytes.length, bytes: async () => bytes });
  await tap('Choose a file');
}

test('a Windows file is shown in its code page, a UTF-16 one is imported, and the export shares it intact', async () => {
  await startApp();
  await tap(/^More/);
  await tap('Import');
  await chooseFile('Date,Amount,Note\n2026-03-25,-5,Bäckerei', 'latin1');
  await tap('Bäckerei, Windows-1252');
  await see('Example: Bäckerei');
  await tap('Back');

  await chooseFile('\ufeffDate\tAmount\tWhat\n25/03/2026\t-4,50\tBäckerei চাল', 'utf16le');
  await choose('Note', 'What');
  await tap('Continue');
  await tap('Money out');
  await see('$4.50');
  await tap('Add to my book');
  await see('Rows imported: 1');

  await tap('Back');
  await tap('Export CSV');
  await see('1 row');
  await act(async () =>
    fireEvent.press(within(screen.getByLabelText('Transactions')).getByLabelText('Share file')),
  );
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  const [{ name, content }] = shareFile.mock.calls[0];
  expect(name).toMatch(/^Transactions-.*\.csv$/);
  expect(Buffer.from(content).toString()).toContain('2026-03-25,Expense,-4.50,USD,,,Bäckerei চাল');
});

test('a Japanese file is shown in Shift_JIS', async () => {
  await startApp();
  await tap(/^More/);
  await tap('Import');
  await chooseFile('Date,Amount,Note\n2026-03-25,-5,\x83\x70\x83\x93', 'latin1');
  await see('パン');
});
