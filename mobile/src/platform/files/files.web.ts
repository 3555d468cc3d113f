import { toBase64 } from '@exodus/bytes/base64.js';
import { getDocumentAsync } from 'expo-document-picker';
import type * as Phone from './files';

const DOWNLOAD_START_MS = 60_000;

export const pickFile: typeof Phone.pickFile = async () => {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return { name: file.name, size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
};

export const saveFile: typeof Phone.saveFile = async ({ name, mimeType, content }) => {
  const link = document.createElement('a');
  link.download = name;
  link.href =
    typeof content === 'string'
      ? content
      : URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  return true;
};

/** Browsers share only some kinds of file, and only some browsers, so sharing is a download. */
export const shareFile: typeof Phone.shareFile = async (outgoing) => {
  await saveFile(outgoing, '');
};

/** A browser keeps no copy. */
export const clearCachedFiles: typeof Phone.clearCachedFiles = async () => {};

/** Offline, a browser has only what it has shown before, however long ago. */
export const assetAsBase64: typeof Phone.assetAsBase64 = async ({ uri }) => {
  const response = await fetch(uri, { cache: 'force-cache' }).catch(() => null);
  return response?.ok ? toBase64(new Uint8Array(await response.arrayBuffer())) : null;
};
