import { useLocale, type Locale } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import { MEANING_NAMES } from '#/i18n/names/files';
import { Disc, Row } from '#/kit/layout/Row';
import { Text } from '#/kit/text/Text';
import { FIELD_NAMES } from '#/lib/files/import/fields';
import type { Preview } from '#/services/files/import/preview';

export type AnyItem = Preview['items'][number];

const SHOWN_LENGTH = 200;

interface Shown {
  title: string;
  details: (string | false | null | undefined)[];
  amount?: string;
}

function shownOf(locale: Locale, draft: NonNullable<AnyItem['draft']>): Shown {
  const { t, money } = locale;
  if ('party' in draft) {
    const details = [t(MEANING_NAMES[draft.party]), draft.phone && locale.phone(draft.phone), draft.note];
    return { title: draft.name, details, amount: money(draft.balance, draft.currency) };
  }
  if ('sku' in draft) {
    const { name, quantity, unit, cost, price, currency } = draft;
    const inStock = t('stock.withUnit', { quantity: locale.quantity(quantity), unit });
    const details = [inStock, !!cost && `${t(FIELD_NAMES.cost)} ${money(cost, currency)}`];
    return { title: name, details, amount: price ? money(price, currency) : undefined };
  }
  const { note, category, date, wallet, other, opening, mark, change, fee, currency } = draft;
  const kind = t(MEANING_NAMES[opening ? 'opening' : (mark ?? (change > 0 ? 'income' : 'expense'))]);
  const ends =
    other && (change < 0 ? { from: wallet, to: other.wallet } : { from: other.wallet, to: wallet });
  return {
    title: note || category || kind,
    details: [
      locale.day(date),
      (opening || mark) && !!(note || category) && kind,
      !!note && !other && category,
      ends ? (wallet ? t('transfer.route', ends) : other?.wallet) : wallet,
      fee !== 0 && `${t(FIELD_NAMES.fee)} ${money(fee, currency)}`,
    ],
    amount: money(change, currency, { signed: true }),
  };
}

/** A row as it will be stored, or as it is written if it cannot be. A tap takes or drops it. */
export function ItemRow({ item: { row, draft, cause }, onToggle }: { item: AnyItem; onToggle: () => void }) {
  const locale = useLocale();
  const { t } = locale;
  const written: Shown = { title: row.cells.filter(Boolean).join(' · '), details: [] };
  const { title, details, amount } = draft ? shownOf(locale, draft) : written;
  const why =
    cause &&
    t(cause.key, cause.field ? { ...cause.values, name: t(FIELD_NAMES[cause.field]) } : cause.values);
  const caption = [joinFacts(locale, details), why && t('import.line', { line: row.line, cause: why })]
    .filter(Boolean)
    .join('\n');
  const words = { title: title.slice(0, SHOWN_LENGTH), caption };
  if (!draft) return <Row {...words} />;
  return (
    <Row
      {...words}
      role="checkbox"
      aria-checked={!cause}
      label={[words.title, amount, caption].filter(Boolean).join(', ')}
      leading={<Disc icon={cause ? 'close' : 'check'} tone={cause ? 'inkSoft' : 'actionInk'} />}
      trailing={amount && <Text tone={cause ? 'inkSoft' : 'ink'}>{amount}</Text>}
      onPress={onToggle}
    />
  );
}
