import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/Status';
import type { ScreenProps } from '../../hooks/routes';
import { useLocale } from '../../i18n';
import { BAND_NAMES } from '../../i18n/ledger';
import { useToday } from '../../stores/today';
import { CustomerList } from './CustomerList';

export function DebtorsScreen({ route: { params } }: ScreenProps<'Debtors'>) {
  const { t } = useLocale();
  const today = useToday();
  const bandName = params.band === undefined ? undefined : BAND_NAMES[params.band];
  return (
    <Screen list title={t(bandName ?? 'ledger.overdue')}>
      <CustomerList
        query={{ today, ...params, filter: bandName ? 'owing' : 'overdue' }}
        empty={() => <EmptyState text={t('common.noMatch')} />}
      />
    </Screen>
  );
}
