import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ledgerDues } from '#/db/shop/dues';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { IconButton } from '#/kit/controls/Button';
import { SearchField } from '#/kit/forms/Field';
import { Line, Stack } from '#/kit/layout/Layout';
import { Screen } from '#/kit/layout/Screen';
import { EmptyState } from '#/kit/layout/Status';
import { readPhoneSearch } from '#/lib/shop/phone';
import { useToday } from '#/platform/today';
import { revisionStore } from '#/stores/book';
import { useSettings } from '#/stores/settings';
import { space } from '#/theme';
import { CustomerList } from './CustomerList';
import { ChosenView, USUAL_VIEW, ViewSheet } from './ListView';
import { RecentCustomers } from './RecentCustomers';
import { TotalsCards } from './TotalsCards';

export function LedgerScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { country } = useSettings();
  const today = useToday();
  const dues = useRead(ledgerDues, today);
  const [search, setSearch] = useState('');
  const [view, setView] = useState(USUAL_VIEW);
  const [choosing, setChoosing] = useState(false);

  // Once something is saved, the customer who was looked up has been served and the next one is waiting.
  useEffect(() => revisionStore.subscribe(() => setSearch('')), []);

  const add = { label: t('ledger.addCustomer'), onPress: () => navigation.navigate('CustomerForm') };
  const wanted = search.trim();
  const addWanted = {
    label: t('ledger.addNamed', { name: wanted }),
    onPress: () =>
      navigation.navigate(
        'CustomerForm',
        readPhoneSearch(wanted, country) ? { phone: wanted } : { name: wanted },
      ),
  };

  function emptyList(searched: boolean) {
    if (searched) return <EmptyState text={t('common.noMatch')} action={addWanted} />;
    return dues?.length ? (
      <EmptyState text={t('common.noMatch')} />
    ) : (
      <EmptyState text={t('ledger.empty')} action={add} />
    );
  }

  return (
    <Screen
      root
      list
      title={t('tab.ledger')}
      add={add}
      actions={
        <IconButton
          icon="history"
          label={t('history.title')}
          onPress={() => navigation.navigate('History', { scope: 'business' })}
        />
      }
    >
      <Line gap="xs" style={styles.search}>
        <Stack grow>
          <SearchField label={t('ledger.search')} value={search} onChange={setSearch} />
        </Stack>
        <IconButton icon="filter" label={t('ledger.filterAndSort')} onPress={() => setChoosing(true)} />
      </Line>
      {dues && (
        <CustomerList
          // A search looks past the filter: "no match" must never lead to adding someone twice.
          query={wanted ? { today, sort: view.sort, search: wanted, country } : { today, ...view }}
          empty={emptyList}
          header={
            !wanted && (
              <Stack gap="xs" style={styles.header}>
                <TotalsCards dues={dues} />
                {view.filter === 'all' && <RecentCustomers />}
                <ChosenView view={view} onChange={setView} />
              </Stack>
            )
          }
        />
      )}
      {choosing && (
        <ViewSheet
          view={view}
          onChange={(chosen) => {
            setView(chosen);
            if (chosen.filter !== view.filter) setSearch('');
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingStart: space.lg, paddingEnd: space.xs, paddingBottom: space.sm },
  header: { marginBottom: -space.sm },
});
