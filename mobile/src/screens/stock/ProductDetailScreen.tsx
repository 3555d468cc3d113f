import { useNavigation } from '@react-navigation/native';
import { stockMovesPage } from '#/db/stock/moves';
import { getProduct, type StockedProduct } from '#/db/stock/products';
import type { ScreenProps } from '#/hooks/routes';
import { useLeaveWhenGone } from '#/hooks/useLeaveWhenGone';
import { usePages, useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Button, IconButton } from '#/kit/controls/Button';
import { Card, SectionTitle } from '#/kit/layout/Card';
import { Divider, Line, Stack } from '#/kit/layout/Layout';
import { List } from '#/kit/layout/List';
import { Screen } from '#/kit/layout/Screen';
import { Badge, EmptyState } from '#/kit/layout/Status';
import { Text } from '#/kit/text/Text';
import { isLow } from '#/lib/stock/levels';
import { MoveRow } from './MoveRow';
import { quantityIn } from '#/i18n/names/stock';

function ProductCard({ product }: { product: StockedProduct }) {
  const locale = useLocale();
  const { t, money } = locale;
  const { sku, unit, price, cost, currency, quantity, lowStockAt, inStock } = product;
  const details = [
    [t('stock.sku'), sku],
    [t('stock.price'), price !== null && money(price, currency)],
    [t('stock.cost'), cost !== null && money(cost, currency)],
    [t('stock.starting'), quantityIn(locale, quantity, unit)],
    [t('stock.lowAt'), lowStockAt !== null && quantityIn(locale, lowStockAt, unit)],
  ] as const;
  return (
    <Card>
      <Line spread wrap>
        <Stack gap="none" accessible testID="in-stock" style={narrowing}>
          <Text variant="label" tone="inkSoft">
            {t('stock.inStock')}
          </Text>
          <Text variant="balance">{quantityIn(locale, inStock, unit)}</Text>
        </Stack>
        {isLow(product) && <Badge text={t('stock.low')} tone="lossInk" />}
        {product.archived && <Badge text={t('ledger.archived')} />}
      </Line>
      <Divider />
      {details.map(
        ([label, value]) =>
          value && (
            <Line key={label} spread wrap accessible>
              <Text variant="label" tone="inkSoft" style={narrowing}>
                {label}
              </Text>
              <Text style={narrowing}>{value}</Text>
            </Line>
          ),
      )}
    </Card>
  );
}

const narrowing = { maxWidth: '100%' } as const;

export function ProductDetailScreen({ route: { params } }: ScreenProps<'ProductDetail'>) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const product = useRead(getProduct, params.id);
  const moves = usePages(stockMovesPage, params.id);
  useLeaveWhenGone(product);
  if (!product) return null;

  return (
    <Screen
      list
      title={product.name}
      actions={
        <IconButton
          icon="edit"
          label={t('stock.edit')}
          onPress={() => navigation.navigate('ProductForm', params)}
        />
      }
    >
      <List
        header={
          <>
            <ProductCard product={product} />
            <Button label={t('stock.adjust')} onPress={() => navigation.navigate('AdjustStock', params)} />
            <SectionTitle title={t('stock.history')} />
          </>
        }
        rows={moves.rows}
        onEndReached={moves.loadMore}
        keyOf={({ id }) => id}
        empty={<EmptyState text={t('stock.noHistory')} />}
        renderRow={(move) => <MoveRow move={move} unit={product.unit} currency={product.currency} />}
      />
    </Screen>
  );
}
