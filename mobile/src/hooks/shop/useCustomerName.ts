import { useMemo } from 'react';
import type { Db } from '#/db/book';
import { listNamesakes } from '#/db/shop/namesakes';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { namesApart } from '#/lib/text/namesakes';

const namesakesIf = async (db: Db, needed: boolean) => (needed ? listNamesakes(db) : []);
const firstWords = (note: string) => note.split(/\s+/, 3).join(' ');

/** Gives a customer's name, followed for a namesake by the phone number, the note's first words or a number. */
export function useCustomerName(needed = true): (id: string, name: string) => string {
  const locale = useLocale();
  const namesakes = useRead(namesakesIf, needed);
  return useMemo(() => {
    const named = (namesakes ?? []).map(({ id, name, phone, note }) => ({
      id,
      name,
      detail: phone ? locale.phone(phone).replaceAll(' ', '\u00a0') : note && firstWords(note),
    }));
    const apart = namesApart(named, { digits: locale.digits });
    return (id, name) => apart.get(id) ?? name;
  }, [namesakes, locale]);
}
