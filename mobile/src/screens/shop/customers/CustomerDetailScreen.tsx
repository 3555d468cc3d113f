import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { EntryRow } from '#/components/shop/EntryRow';
import { getCustomer } from '#/db/shop/customers';
import { pageEntries } from '#/db/shop/statements';
import type { ScreenProps } from '#/hooks/routes';
import { useLeaveWhenGone } from '#/hooks/useLeaveWhenGone';
import { usePages, useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { forParty } from '#/i18n/names/suppliers';
import { nearDay } from '#/i18n/nearDay';
import { Button, IconButton } from '#/kit/controls/Button';
import { Line } from '#/kit/layout/Layout';
import { List } from '#/kit/layout/List';
import { Screen } from '#/kit/layout/Screen';
import { EmptyState } from '#/kit/layout/Status';
import { ALL_TIME } from '#/lib/time/days';
import { useToday } from '#/platform/today';
import { PeriodFilter, type PeriodChoice } from './PeriodFilter';
import { PeriodTotals } from './PeriodTotals';
import { StandingCard } from './StandingCard';

export function CustomerDetailScreen({ route: { params } }: ScreenProps<'CustomerDetail'>) {
  return <CustomerDetail key={params.id} customerId={params.id} />;
}

function CustomerDetail({ customerId }: { customerId: string }) {
  const navigation = useNavigation();
  const today = useToday();
  const [choice, setChoice] = useState<PeriodChoice>({ by: 'all', period: ALL_TIME });
  const { period } = choice;
  const customer = useRead(getCustomer, customerId, today);
  const { rows, loadMore } = usePages(pageEntries, { customerId, period });
  const locale = forParty(useLocale(), customer?.party);
  const { t } = locale;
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
          <EntryRow
            entry={entry}
            currency={customer.currency}
            party={customer.party}
            day={nearDay(locale, entry.date, today)}
          />
        )}
        onEndReached={loadMore}
        empty={<EmptyState text={t(filtered ? 'ledger.noEntriesInPeriod' : 'ledger.noEntries')} />}
        header={
          <>
            <StandingCard customer={customer} />
            <Line wrap>
              <Button grow look="loss" label={t('ledger.creditSale')} onPress={write('credit')} />
              <Button grow look="gain" label={t('ledger.payment')} onPress={write('payment')} />
            </Line>
            {(customer.entryCount > 0 || filtered) && <PeriodFilter choice={choice} onChange={setChoice} />}
            {filtered && <PeriodTotals customer={customer} period={period} />}
          </>
        }
      />
    </Screen>
  );
}
