import type en from './locales/en.json';

export type MessageKey = keyof typeof en;

/** What fills a message's `{placeholders}`. Numbers are written in the language's way; `count` picks the plural. */
export type MessageValues = Record<string, string | number>;
