import type { Party } from '@ledger/shared';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ledgerDues } from '#/db/shop/dues';
import { afterWrites } from '#/hooks/afterWrites';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { forParty } from '#/i18n/names/suppliers';
import { IconButton } from '#/kit/controls/Button';
import { SearchField } from '#/kit/forms/Field';
import { Line, Stack } from '#/kit/layout/Layout';
import { EmptyState } from '#/kit/layout/Status';
import { readPhoneSearch } from '#/lib/shop/phone';
import { useToday } from '#/platform/today';
import { useSettings } from '#/stores/settings';
import { space } from '#/theme';
import { CustomerList } from './CustomerList';
import { ChosenView, USUAL_VIEW, ViewSheet } from './ListView';
import { RecentCustomers } from './RecentCustomers';
import { TotalsCards } from './TotalsCards';

/** The customers or the suppliers: their totals, and a list that can be searched. */
export function Parties({ party }: { party: Party }) {
  const { t } = forParty(useLocale(), party);
  const navigation = useNavigation();
  const { country } = useSettings();
  const today = useToday();
  const dues = useRead(ledgerDues, today, party);
  const [search, setSearch] = useState('');
  const [view, setView] = useState(USUAL_VIEW);
  const [choosing, setChoosing] = useState(false);

  // Once something is saved, the customer who was looked up has been served and the next one is waiting.
  useEffect(() => afterWrites(navigation, () => setSearch('')), [navigation]);

  const add = {
    label: t('ledger.addCustomer'),
    onPress: () => navigation.navigate('CustomerForm', { party }),
  };
  const wanted = search.trim();
  const addWanted = {
    label: t('ledger.addNamed', { name: wanted }),
    onPress: () =>
      navigation.navigate(
        'CustomerForm',
        readPhoneSearch(wanted, country) ? { party, phone: wanted } : { party, name: wanted },
      ),
  };

  function emptyList(searched: boolean) {
    if (searched) return <EmptyState text={t('common.noMatch')} action={addWanted} />;
    return dues?.length !== 0 ? (
      <EmptyState text={t('common.noMatch')} />
    ) : (
      <EmptyState text={t('ledger.empty')} action={add} />
    );
  }

  return (
    <>
      <Line gap="xs" style={styles.search}>
        <Stack grow>
          <SearchField label={t('ledger.search')} value={search} onChange={setSearch} />
        </Stack>
        <IconButton icon="filter" label={t('ledger.filterAndSort')} onPress={() => setChoosing(true)} />
      </Line>
      <CustomerList
        // A search looks past the filter: "no match" must never lead to adding someone twice.
        query={
          wanted ? { today, party, sort: view.sort, search: wanted, country } : { today, party, ...view }
        }
        empty={emptyList}
        header={
          !wanted && (
            <Stack gap="xs" style={styles.header}>
              <TotalsCards party={party} dues={dues ?? []} />
              {view.filter === 'all' && <RecentCustomers party={party} />}
              <ChosenView party={party} view={view} onChange={setView} />
            </Stack>
          )
        }
      />
      {choosing && (
        <ViewSheet
          party={party}
          view={view}
          onChange={(chosen) => {
            setView(chosen);
            if (chosen.filter !== view.filter) setSearch('');
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingStart: space.lg, paddingEnd: space.xs, paddingBottom: space.sm },
  header: { marginBottom: -space.sm },
});
