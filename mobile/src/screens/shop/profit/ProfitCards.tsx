import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { shopProfit } from '#/db/shop/cash/profit';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { stockNote } from '#/i18n/names/cash';
import { Touch } from '#/kit/controls/Touch';
import { Card, SectionTitle } from '#/kit/layout/Card';
import { Divider, Line } from '#/kit/layout/Layout';
import { Amount } from '#/kit/text/Amount';
import { Icon } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { profitOf, type ShopProfit } from '#/lib/shop/profit';
import { profitLines, standingLines, type Behind, type ProfitLine } from '#/lib/shop/profitLines';
import type { Period } from '#/lib/time/days';
import { size, space } from '#/theme';

function LineRow({ line, shop, isPart }: { line: ProfitLine; shop: ShopProfit; isPart?: boolean }) {
  const { t, money } = useLocale();
  const navigation = useNavigation();
  const { name, amount, behind } = line;
  const { currency, period } = shop;

  function open(records: Behind) {
    if (records === 'stock') navigation.navigate('StockTab', { screen: 'Stock', pop: true });
    else if (typeof records === 'string')
      navigation.navigate('LedgerTab', { screen: 'Ledger', params: { part: records }, pop: true });
    else navigation.navigate('History', { ...records, range: period, picks: { ...records.picks, currency } });
  }

  const figure = (
    <Line grow spread wrap style={styles.figure}>
      <Text variant={isPart ? 'label' : 'button'} tone={isPart ? 'inkSoft' : 'ink'}>
        {t(name)}
      </Text>
      <Amount value={amount} currency={currency} variant={isPart ? 'label' : 'button'} />
    </Line>
  );
  const label = `${t(name)}, ${money(amount, currency)}`;
  return behind ? (
    <Touch once label={label} onPress={() => open(behind)} style={[styles.row, isPart && styles.part]}>
      {figure}
      <Icon name="next" tone="inkSoft" />
    </Touch>
  ) : (
    <View accessible testID={name} style={[styles.row, styles.sum]}>
      {figure}
    </View>
  );
}

/** One currency's profit with the lines that add up to it, and how the shop then stood. */
export function ProfitCards({ period, currency }: { period: Period; currency: string }) {
  const locale = useLocale();
  const { t } = locale;
  const shop = useRead(shopProfit, period, currency);
  if (!shop) return null;
  const profit = profitOf(shop);
  const note = stockNote(locale, shop);
  return (
    <>
      <Card rows>
        <View accessible testID="profit" style={styles.headline}>
          <Text variant="label" tone="inkSoft">
            {t(profit < 0 ? 'profit.loss' : 'project.profit')}
          </Text>
          <Amount
            value={profit}
            currency={currency}
            variant="balance"
            tone={profit < 0 ? 'lossInk' : 'gainInk'}
          />
        </View>
        {profitLines(shop).map((line) => (
          <Fragment key={line.name}>
            <Divider />
            <LineRow line={line} shop={shop} />
            {line.parts?.map((part) => (
              <LineRow key={part.name} isPart line={part} shop={shop} />
            ))}
          </Fragment>
        ))}
      </Card>
      {!!note && (
        <Text variant="caption" tone="inkSoft">
          {note}
        </Text>
      )}
      <SectionTitle title={t('profit.atEnd')} />
      <Card rows>
        {standingLines(shop).map((line) => (
          <LineRow key={line.name} line={line} shop={shop} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  headline: { paddingVertical: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: size.target },
  part: { paddingStart: space.md },
  sum: { paddingEnd: size.icon + space.xs },
  figure: { rowGap: 0 },
});
