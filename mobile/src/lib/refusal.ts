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

/** Trimmed text, refused when it is longer than the field holds. */
export function readText(text: string, maxLength: number): string | Refusal {
  // Half of a surrogate pair would come back from SQLite as three characters.
  const trimmed = text.trim().replace(/[\ud800-\udfff]/gu, '\ufffd');
  return trimmed.length > maxLength ? new Refusal('error.tooLong', { count: maxLength }) : trimmed;
}

/** One line of text that may not be empty. */
export function readName(text: string, maxLength: number): string | Refusal {
  return readText(text.replace(/\s+/g, ' '), maxLength) || new Refusal('error.nameNeeded');
}
