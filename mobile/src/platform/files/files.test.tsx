import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, ToastAndroid } from 'react-native';
import { clearCachedFiles, pickFile, saveFile, shareFile } from './files';

// The file system is the in-memory one that expo-file-system ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const toast = jest.spyOn(ToastAndroid, 'show').mockImplementation(() => {});
const csv = (...bytes) => ({ name: 'রহিম.csv', mimeType: 'text/csv', content: Uint8Array.from(bytes) });
const contentOf = async (file) => [...(await file.bytes())];

function cached(folder, name, bytes) {
  const file = new File(Paths.cache, folder, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(Uint8Array.from(bytes));
  return file;
}

test('a picked file has its own name, its size and its bytes', async () => {
  const { uri } = cached('DocumentPicker', 'a1b2.csv', [1, 2, 3]);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ name: 'March.csv', uri }] });
  const picked = await pickFile();
  expect([picked.name, picked.size, await contentOf(picked)]).toEqual(['March.csv', 3, [1, 2, 3]]);
});

test('cancelling a picker is not an error, but its failure is', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
  const pickFolder = jest.spyOn(Directory, 'pickDirectoryAsync');
  for (const code of ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED']) {
    pickFolder.mockRejectedValueOnce({ code });
    expect(await saveFile(csv(1))).toBe(false);
  }
  pickFolder.mockRejectedValueOnce(new Error('no file manager'));
  await expect(saveFile(csv(1))).rejects.toThrow('no file manager');
});

test('Android’s folder picker opens in Documents, under a line that says what to choose', async () => {
  toast.mockClear();
  const pickFolder = jest.spyOn(Directory, 'pickDirectoryAsync');
  pickFolder.mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' });
  await saveFile(csv(1), 'Choose Documents');
  expect([pickFolder.mock.lastCall[0], toast.mock.lastCall?.[0]]).toEqual(
    Platform.OS === 'android'
      ? [expect.stringMatching(/Documents$/), 'Choose Documents']
      : [undefined, undefined],
  );
});

test('saving twice in one folder keeps both files', async () => {
  const folder = new Directory(Paths.document, 'Chosen');
  folder.create({ intermediates: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  await saveFile(csv(1));
  await saveFile(csv(2));
  const saved = await Promise.all(folder.list().map(async (file) => [file.name, await contentOf(file)]));
  expect(Object.fromEntries(saved)).toEqual({ 'রহিম.csv': [1], 'রহিম-2.csv': [2] });
});

test('a PDF is shared under its own name, and a wipe removes every copy', async () => {
  const printed = cached('Print', 'f00d.pdf', [7]);
  await shareFile({ name: 'Dues.pdf', mimeType: 'application/pdf', content: printed.uri });
  const shared = new File(shareAsync.mock.lastCall[0]);
  expect([shared.name, await contentOf(shared)]).toEqual(['Dues.pdf', [7]]);
  await clearCachedFiles();
  expect([printed.exists, shared.exists]).toEqual([false, false]);
});
