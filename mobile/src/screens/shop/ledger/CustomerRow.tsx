import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { ListedCustomer } from '#/db/shop/customerList';
import { useCustomerName } from '#/hooks/shop/useCustomerName';
import { useLocale, type Locale } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import { balanceText } from '#/i18n/names/shop';
import { forParty } from '#/i18n/names/suppliers';
import { nearDay } from '#/i18n/nearDay';
import { Touch } from '#/kit/controls/Touch';
import { useCardStyles } from '#/kit/layout/Card';
import { Line } from '#/kit/layout/Layout';
import { Text } from '#/kit/text/Text';
import { dayOf, type Day } from '#/lib/time/days';
import { textRoom } from '#/platform/host';
import { useToday } from '#/platform/today';
import { space } from '#/theme';
import { INITIAL_ROOM, WithInitial } from './Initial';

function lastPaid(locale: Locale, { lastPayment, currency }: ListedCustomer, today: Day): string {
  if (!lastPayment) return locale.t('ledger.noPayment');
  const { amount, date } = lastPayment;
  return locale.t('ledger.lastPaid', {
    amount: locale.money(amount, currency),
    day: nearDay(locale, date, today),
  });
}

interface Props {
  customer: ListedCustomer;
  /** Tells namesakes apart in a search. */
  withPhone: boolean;
  withReminder: boolean;
}

export const CustomerRow = memo(function CustomerRow({ customer, withPhone, withReminder }: Props) {
  const locale = forParty(useLocale(), customer.party);
  const { t, money } = locale;
  const navigation = useNavigation();
  const today = useToday();
  const { id, phone, currency, balance, oldestDue, inBand, remindedAt } = customer;
  const nameOf = useCustomerName();
  const name = withPhone && phone ? customer.name : nameOf(id, customer.name);

  const standing = balanceText(locale, balance, currency);
  const overdue =
    customer.overdue > 0 && t('ledger.amountOverdue', { amount: money(customer.overdue, currency) });
  const facts = joinFacts(locale, [
    customer.archived && t('ledger.archived'),
    withPhone && phone && locale.phone(phone),
    oldestDue && t('ledger.dueSince', { day: locale.day(oldestDue) }),
    inBand && t('ledger.amountInBand', { amount: money(inBand, currency) }),
    withReminder &&
      remindedAt &&
      t('ledger.lastReminded', { day: nearDay(locale, dayOf(remindedAt), today) }),
  ]);
  const details = [facts, lastPaid(locale, customer, today)].filter(Boolean);

  return (
    <WithInitial name={name}>
      <Touch
        label={[name, standing, overdue, ...details].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('CustomerDetail', { id })}
        style={[useCardStyles().card, styles.card]}
      >
        <Line wrap style={styles.top}>
          <Text numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text
            variant="button"
            tone={balance > 0 ? 'ink' : balance < 0 ? 'gainInk' : 'inkSoft'}
            style={styles.standing}
          >
            {standing}
          </Text>
        </Line>
        {overdue && (
          <Text variant="caption" tone="lossInk">
            {overdue}
          </Text>
        )}
        {details.map((line, index) => (
          <Text key={index} variant="caption" tone="inkSoft">
            {line}
          </Text>
        ))}
      </Touch>
    </WithInitial>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: space.md, paddingStart: INITIAL_ROOM },
  top: { rowGap: 0, alignItems: 'baseline' },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(112) },
  standing: { maxWidth: '100%' },
});
