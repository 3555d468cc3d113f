import * as pluralRules from 'make-plural/cardinals';
import { isolate, turnsText } from './bidi';
import type { Language } from './languages';
import type { MessageKey, MessageValues } from './messages';
import type { NumberWriter } from './numbers';

/** A message is a text, or one text for each of the language's plural forms. */
export type Messages = Record<string, string | Record<string, string>>;

// A placeholder, a name such as UTF-8 or A4 that keeps its digits, or a number that follows the setting.
const PART = /\{(\w+)\}|[A-Za-z]-?\d+|([\d\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef]+)/g;

type Base<Tag> = Tag extends `${infer Code}-${string}` ? Code : Tag;

/** A language without its script: Chinese counts alike in both. */
export const baseOf = (language: Language) => language.split('-')[0] as Base<Language>;

export function translator(
  language: Language,
  messages: Messages,
  numbers: NumberWriter,
  rightToLeft: boolean,
) {
  const pluralFormOf = pluralRules[baseOf(language)];

  function written(value: string | number): string {
    if (typeof value === 'number') return numbers.number(value);
    return rightToLeft || turnsText(value) ? isolate(value) : value;
  }

  return (key: MessageKey, values?: MessageValues): string => {
    const message = messages[key];
    const text = typeof message === 'object' ? message[pluralFormOf(values?.count ?? 0)] : message;
    return (text ?? key).replace(PART, (part, name?: string, number?: string) => {
      if (number) return numbers.digits(number);
      const value = name && values?.[name];
      return value === undefined ? part : written(value);
    });
  };
}
