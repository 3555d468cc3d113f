import type { Repeat } from '@ledger/shared';
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import { Disc, Row } from '#/kit/layout/Row';
import { Amount } from '#/kit/text/Amount';
import { MONEY } from '#/lib/money/figures';
import { useRepeatName } from './useRepeatName';

interface Props {
  repeat: Repeat;
  facts: (string | false | null)[];
  late?: boolean;
}

/** A tap opens the repeat. */
export function RepeatRow({ repeat, facts, late }: Props) {
  const locale = useLocale();
  const navigation = useNavigation();
  const name = useRepeatName(repeat);
  const { id, type, amount, currency } = repeat;
  const signed = type !== 'transfer';
  const value = signed ? MONEY.effectOf({ type, amount, opening: false, mark: null }) : amount;
  return (
    <Row
      leading={<Disc icon="repeat" tone={late ? 'lossInk' : 'actionInk'} />}
      title={name}
      caption={joinFacts(locale, facts)}
      label={[name, ...facts, locale.money(value, currency, { signed })].filter(Boolean).join(', ')}
      trailing={
        <Amount
          value={value}
          currency={currency}
          signed={signed}
          tone={type === 'income' ? 'gainInk' : 'ink'}
        />
      }
      onPress={() => navigation.navigate('RepeatForm', { id })}
    />
  );
}
