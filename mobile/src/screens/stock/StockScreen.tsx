import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { listProducts } from '#/db/stock/products';
import { stockValue } from '#/db/stock/value';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import { quantityIn } from '#/i18n/names/stock';
import { Chip, Chips } from '#/kit/controls/Chip';
import { SearchField } from '#/kit/forms/Field';
import { List } from '#/kit/layout/List';
import { Disc, Row } from '#/kit/layout/Row';
import { Screen } from '#/kit/layout/Screen';
import { Badge, EmptyState } from '#/kit/layout/Status';
import { Text } from '#/kit/text/Text';
import { isLow } from '#/lib/stock/levels';
import { fold } from '#/lib/text/fold';
import { useToday } from '#/platform/today';
import { ValueCard } from './ValueCard';

export function StockScreen() {
  const locale = useLocale();
  const { t, compare } = locale;
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [inArchive, setInArchive] = useState(false);
  const values = useRead(stockValue, useToday());
  const listed = useRead(listProducts);
  // A value that came after the rows would push them from under her finger.
  const products = values && listed;
  const sorted = useMemo(
    () => products && [...products].sort((a, b) => compare(a.name, b.name)),
    [products, compare],
  );
  const wanted = fold(search.trim());
  const anyArchived = products?.some(({ archived }) => archived) ?? false;
  // A search looks in the archive too.
  const shown = sorted?.filter(({ name, sku, archived }) =>
    wanted ? fold(`${name} ${sku ?? ''}`).includes(wanted) : archived === (inArchive && anyArchived),
  );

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
          <>
            {!!products?.length && (
              <SearchField label={t('common.search')} value={search} onChange={setSearch} />
            )}
            {products && !wanted && <ValueCard values={values} />}
            {anyArchived && !wanted && (
              <Chips>
                <Chip
                  text={t('ledger.archived')}
                  selected={inArchive}
                  onPress={() => setInArchive(!inArchive)}
                />
              </Chips>
            )}
          </>
        }
        rows={shown}
        keyOf={({ id }) => id}
        empty={<EmptyState text={t(products?.length ? 'common.noMatch' : 'stock.empty')} />}
        renderRow={(product) => {
          const quantity = quantityIn(locale, product.inStock, product.unit);
          const price = product.price !== null && locale.money(product.price, product.currency);
          const badge = product.archived ? t('ledger.archived') : isLow(product) && t('stock.low');
          return (
            <Row
              card
              leading={<Disc icon="stock" />}
              title={product.name}
              caption={joinFacts(locale, [price, product.sku])}
              label={[product.name, price, product.sku, quantity, badge].filter(Boolean).join(', ')}
              trailing={
                <>
                  <Text variant="button">{quantity}</Text>
                  {badge && <Badge text={badge} tone={product.archived ? undefined : 'lossInk'} />}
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
