import type { ScreenProps } from '#/hooks/routes';
import { useLocale } from '#/i18n';
import { BAND_NAMES } from '#/i18n/names/shop';
import { Screen } from '#/kit/layout/Screen';
import { EmptyState } from '#/kit/layout/Status';
import { useToday } from '#/platform/today';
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
