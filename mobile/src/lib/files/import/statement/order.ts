import type { Line } from './lines';

export const byDate = (a: { date: string }, b: { date: string }): number =>
  Number(a.date > b.date) - Number(a.date < b.date);

/** Banks print the opening and the closing balance wherever they like. Rows with no date get that of their place. */
function withEndsInPlace(lines: Line[], first: string, last: string): Line[] {
  const opening = lines.find(({ role, draft }) => role === 'opening' && draft.date <= first);
  const firstRecord = lines.findIndex(({ role }) => role === 'record');
  const isEarly = ({ role, draft }: Line, index: number) =>
    role === 'closing' && index < firstRecord && (!draft.date || draft.date >= last);
  const rest = lines.filter((line, index) => line !== opening && !isEarly(line, index));
  const placed = [...(opening ? [opening] : []), ...rest, ...lines.filter(isEarly)];
  let date = first;
  for (const line of placed)
    date =
      line.role === 'opening' || line.role === 'closing'
        ? (line.draft.date ||= date)
        : line.draft.date || date;
  return placed;
}

/** The lines of each wallet and currency, oldest first. A day's own rows may run against the file: that is `turned`. */
export function accountsOf(lines: Line[], turned: boolean): Line[][] {
  const accounts = new Map<string, Line[]>();
  const records = lines.filter(({ role, draft }) => role === 'record' && draft.date);
  const newestFirst = (records[0]?.draft.date ?? '') > (records.at(-1)?.draft.date ?? '');
  for (const line of newestFirst === turned ? lines : [...lines].reverse()) {
    // A balance outside the table belongs to the wallet of its rows.
    if (line.label?.isLoose) line.draft.wallet = records[0]?.draft.wallet ?? '';
    const key = `${line.draft.currency} ${line.draft.wallet.toLowerCase()}`;
    if (!accounts.has(key)) accounts.set(key, []);
    accounts.get(key)!.push(line);
  }
  return [...accounts.values()].map((account) => {
    const days = [...new Set(account.map(({ role, draft }) => (role === 'record' ? draft.date : '')))]
      .filter(Boolean)
      .sort();
    const placed = withEndsInPlace(account, days[0] ?? account[0]!.draft.date, days.at(-1) ?? '');
    return turned
      ? withEndsInPlace(
          placed.sort((a, b) => byDate(a.draft, b.draft)),
          days[0] ?? '',
          days.at(-1) ?? '',
        )
      : placed;
  });
}
