import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { SearchField } from '../../components/Field';
import { List } from '../../components/List';
import { Disc, Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Badge, EmptyState } from '../../components/Status';
import { Text } from '../../components/Text';
import { listProducts } from '../../db/products';
import { useRead } from '../../hooks/useRead';
import { useLocale } from '../../i18n';
import { fold } from '../../lib/fold';
import { isLow } from '../../lib/stock';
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
