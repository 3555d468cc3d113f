import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { listProducts } from '#/db/stock/products';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { SearchField } from '#/kit/forms/Field';
import { List } from '#/kit/layout/List';
import { Disc, Row } from '#/kit/layout/Row';
import { Screen } from '#/kit/layout/Screen';
import { Badge, EmptyState } from '#/kit/layout/Status';
import { Text } from '#/kit/text/Text';
import { isLow } from '#/lib/stock/levels';
import { fold } from '#/lib/text/fold';
import { quantityIn } from './quantityIn';

export function StockScreen() {
  const locale = useLocale();
  const { t, compare } = locale;
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const products = useRead(listProducts);
  const sorted = useMemo(
    () => products && [...products].sort((a, b) => compare(a.name, b.name)),
    [products, compare],
  );
  const wanted = fold(search.trim());
  const shown = wanted
    ? sorted?.filter(({ name, sku }) => fold(`${name} ${sku ?? ''}`).includes(wanted))
    : sorted;

  return (
    <Screen
      root
      list
      title={t('tab.stock')}
      add={{ label: t('stock.add'), onPress: () => navigation.navigate('ProductForm') }}
    >
      <List
        cards
        header={
          !!products?.length && <SearchField label={t('common.search')} value={search} onChange={setSearch} />
        }
        rows={shown}
        keyOf={({ id }) => id}
        empty={<EmptyState text={t(products?.length ? 'common.noMatch' : 'stock.empty')} />}
        renderRow={(product) => {
          const quantity = quantityIn(locale, product.inStock, product.unit);
          const low = isLow(product) && t('stock.low');
          return (
            <Row
              card
              leading={<Disc icon="stock" />}
              title={product.name}
              caption={product.sku}
              label={[product.name, product.sku, quantity, low].filter(Boolean).join(', ')}
              trailing={
                <>
                  <Text variant="button">{quantity}</Text>
                  {low && <Badge text={low} tone="lossInk" />}
                </>
              }
              onPress={() => navigation.navigate('ProductDetail', { id: product.id })}
            />
          );
        }}
      />
    </Screen>
  );
}
