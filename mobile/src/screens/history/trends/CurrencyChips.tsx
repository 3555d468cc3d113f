import { Chip, Chips } from '#/kit/controls/Chip';

interface Props {
  currencies: string[];
  currency: string;
  onChange: (currency: string) => void;
}

/** A picture is in one currency. Where there are others, these choose it. */
export function CurrencyChips({ currencies, currency, onChange }: Props) {
  if (currencies.length < 2) return null;
  return (
    <Chips scroll>
      {currencies.map((code) => (
        <Chip key={code} text={code} selected={code === currency} onPress={() => onChange(code)} />
      ))}
    </Chips>
  );
}
