import type { StockMove } from '@ledger/shared';
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '#/i18n';
import { Disc, Row } from '#/kit/layout/Row';
import { Text } from '#/kit/text/Text';
import { quantityIn } from './quantityIn';

/** A tap changes or deletes the adjustment. */
export function MoveRow({ move, unit }: { move: StockMove; unit: string }) {
  const locale = useLocale();
  const navigation = useNavigation();
  const { id, productId, delta, reason, date } = move;
  const title = reason || locale.t(delta > 0 ? 'stock.added' : 'stock.removed');
  const quantity = quantityIn(locale, delta, unit, { signed: true });
  return (
    <Row
      leading={<Disc icon={delta > 0 ? 'add' : 'remove'} tone={delta > 0 ? 'gainInk' : 'lossInk'} />}
      title={title}
      caption={locale.day(date)}
      label={[title, locale.day(date), quantity].join(', ')}
      trailing={<Text variant="button">{quantity}</Text>}
      onPress={() => navigation.navigate('AdjustStock', { id: productId, moveId: id })}
    />
  );
}
