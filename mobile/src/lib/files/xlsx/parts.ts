// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- the package ships no types
/// <reference path="./saxen.d.ts" />
import { Unzip, UnzipInflate } from 'fflate';
import { Parser } from 'saxen';
import { fileTooLarge } from '#/lib/files/csv/read';
import { unwatched, type Progress } from '#/lib/progress';
import { Refusal } from '#/lib/refusal';

/** What one pass may unpack. Sizes are counted as they come, since a zip file's own figures may lie. */
const MOST_UNPACKED = 200 * 1024 * 1024;
/** The parser holds a tag or a text until it ends. */
const LONGEST_TOKEN = 1_000_000;
const PIECE = 100_000;
/** Unpacks to 16 MB at the very most. */
const BYTES_PER_STEP = 16 * 1024;

/** Names come without their namespace. `close` gets the text that the element ends with. */
export interface XmlReader {
  open?: (name: string, attribute: (name: string) => string | undefined) => void;
  close?: (name: string, text: string) => void;
}

const local = (name: string) => name.slice(name.indexOf(':') + 1);

function xmlSink({ open, close }: XmlReader) {
  let [text, waiting] = ['', 0];
  const parser = new Parser()
    .on('openTag', (tag, attributes, decode) => {
      [text, waiting] = ['', 0];
      open?.(local(tag), (name) => {
        const all = attributes();
        const value = all[name] ?? all[Object.keys(all).find((key) => local(key) === name) ?? ''];
        return value && decode(value);
      });
    })
    .on('text', (more, decode) => (text += decode(more)))
    .on('cdata', (more) => (text += more))
    .on('closeTag', (tag) => close?.(local(tag), text));
  return (xml: string, final: boolean) => {
    for (let start = 0; start < xml.length; start += PIECE) {
      const piece = xml.slice(start, start + PIECE);
      if ((waiting += piece.length) > LONGEST_TOKEN) throw fileTooLarge();
      parser.write(piece);
    }
    if (final) parser.end();
  };
}

/** Streams each XML part of a zip file that `readerOf` has a reader for. */
export async function readParts(
  bytes: Uint8Array,
  readerOf: (path: string) => XmlReader | undefined,
  progress: Progress = unwatched,
): Promise<void> {
  const { TextDecoder } = await import('@exodus/bytes/encoding.js');
  let [unpacked, unfinished] = [0, 0];
  let failure: unknown;
  const zip = new Unzip((part) => {
    const reader = readerOf(part.name.replace(/\\/g, '/'));
    if (!reader) return;
    const [decoder, write] = [new TextDecoder(), xmlSink(reader)];
    unfinished++;
    part.ondata = (error, data, final) => {
      // What is thrown in here comes back as `error`.
      if (error || failure) return void (failure ??= error);
      if ((unpacked += data.length) > MOST_UNPACKED) throw fileTooLarge();
      write(decoder.decode(data, { stream: !final }), final);
      if (final) unfinished--;
    };
    part.start();
  });
  zip.register(UnzipInflate);

  for (let start = 0; start < bytes.length && !failure; start += BYTES_PER_STEP) {
    await progress(start / bytes.length);
    try {
      zip.push(bytes.subarray(start, start + BYTES_PER_STEP), start + BYTES_PER_STEP >= bytes.length);
    } catch (error) {
      failure ??= error;
    }
  }
  if (failure || unfinished > 0) throw failure instanceof Refusal ? failure : new Refusal('import.notATable');
}
