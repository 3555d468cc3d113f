import { useNavigation } from '@react-navigation/native';
import { useLocale } from '#/i18n';
import { closingText } from '#/i18n/names/cash';
import { Disc, Row } from '#/kit/layout/Row';
import { Amount } from '#/kit/text/Amount';
import { stillAgrees, type CashDay } from '#/lib/shop/cash';

/** A closed day. A tap opens its count. */
export function ClosingRow({ walletId, day, card }: { walletId: string; day: CashDay; card?: boolean }) {
  const locale = useLocale();
  const navigation = useNavigation();
  const { date, currency, counted } = day;
  const [title, caption] = [locale.day(date), closingText(locale, day)];
  return (
    <Row
      card={card}
      title={title}
      caption={caption}
      label={[title, caption, locale.money(counted!, currency)].join(', ')}
      leading={stillAgrees(day) ? <Disc icon="check" tone="gainInk" /> : <Disc icon="warning" />}
      trailing={<Amount value={counted!} currency={currency} />}
      onPress={() => navigation.navigate('CloseDay', { walletId, date, currency })}
    />
  );
}
