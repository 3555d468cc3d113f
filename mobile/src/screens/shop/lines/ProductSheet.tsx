import { MAX_LENGTH, type Party } from '@ledger/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { offerProducts, type OfferedProduct } from '#/db/stock/picker';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import { quantityIn } from '#/i18n/names/stock';
import { FieldError, SearchField } from '#/kit/forms/Field';
import { Stack } from '#/kit/layout/Layout';
import { List } from '#/kit/layout/List';
import { Disc, Row } from '#/kit/layout/Row';
import { EmptyState } from '#/kit/layout/Status';
import { Sheet } from '#/kit/overlays/Sheet';
import { Text } from '#/kit/text/Text';
import { readName, Refusal } from '#/lib/refusal';
import { fold } from '#/lib/text/fold';
import { space } from '#/theme';
import type { Offer } from './typedItems';

interface Props {
  party: Party;
  currency: string;
  onPick: (offer: Offer) => void;
  onClose: () => void;
}

const ONE = 1000;

export const oneOf = ({ id, name, unit, price }: OfferedProduct): Offer => ({
  productId: id,
  name,
  unit,
  price,
  quantity: ONE,
});

/** Picks a product, or takes what was typed as an item of its own. */
export function ProductSheet({ party, currency, onPick, onClose }: Props) {
  const locale = useLocale();
  const { t, money } = locale;
  const [search, setSearch] = useState('');
  const products = useRead(offerProducts, { search, party, currency });
  const name = search.trim() ? readName(search, MAX_LENGTH.name) : null;
  // Written as free text, a product on the list would be sold without leaving the stock.
  const isFreeText = typeof name === 'string' && products?.every((other) => fold(other.name) !== fold(name));

  return (
    <Sheet title={t('items.add')} onClose={onClose} list>
      <Stack gap="xs" style={styles.search}>
        <SearchField autoFocus label={t('items.search')} value={search} onChange={setSearch} />
        <FieldError error={name instanceof Refusal ? t(name.key, name.values) : undefined} />
      </Stack>
      <List
        rows={products}
        keyOf={({ id }) => id}
        empty={name ? <></> : <EmptyState text={t('items.typeName')} />}
        ListFooterComponent={
          isFreeText ? (
            <Row
              leading={<Disc icon="add" />}
              title={name}
              caption={t('items.notInStock')}
              onPress={() => onPick({ productId: null, name, unit: '', price: null, quantity: ONE })}
            />
          ) : null
        }
        renderRow={(product) => {
          const facts = [product.sku, quantityIn(locale, product.inStock, product.unit)];
          const price = product.price !== null && money(product.price, currency);
          return (
            <Row
              title={product.name}
              caption={joinFacts(locale, facts)}
              label={[product.name, ...facts, price].filter(Boolean).join(', ')}
              trailing={price && <Text variant="button">{price}</Text>}
              onPress={() => onPick(oneOf(product))}
            />
          );
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg } });
