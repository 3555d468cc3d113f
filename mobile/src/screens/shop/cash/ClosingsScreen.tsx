import { pageClosings } from '#/db/shop/cash/closings';
import type { ScreenProps } from '#/hooks/routes';
import { usePages } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { List } from '#/kit/layout/List';
import { Screen } from '#/kit/layout/Screen';
import { EmptyState } from '#/kit/layout/Status';
import { ClosingRow } from './ClosingRow';

export function ClosingsScreen({ route: { params } }: ScreenProps<'Closings'>) {
  const { t } = useLocale();
  const { rows, loadMore } = usePages(pageClosings, params.walletId);
  return (
    <Screen list title={t('cash.closings')}>
      <List
        rows={rows}
        onEndReached={loadMore}
        keyOf={({ date, currency }) => date + currency}
        empty={<EmptyState text={t('cash.noClosings')} />}
        renderRow={(day) => <ClosingRow walletId={params.walletId} day={day} />}
      />
    </Screen>
  );
}
