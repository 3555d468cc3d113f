import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  listReminderTurns,
  pageCustomers,
  type CustomerQuery,
  type ListedCustomer,
} from '#/db/shop/customerList';
import { attempt } from '#/hooks/actions';
import { usePages } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { List } from '#/kit/layout/List';
import { readBook } from '#/stores/book';
import { CustomerRow } from './CustomerRow';

interface Props {
  query: CustomerQuery;
  header?: ReactNode;
  empty: (searched: boolean) => ReactElement;
}

export function CustomerList({ query, header, empty }: Props) {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const { rows, filter: shown, loadMore } = usePages(pageCustomers, { ...query, language });
  const list = useRef<FlashListRef<ListedCustomer>>(null);
  useScrollToTop(list);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0 });
  }, [shown.search, shown.filter, shown.sort]);

  async function remindAll() {
    navigation.navigate('ReminderRound', { customerIds: await readBook(listReminderTurns, shown) });
  }
  const reminder = shown.filter === 'overdue' && shown.party !== 'supplier' && !!rows?.length && (
    <Button
      look="secondary"
      icon="remind"
      label={t('ledger.remindAll')}
      onPress={() => void attempt(remindAll)}
    />
  );

  return (
    <List
      cards
      ref={list}
      rows={rows}
      listing={shown.search}
      keyOf={({ id }) => id}
      renderRow={(customer) => (
        <CustomerRow
          customer={customer}
          withPhone={!!shown.search}
          withReminder={shown.filter === 'overdue'}
        />
      )}
      onEndReached={loadMore}
      empty={empty(!!shown.search)}
      header={
        (header || reminder) && (
          <>
            {header}
            {reminder}
          </>
        )
      }
    />
  );
}
