import { File, Paths } from 'expo-file-system';

// The file system is the in-memory one that expo-file-system ships for Jest.
const { storage } = jest.requireActual('./storage');
const beside = (name) => new File(Paths.document, 'SQLite', name);

afterEach(async () => Promise.all((await storage.listFiles()).map(storage.deleteFile)));

test('a new install has no files, and one that is written is listed and read whole', async () => {
  expect(await storage.listFiles()).toEqual([]);
  await storage.writeFile('pointer');
  await storage.writeFile('copy', Uint8Array.of(1, 2));
  expect((await storage.listFiles()).sort()).toEqual(['copy', 'pointer']);
  expect([...(await storage.readFile('copy'))]).toEqual([1, 2]);
});

test('a copy that does not fit leaves no half file', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await expect(storage.writeFile('copy', Uint8Array.of(1))).rejects.toThrow('No space');
  expect(await storage.listFiles()).toEqual([]);
});

test('a database goes with its log', async () => {
  for (const name of ['book.db', 'book.db-wal', 'book.db-shm', 'book-2.db']) {
    beside(name).create({ intermediates: true });
  }
  await storage.deleteDatabase('book.db');
  expect(await storage.listFiles()).toEqual(['book-2.db']);
});
