import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CustomerStanding } from '#/db/shop/customers';
import { useLocale } from '#/i18n';
import { balanceText } from '#/i18n/names/shop';
import { forParty } from '#/i18n/names/suppliers';
import { Line } from '#/kit/layout/Layout';
import { Notice } from '#/kit/layout/Status';
import { Icon } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';

interface Props {
  customer: CustomerStanding;
  /** What saving would add to the balance; null while no amount is typed. */
  change: number | null;
  /** Stands where the balance after will be. */
  children?: ReactNode;
}

/** The balance before and after saving, and what the shopkeeper should know first. It never stops a save. */
export function BalancePreview({
  customer: { party, balance, currency, creditLimit },
  change,
  children,
}: Props) {
  const locale = forParty(useLocale(), party);
  const { t, money } = locale;
  const after = balance + (change ?? 0);
  return (
    <>
      {after < 0 && after < balance && (
        <Notice kind="warning" text={t('ledger.overpaid', { amount: money(-after, currency) })} />
      )}
      {creditLimit !== null && after > creditLimit && after > balance && (
        <Notice kind="warning" text={t('ledger.overLimit', { amount: money(creditLimit, currency) })} />
      )}
      <Line spread wrap style={styles.line}>
        <View accessible testID="balance-before" style={styles.side}>
          <Text variant="caption" tone="inkSoft">
            {t('ledger.balanceBefore')}
          </Text>
          <Text>{balanceText(locale, balance, currency)}</Text>
        </View>
        {children}
        {change !== null && (
          <>
            <Icon name="next" tone="inkSoft" />
            <View accessible testID="balance-after" style={styles.side}>
              <Text variant="caption" tone="inkSoft" align="end">
                {t('ledger.balanceAfter')}
              </Text>
              <Text variant="button" align="end">
                {balanceText(locale, after, currency)}
              </Text>
            </View>
          </>
        )}
      </Line>
    </>
  );
}

const styles = StyleSheet.create({ line: { rowGap: 0 }, side: { flexGrow: 1, maxWidth: '100%' } });
