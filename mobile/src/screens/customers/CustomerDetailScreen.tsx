import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, IconButton } from '../../components/Button';
import { EntryRow } from '../../components/EntryRow';
import { Line } from '../../components/Layout';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/Status';
import { getCustomer } from '../../db/customers';
import { pageEntries } from '../../db/statements';
import type { ScreenProps } from '../../hooks/routes';
import { useLeaveWhenGone } from '../../hooks/useLeaveWhenGone';
import { usePages, useRead } from '../../hooks/useRead';
import { useLocale } from '../../i18n';
import { nearDay } from '../../i18n/nearDay';
import { ALL_TIME } from '../../lib/days';
import { useToday } from '../../stores/today';
import { AccountCard } from './AccountCard';
import { PeriodFilter, type PeriodChoice } from './PeriodFilter';
import { PeriodTotals } from './PeriodTotals';

export function CustomerDetailScreen({ route: { params } }: ScreenProps<'CustomerDetail'>) {
  return <CustomerDetail key={params.id} customerId={params.id} />;
}

function CustomerDetail({ customerId }: { customerId: string }) {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const today = useToday();
  const [choice, setChoice] = useState<PeriodChoice>({ by: 'all', period: ALL_TIME });
  const { period } = choice;
  const customer = useRead(getCustomer, customerId, today);
  const { rows, loadMore } = usePages(pageEntries, { customerId, period });
  useLeaveWhenGone(customer);

  if (!customer) return null;
  const write = (kind: 'credit' | 'payment') => () => navigation.navigate('EntryForm', { customerId, kind });
  const filtered = choice.by !== 'all';
  return (
    <Screen
      list
      title={customer.name}
      actions={
        <>
          <IconButton
            icon="report"
            label={t('ledger.statement')}
            onPress={() => navigation.navigate('ReportPreview', { type: 'statement', customerId, period })}
          />
          <IconButton
            icon="edit"
            label={t('ledger.editCustomer')}
            onPress={() => navigation.navigate('CustomerForm', { id: customerId })}
          />
        </>
      }
    >
      <List
        rows={rows}
        keyOf={({ id }) => id}
        renderRow={(entry) => (
          <EntryRow entry={entry} currency={customer.currency} day={nearDay(locale, entry.date, today)} />
        )}
        onEndReached={loadMore}
        empty={<EmptyState text={t(filtered ? 'ledger.noEntriesInPeriod' : 'ledger.noEntries')} />}
        header={
          <>
            <AccountCard customer={customer} />
            <Line wrap>
              <Button grow look="loss" label={t('ledger.creditSale')} onPress={write('credit')} />
              <Button grow look="gain" label={t('ledger.payment')} onPress={write('payment')} />
            </Line>
            {(customer.entryCount > 0 || filtered) && <PeriodFilter choice={choice} onChange={setChoice} />}
            {filtered && <PeriodTotals customerId={customerId} period={period} />}
          </>
        }
      />
    </Screen>
  );
}
