import { useNavigation } from '@react-navigation/native';
import type { WalletPayment, WalletRecord } from '#/db/money/walletPage';
import type { Categories } from '#/hooks/money/useCategories';
import { useLocale } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import { forParty } from '#/i18n/names/suppliers';
import { Disc, Row } from '#/kit/layout/Row';
import { Amount } from '#/kit/text/Amount';
import { Text } from '#/kit/text/Text';
import { TransactionRow } from './TransactionRow';

interface Shown {
  /** The wallet's, after the row. */
  balance?: number;
  day?: string;
}

function PaymentRow({ payment, balance, day }: Shown & { payment: WalletPayment }) {
  const { id, name, party, description, change, currency } = payment;
  const locale = forParty(useLocale(), party);
  const { t, money } = locale;
  const navigation = useNavigation();
  const facts = [t('ledger.payment'), description, day];
  const after = balance === undefined ? undefined : money(balance, currency);
  return (
    <Row
      title={name}
      caption={joinFacts(locale, facts)}
      label={[
        name,
        ...facts,
        money(change, currency, { signed: true }),
        after && t('wallet.balanceAfter', { amount: after }),
      ]
        .filter(Boolean)
        .join(', ')}
      leading={<Disc icon="customer" tone={change > 0 ? 'gainInk' : 'lossInk'} />}
      trailing={
        <>
          <Amount value={change} currency={currency} signed tone={change > 0 ? 'gainInk' : 'ink'} />
          {after && (
            <Text variant="caption" tone="inkSoft">
              {after}
            </Text>
          )}
        </>
      }
      onPress={() => navigation.navigate('EntryForm', { id })}
    />
  );
}

/** A line of one wallet's list: a transaction, or a payment of the credit book. */
export function WalletRecordRow({
  record,
  categories,
  ...shown
}: Shown & { record: WalletRecord; categories: Categories }) {
  if ('change' in record) return <PaymentRow payment={record} {...shown} />;
  return (
    <TransactionRow
      inWallet
      transaction={record}
      categoryName={categories.nameOf(record.categoryId)}
      {...shown}
    />
  );
}
