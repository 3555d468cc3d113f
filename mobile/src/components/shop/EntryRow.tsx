import type { LedgerEntry, Party } from '@ledger/shared';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { touchProps, type RecordRowProps } from '#/components/recordRow';
import { useLocale } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import { balanceText, entryName } from '#/i18n/names/shop';
import { forParty } from '#/i18n/names/suppliers';
import { Disc, Row } from '#/kit/layout/Row';
import { Amount } from '#/kit/text/Amount';
import { Text } from '#/kit/text/Text';
import { TRADE } from '#/lib/shop/figures';

type Entry = Pick<LedgerEntry, 'id' | 'kind' | 'mark' | 'amount' | 'description' | 'promisedDate'>;

interface Props extends RecordRowProps {
  /** With a `balance`, the running balance stands beneath the amount. */
  entry: Entry & { edited?: boolean; balance?: number };
  currency: string;
  party?: Party;
  /** For lists of several customers' entries. */
  customerName?: string;
}

function discOf({ kind, mark }: Entry) {
  if (mark) return { icon: mark === 'opening' ? 'history' : 'category', tone: 'actionInk' } as const;
  return kind === 'credit'
    ? ({ icon: 'ledger', tone: 'lossInk' } as const)
    : ({ icon: 'wallet', tone: 'gainInk' } as const);
}

export const EntryRow = memo(function EntryRow({
  entry,
  currency,
  party,
  customerName,
  day,
  highlight = String,
  shorten = String,
  amountMatched,
  selection,
  onLongPress,
}: Props) {
  const locale = forParty(useLocale(), party);
  const { t, money } = locale;
  const navigation = useNavigation();

  const factsWith = (description: string) =>
    [
      customerName,
      description,
      entryName(locale, entry),
      day,
      entry.promisedDate && t('ledger.promisedFor', { day: locale.day(entry.promisedDate) }),
      entry.edited && t('ledger.edited'),
    ].filter((part): part is string => !!part);
  const [title = '', ...details] = factsWith(shorten(entry.description));
  const effect = TRADE.effectOf(entry);
  const balance = entry.balance === undefined ? null : balanceText(locale, entry.balance, currency);

  return (
    <Row
      title={highlight(title)}
      caption={details.length > 0 && highlight(joinFacts(locale, details))}
      label={[...factsWith(entry.description), money(effect, currency, { signed: true }), balance]
        .filter(Boolean)
        .join(', ')}
      leading={selection?.selected ? <Disc icon="check" /> : <Disc {...discOf(entry)} />}
      trailing={
        <>
          <Amount
            matched={amountMatched}
            value={effect}
            currency={currency}
            signed
            tone={effect < 0 && party !== 'supplier' ? 'gainInk' : 'ink'}
          />
          {balance && (
            <Text variant="caption" tone="inkSoft" align="end">
              {balance}
            </Text>
          )}
        </>
      }
      {...touchProps({ selection, onLongPress }, () => navigation.navigate('EntryForm', { id: entry.id }))}
    />
  );
});
