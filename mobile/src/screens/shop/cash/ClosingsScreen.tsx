import { useNavigation } from '@react-navigation/native';
import { pageClosings } from '#/db/shop/cash/closings';
import type { ScreenProps } from '#/hooks/routes';
import { usePages } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { closingText } from '#/i18n/names/cash';
import { List } from '#/kit/layout/List';
import { Disc, Row } from '#/kit/layout/Row';
import { Screen } from '#/kit/layout/Screen';
import { EmptyState } from '#/kit/layout/Status';
import { Amount } from '#/kit/text/Amount';
import { stillAgrees, type CashDay } from '#/lib/shop/cash';

export function ClosingsScreen({ route: { params } }: ScreenProps<'Closings'>) {
  const locale = useLocale();
  const navigation = useNavigation();
  const { rows, loadMore } = usePages(pageClosings, params.walletId);

  function row(day: CashDay) {
    const { date, currency, counted } = day;
    const [title, caption] = [locale.day(date), closingText(locale, day)];
    return (
      <Row
        title={title}
        caption={caption}
        label={[title, caption, locale.money(counted!, currency)].join(', ')}
        leading={stillAgrees(day) ? <Disc icon="check" tone="gainInk" /> : <Disc icon="warning" />}
        trailing={<Amount value={counted!} currency={currency} />}
        onPress={() => navigation.navigate('CloseDay', { ...params, date, currency })}
      />
    );
  }

  return (
    <Screen list title={locale.t('cash.closings')}>
      <List
        rows={rows}
        onEndReached={loadMore}
        keyOf={({ date, currency }) => date + currency}
        empty={<EmptyState text={locale.t('cash.noClosings')} />}
        renderRow={row}
      />
    </Screen>
  );
}
