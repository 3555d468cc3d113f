import { useNavigation } from '@react-navigation/native';
import { Amount } from '../../components/Amount';
import { Disc, Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { ListedCustomer } from '../../db/customerList';
import { useLocale } from '../../i18n';
import { standingWord } from '../../i18n/ledger';
import { nearDay } from '../../i18n/nearDay';
import { useToday } from '../../stores/today';

function Standing({ balance, currency }: ListedCustomer) {
  const locale = useLocale();
  return (
    <>
      {balance !== 0 && (
        <Amount value={Math.abs(balance)} currency={currency} tone={balance < 0 ? 'gainInk' : 'ink'} />
      )}
      <Text variant="caption" tone={balance < 0 ? 'gainInk' : 'inkSoft'}>
        {standingWord(locale, balance)}
      </Text>
    </>
  );
}

/** `withPhone` tells namesakes apart in a search. */
export function CustomerRow({ customer, withPhone }: { customer: ListedCustomer; withPhone: boolean }) {
  const locale = useLocale();
  const { t, money } = locale;
  const navigation = useNavigation();
  const today = useToday();
  const { id, name, phone, currency, balance, lastPayment, oldestDue, inBand } = customer;

  const details = [
    customer.archived && t('ledger.archived'),
    withPhone && phone && locale.phone(phone),
    oldestDue && t('ledger.dueSince', { day: locale.day(oldestDue) }),
    inBand && t('ledger.amountInBand', { amount: money(inBand, currency) }),
    lastPayment
      ? t('ledger.lastPaid', {
          amount: money(lastPayment.amount, currency),
          day: nearDay(locale, lastPayment.date, today),
        })
      : t('ledger.noPayment'),
  ].filter(Boolean);
  const overdue =
    customer.overdue > 0 && t('ledger.amountOverdue', { amount: money(customer.overdue, currency) });
  const standing =
    `${balance ? money(Math.abs(balance), currency) : ''} ${standingWord(locale, balance)}`.trim();

  return (
    <Row
      card
      title={name}
      caption={
        <>
          {overdue && <Text tone="lossInk">{`${overdue}\n`}</Text>}
          {details.join('\n')}
        </>
      }
      label={[name, overdue, ...details, standing].filter(Boolean).join(', ')}
      leading={<Disc letter={[...name][0]?.toUpperCase()} />}
      trailing={<Standing {...customer} />}
      onPress={() => navigation.navigate('CustomerDetail', { id })}
    />
  );
}
