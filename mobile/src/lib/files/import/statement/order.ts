import { byDate, groupBy } from '#/lib/lists';
import { inSteps, type Progress } from '#/lib/progress';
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
export async function linesByWallet(lines: Line[], turned: boolean, progress: Progress): Promise<Line[][]> {
  const records = lines.filter(({ role, draft }) => role === 'record' && draft.date);
  const newestFirst = (records[0]?.draft.date ?? '') > (records.at(-1)?.draft.date ?? '');
  // A balance outside the table belongs to the wallet of its rows.
  for (const { label, draft } of lines) if (label?.isLoose) draft.wallet = records[0]?.draft.wallet ?? '';
  const byWallet = groupBy(
    newestFirst === turned ? lines : [...lines].reverse(),
    ({ draft }) => `${draft.currency} ${draft.wallet.toLowerCase()}`,
  );
  return inSteps(
    [...byWallet.values()],
    (ofWallet) => {
      const days = [...new Set(ofWallet.map(({ role, draft }) => (role === 'record' ? draft.date : '')))]
        .filter(Boolean)
        .sort();
      const placed = withEndsInPlace(ofWallet, days[0] ?? ofWallet[0]!.draft.date, days.at(-1) ?? '');
      return turned
        ? withEndsInPlace(
            placed.sort((a, b) => byDate(a.draft, b.draft)),
            days[0] ?? '',
            days.at(-1) ?? '',
          )
        : placed;
    },
    progress,
  );
}
