import type { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, ToastAndroid } from 'react-native';
import { freeFileName } from '#/lib/files/fileName';

export interface PickedFile {
  name: string;
  /** In bytes, known before anything is read. */
  size: number;
  bytes: () => Promise<Uint8Array>;
}

export interface OutgoingFile {
  /** From `safeFileName`. */
  name: string;
  mimeType: string;
  /** The bytes, or the uri of a file in the app's cache. */
  content: Uint8Array | string;
}

const SHARED = 'Shared';
// The last two are where expo-print and expo-document-picker leave their files.
const CACHE_FOLDERS = [SHARED, 'Print', 'DocumentPicker'];
// Android's code, then iOS's.
const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
const ANDROID_DOCUMENTS = 'content://com.android.externalstorage.documents/document/primary%3ADocuments';

const bytesOf = async ({ content }: OutgoingFile) =>
  typeof content === 'string' ? new File(content).bytes() : content;

/** Null when cancelled. Any type can be picked, since phones label a CSV file in too many ways. */
export async function pickFile(): Promise<PickedFile | null> {
  const picked = (await getDocumentAsync()).assets?.[0];
  if (!picked) return null;
  const file = new File(picked.uri);
  return { name: picked.name, size: file.size, bytes: () => file.bytes() };
}

/** The copy stays in the cache: the other app may read it after the share sheet has closed. */
export async function shareFile(outgoing: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, SHARED, outgoing.name);
  file.create({ intermediates: true, overwrite: true });
  file.write(await bytesOf(outgoing));
  await shareAsync(file.uri, { mimeType: outgoing.mimeType });
}

/** From version 11, Android's picker refuses Downloads and the top folder, and does not say what it would take. */
function pickFolder(hint: string): Promise<Directory> {
  if (Platform.OS !== 'android') return Directory.pickDirectoryAsync();
  // The app's own toast would lie beneath the picker.
  ToastAndroid.show(hint, ToastAndroid.LONG);
  return Directory.pickDirectoryAsync(ANDROID_DOCUMENTS);
}

/** Asks for a folder and saves there. False when cancelled. `folderHint` is the message `files.folderHint`. */
export async function saveFile(outgoing: OutgoingFile, folderHint: string): Promise<boolean> {
  const folder = await pickFolder(folderHint).catch((error: { code: string }) => {
    if (!CANCELLED.includes(error.code)) throw error;
  });
  if (!folder) return false;
  const bytes = await bytesOf(outgoing);
  const taken = folder.list().map((entry) => entry.name);
  const file = folder.createFile(freeFileName(outgoing.name, taken), outgoing.mimeType);
  try {
    file.write(bytes);
  } catch (error) {
    // Half a backup must not pass for a whole one.
    file.delete();
    throw error;
  }
  return true;
}

/** Removes every copy of the book's data from the cache: PDFs, exports and picked files. */
export async function clearCachedFiles(): Promise<void> {
  for (const name of CACHE_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

/** Null only in a browser that cannot fetch it. */
export async function assetAsBase64(asset: Asset): Promise<string | null> {
  const { localUri } = await asset.downloadAsync();
  return new File(localUri!).base64();
}
