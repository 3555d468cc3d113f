import { Refusal } from '#/lib/refusal';

const startsWith = (bytes: Uint8Array, mark: string) =>
  [...mark].every((letter, index) => bytes[index] === letter.charCodeAt(0));

const OTHER_STARTS = ['\x89PNG', '\xff\xd8\xff', 'GIF8', '\x1f\x8b', 'SQLite format', 'Rar!'];

/** Goes by the first bytes, since a file's name may say anything. Refuses what cannot be imported, by name. */
export function formatOf(bytes: Uint8Array): 'csv' | 'xlsx' {
  if (startsWith(bytes, 'PK\x03\x04')) return 'xlsx';
  if (startsWith(bytes, '%PDF')) throw new Refusal('import.isPdf');
  // Banks also hand out web pages under the name .xls. A workbook with a password starts as an old one does.
  const isPage = /^\W*<(!doctype|html|table|\?xml)/i.test(String.fromCharCode(...bytes.subarray(0, 100)));
  if (startsWith(bytes, '\xd0\xcf\x11\xe0') || isPage) throw new Refusal('import.isXls');
  if (OTHER_STARTS.some((mark) => startsWith(bytes, mark))) throw new Refusal('import.notATable');
  return 'csv';
}
