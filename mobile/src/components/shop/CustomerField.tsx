import type { Party } from '@ledger/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { pageCustomers } from '#/db/shop/customerList';
import { forParty } from '#/i18n/names/suppliers';
import type { FieldProps } from '#/kit/forms/form';
import { usePages } from '#/hooks/useRead';
import { useRecord } from '#/hooks/useRecord';
import { useCustomerName } from '#/hooks/shop/useCustomerName';
import { useLocale } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import { balanceText } from '#/i18n/names/shop';
import { Button } from '#/kit/controls/Button';
import { Touch } from '#/kit/controls/Touch';
import { Field, SearchField, useFieldStyles } from '#/kit/forms/Field';
import { Stack } from '#/kit/layout/Layout';
import { List } from '#/kit/layout/List';
import { Row } from '#/kit/layout/Row';
import { EmptyState } from '#/kit/layout/Status';
import { Sheet } from '#/kit/overlays/Sheet';
import { Icon } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { fold } from '#/lib/text/fold';
import { useToday } from '#/platform/today';
import { useSettings } from '#/stores/settings';
import { space } from '#/theme';

interface Props extends Omit<FieldProps<string>, 'value'> {
  /** The customer's id. */
  value: string | null;
  /** Whom it offers. With `any`, it speaks of customers. */
  party?: Party | 'any';
  /** Offers only customers with this currency. */
  currency?: string;
  /** Starts with the list open. */
  autoOpen?: boolean;
  /** Given, a searched name that nobody has can be added. */
  onAdd?: (name: string) => void;
}

export function CustomerSheet({
  value,
  onChange,
  party,
  currency,
  onAdd,
  onClose,
}: Props & { onClose: () => void }) {
  const locale = useLocale();
  const { t } = forParty(locale, party);
  const { country } = useSettings();
  const [search, setSearch] = useState('');
  const { rows, loadMore } = usePages(pageCustomers, {
    today: useToday(),
    sort: 'name',
    language: locale.language,
    party,
    search,
    currency,
    country,
  });

  const nameOf = useCustomerName();
  const name = search.trim();
  const closeAnd = (action: (text: string) => void, text: string) => () => {
    onClose();
    action(text);
  };
  const add =
    onAdd && name ? { label: t('ledger.addNamed', { name }), onPress: closeAnd(onAdd, name) } : undefined;
  return (
    <Sheet title={t('ledger.chooseCustomer')} onClose={onClose} list>
      <Stack style={styles.search}>
        <SearchField autoFocus label={t('ledger.search')} value={search} onChange={setSearch} />
      </Stack>
      <List
        rows={rows}
        keyOf={({ id }) => id}
        onEndReached={loadMore}
        empty={<EmptyState text={t(name ? 'common.noMatch' : 'ledger.empty')} action={add} />}
        ListFooterComponent={
          add && rows?.length && rows.every((other) => fold(other.name) !== fold(name)) ? (
            <Button look="link" icon="add" {...add} />
          ) : null
        }
        renderRow={(customer) => {
          // A phone number stands beneath the name already.
          const shown = customer.phone ? customer.name : nameOf(customer.id, customer.name);
          const details = [
            customer.phone && locale.phone(customer.phone),
            balanceText(forParty(locale, customer.party), customer.balance, customer.currency),
          ].filter(Boolean);
          return (
            <Row
              title={shown}
              caption={joinFacts(locale, details)}
              label={[shown, ...details].join(', ')}
              role="radio"
              aria-checked={customer.id === value}
              end={customer.id === value ? 'check' : undefined}
              onPress={closeAnd(onChange, customer.id)}
            />
          );
        }}
      />
    </Sheet>
  );
}

/** Picks one customer from a list that can be searched. */
export function CustomerField(props: Props) {
  const { t } = forParty(useLocale(), props.party);
  const field = useFieldStyles();
  const [open, setOpen] = useState(props.autoOpen ?? false);
  const customer = useRecord('customers', props.value ?? undefined);
  const label = t('ledger.customer');
  const nameOf = useCustomerName();
  const text = props.value ? nameOf(props.value, customer?.name ?? '') : t('ledger.chooseCustomer');
  return (
    <Field label={label} error={props.error}>
      <Touch label={`${label}, ${text}`} onPress={() => setOpen(true)} style={[field.well, field.face]}>
        <Text tone={props.value ? 'ink' : 'inkSoft'} style={field.faceText}>
          {text}
        </Text>
        <Icon name="expand" tone="inkSoft" />
      </Touch>
      {open && <CustomerSheet {...props} onClose={() => setOpen(false)} />}
    </Field>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg } });
