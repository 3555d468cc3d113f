import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { RecordRowProps } from '#/components/recordRow';
import type { ListedTransaction } from '#/db/money/transactions';
import { useLocale } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import { Disc, Row } from '#/kit/layout/Row';
import { Amount } from '#/kit/text/Amount';
import { MONEY } from '#/lib/money/figures';

interface Props extends RecordRowProps {
  transaction: ListedTransaction;
  categoryName: string;
}

export const TransactionRow = memo(function TransactionRow({
  transaction,
  categoryName,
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
  const { id, type, currency, note, opening } = transaction;

  const kind = opening ? t('transaction.opening') : categoryName;
  const caption = joinFacts(locale, [note && kind, day]);
  const value = MONEY.effectOf(transaction);
  const icon = selection?.selected ? 'check' : opening ? 'wallet' : type;
  return (
    <Row
      title={highlight(shorten(note) || kind)}
      caption={caption && highlight(caption)}
      label={[note, kind, day, money(value, currency, { signed: true })].filter(Boolean).join(', ')}
      leading={
        <Disc
          icon={icon}
          tone={icon === 'income' ? 'gainInk' : icon === 'expense' ? 'lossInk' : 'actionInk'}
        />
      }
      trailing={
        <Amount
          matched={amountMatched}
          value={value}
          currency={currency}
          signed
          tone={type === 'income' ? 'gainInk' : 'ink'}
        />
      }
      role={selection ? 'checkbox' : 'button'}
      aria-checked={selection?.selected}
      onLongPress={onLongPress}
      onPress={selection?.toggle ?? (() => navigation.navigate('TransactionForm', { id }))}
    />
  );
});
