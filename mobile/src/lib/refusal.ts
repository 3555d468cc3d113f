import type { MessageKey, MessageValues } from '#/i18n/messages';

/** Input that a rule turns down. The screen shows the message, beneath `field` when one is named. */
export class Refusal extends Error {
  constructor(
    readonly key: MessageKey,
    readonly values: MessageValues = {},
    readonly field?: string,
  ) {
    super(key);
  }

  at(field: string): Refusal {
    return new Refusal(this.key, this.values, field);
  }
}

/** The value that a reader found in a form field; its refusal is thrown, pointing at that field. */
export function accepted<T>(field: string, reading: T | Refusal): T {
  if (reading instanceof Refusal) throw reading.at(field);
  return reading;
}

/** What `read` gives, or null when it throws a refusal. */
export function unlessRefused<T>(read: () => T): T | null {
  try {
    return read();
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/** Trimmed text, refused when it is longer than the field holds. */
export function readText(text: string, maxLength: number): string | Refusal {
  // Half of a surrogate pair would come back from SQLite as three characters.
  const trimmed = text.trim().replace(/[\ud800-\udfff]/gu, '\ufffd');
  return trimmed.length > maxLength ? new Refusal('error.tooLong', { count: maxLength }) : trimmed;
}

/** Anything but spaces, marks with nothing to sit on, and letters that draw nothing. */
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{Mn}\u115f\u1160\u2800\u3164\uffa0]/u;
/** Pasted with a name, these would make it another name that looks the same. Joiners shape letters, and stay. */
const UNSEEN_ENDS = /^[\s\u00ad\u200b\u200e\u200f\u2060]+|[\s\u00ad\u200b\u200e\u200f\u2060]+$/g;

/** One line of text, in which there is something to see. */
export function readName(text: string, maxLength: number): string | Refusal {
  if (!VISIBLE.test(text)) return new Refusal('error.nameNeeded');
  return readText(text.replace(/\s+/g, ' ').replace(UNSEEN_ENDS, ''), maxLength);
}
