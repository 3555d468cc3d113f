import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { touchProps, type RecordRowProps } from '#/components/recordRow';
import type { ListedTransaction } from '#/db/money/transactions';
import { useCategoryLook } from '#/hooks/money/useCategories';
import { useWallets } from '#/hooks/money/useWallets';
import { useLocale } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import { markName, placeName } from '#/i18n/names/wallets';
import { Disc, Row } from '#/kit/layout/Row';
import { Amount } from '#/kit/text/Amount';
import type { IconName } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { MONEY } from '#/lib/money/figures';
import { CategoryDisc } from './CategoryDisc';

interface Props extends RecordRowProps {
  transaction: ListedTransaction;
  categoryName: string;
  /** The list is one wallet's, so a transfer is money in or out. */
  inWallet?: boolean;
  /** The wallet's balance after it. */
  balance?: number;
}

function iconOf({ type, opening, mark }: ListedTransaction): IconName {
  if (opening) return 'wallet';
  return mark === 'transfer' ? 'transfer' : mark === 'refund' ? 'undo' : mark === 'count' ? 'count' : type;
}

export const TransactionRow = memo(function TransactionRow({
  transaction,
  categoryName,
  inWallet,
  balance,
  day,
  highlight = String,
  shorten = String,
  amountMatched,
  selection,
  onLongPress,
}: Props) {
  const locale = useLocale();
  const { t, money } = locale;
  const navigation = useNavigation();
  const wallets = useWallets();
  const look = useCategoryLook(transaction.categoryId);
  const { id, currency, note, other, walletId } = transaction;

  const mark = markName(locale, transaction);
  const kinds = mark ? [mark, transaction.categoryId && categoryName] : [categoryName];
  const placed = wallets && (other || (!inWallet && wallets.isOneOfSeveral(walletId)));
  const [title = '', ...facts] = [
    note,
    ...kinds,
    placed && placeName(locale, transaction, wallets.nameOf),
    day,
  ].filter((fact): fact is string => Boolean(fact));
  const caption = joinFacts(locale, facts);

  // Between her own wallets nothing is gained or spent, so the amount has no sign.
  const signed = Boolean(inWallet) || other?.scope !== transaction.scope;
  const value = signed ? MONEY.effectOf(transaction) : transaction.amount;
  const exchanged = other && other.currency !== currency ? money(other.amount, other.currency) : undefined;
  const after = balance === undefined ? undefined : money(balance, currency);
  const beneath = after ?? exchanged;
  const icon = selection?.selected ? 'check' : iconOf(transaction);
  return (
    <Row
      title={highlight(note ? shorten(note) : title)}
      caption={caption && highlight(caption)}
      label={[
        title,
        ...facts,
        money(value, currency, { signed }),
        exchanged,
        after && t('wallet.balanceAfter', { amount: after }),
      ]
        .filter(Boolean)
        .join(', ')}
      leading={
        look && icon === transaction.type ? (
          <CategoryDisc {...look} />
        ) : (
          <Disc
            icon={icon}
            tone={icon === 'income' ? 'gainInk' : icon === 'expense' ? 'lossInk' : 'actionInk'}
          />
        )
      }
      trailing={
        <>
          <Amount
            matched={amountMatched}
            value={value}
            currency={currency}
            signed={signed}
            tone={signed && value > 0 ? 'gainInk' : 'ink'}
          />
          {beneath && (
            <Text variant="caption" tone="inkSoft">
              {beneath}
            </Text>
          )}
        </>
      }
      {...touchProps({ selection, onLongPress }, () => navigation.navigate('TransactionForm', { id }))}
    />
  );
});
