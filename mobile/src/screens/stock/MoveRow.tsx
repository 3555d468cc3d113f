import { useNavigation } from '@react-navigation/native';
import type { ListedMove } from '#/db/stock/moves';
import { useLocale, type Locale } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import { quantityIn } from '#/i18n/names/stock';
import { Disc, Row } from '#/kit/layout/Row';
import { Text } from '#/kit/text/Text';

function moveName({ t }: Locale, { party, delta, reason, entryId }: ListedMove): string {
  if (!party) return reason || t(delta > 0 ? 'stock.added' : 'stock.removed');
  if (party === 'customer' ? delta > 0 : delta < 0) return t('ledger.return');
  if (party === 'customer') return t(entryId ? 'ledger.creditSale' : 'cash.sale');
  return t(entryId ? 'suppliers.bought' : 'preset.supplies');
}

/** A tap opens the adjustment, or the sale or purchase that the line is in. */
export function MoveRow({ move, unit, currency }: { move: ListedMove; unit: string; currency: string }) {
  const locale = useLocale();
  const navigation = useNavigation();
  const { id, productId, entryId, transactionId, delta, date, price, partyName } = move;
  const title = moveName(locale, move);
  const facts = [locale.day(date), partyName, price !== null && locale.money(price, currency)];
  const quantity = quantityIn(locale, delta, unit, { signed: true });

  function open() {
    if (entryId) navigation.navigate('EntryForm', { id: entryId });
    else if (transactionId) navigation.navigate('TransactionForm', { id: transactionId });
    else navigation.navigate('AdjustStock', { id: productId!, moveId: id });
  }

  return (
    <Row
      leading={<Disc icon={delta > 0 ? 'add' : 'remove'} tone={delta > 0 ? 'gainInk' : 'lossInk'} />}
      title={title}
      caption={joinFacts(locale, facts)}
      label={[title, ...facts, quantity].filter(Boolean).join(', ')}
      trailing={<Text variant="button">{quantity}</Text>}
      onPress={open}
    />
  );
}
