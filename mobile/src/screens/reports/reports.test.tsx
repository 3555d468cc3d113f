import { screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { addRecord } from '#/db/records';
import { see, startApp, tap } from '#testing/app';
import { customerDraft, entryDraft } from '#testing/drafts';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// Jest's assets have no file behind them.
jest.mock('#/platform/files/printFonts', () => ({
  fontFacesFor: async () => '',
  fontFamilyFor: () => 'serif',
}));

beforeEach(() => {
  jest.clearAllMocks();
  // The printed file holds the HTML that it was made from.
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'Print', 'f00d.pdf');
    file.create({ intermediates: true, overwrite: true });
    file.write(html);
    return { uri: file.uri };
  });
});

async function openStatement() {
  await startApp({}, async (db) => {
    const id = await addRecord(db, 'customers', customerDraft({ name: 'A/B' }));
    for (const amount of [500_00, 200_00]) await addRecord(db, 'ledgerEntries', entryDraft(id, { amount }));
  });
  await tap('Ledger');
  await tap(/A\/B/);
  await tap('Statement PDF');
}

test('acceptance check 9: the printed statement reaches the share sheet, named after the customer', async () => {
  await openStatement();
  await tap('Share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));

  const preview = screen.getByLabelText('Preview of the PDF').props;
  const [uri, options] = shareAsync.mock.calls[0];
  expect(preview.javaScriptEnabled).toBe(false);
  expect(printToFileAsync.mock.calls).toEqual([
    [{ html: preview.source.html, width: 595, height: 842, textZoom: 100 }],
  ]);
  expect([uri, options]).toEqual([
    expect.stringMatching(/\/A-B-Customer-statement-[\d-]+\.pdf$/),
    { mimeType: 'application/pdf' },
  ]);
  expect(await new File(uri).text()).toMatch(/\$500\.00.*\$500\.00.*\$200\.00.*\$700\.00/);
});

test('a failed print says so, and Save then puts the PDF in the chosen folder', async () => {
  const folder = new Directory(Paths.document, 'Chosen');
  folder.create({ intermediates: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  printToFileAsync.mockRejectedValueOnce(new Error('No space left on device'));
  await openStatement();

  await tap('Save');
  await see(/storage is full/);
  await tap('Save');
  await see('PDF saved');
  expect(folder.list().map(({ name }) => name)).toEqual([expect.stringMatching(/^A-B-.*\.pdf$/)]);
});
