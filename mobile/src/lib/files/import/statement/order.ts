import { byDate, groupBy } from '#/lib/lists';
import type { Line } from './lines';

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
export async function linesByWallet(
  lines: Line[],
  turned: boolean,
  pause: () => Promise<void>,
): Promise<Line[][]> {
  const records = lines.filter(({ role, draft }) => role === 'record' && draft.date);
  const newestFirst = (records[0]?.draft.date ?? '') > (records.at(-1)?.draft.date ?? '');
  // A balance outside the table belongs to the wallet of its rows.
  for (const { label, draft } of lines) if (label?.isLoose) draft.wallet = records[0]?.draft.wallet ?? '';
  await pause();
  const byWallet = groupBy(
    newestFirst === turned ? lines : [...lines].reverse(),
    ({ draft }) => `${draft.currency} ${draft.wallet.toLowerCase()}`,
  );
  const ordered = [];
  for (const ofWallet of byWallet.values()) {
    await pause();
    const days = [...new Set(ofWallet.map(({ role, draft }) => (role === 'record' ? draft.date : '')))]
      .filter(Boolean)
      .sort();
    const [first, last] = [days[0] ?? '', days.at(-1) ?? ''];
    await pause();
    const placed = withEndsInPlace(ofWallet, first || ofWallet[0]!.draft.date, last);
    await pause();
    ordered.push(
      turned
        ? withEndsInPlace(
            placed.sort((a, b) => byDate(a.draft, b.draft)),
            first,
            last,
          )
        : placed,
    );
  }
  return ordered;
}
