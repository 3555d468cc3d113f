import { MAX_AMOUNT } from '@ledger/shared/limits';
import { useState } from 'react';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { TextField } from '#/kit/forms/Field';
import { Sheet } from '#/kit/overlays/Sheet';
import { readAmountRange } from '#/lib/history/amountRange';
import type { AmountRange, Picks } from '#/lib/history/filter';
import { Refusal } from '#/lib/refusal';
import { useSettings } from '#/stores/settings';

interface Props {
  picks: Picks;
  onPick: (range: AmountRange | undefined) => void;
  onClose: () => void;
}

export function AmountSheet({ picks: { amount, currency }, onPick, onClose }: Props) {
  const { t, amountText, numberStyle } = useLocale();
  const { defaultCurrency } = useSettings();
  const [typed, setTyped] = useState({
    min: amount?.min ? amountText(amount.min) : '',
    max: amount && amount.max < MAX_AMOUNT ? amountText(amount.max) : '',
  });
  const [refusal, setRefusal] = useState<Refusal>();

  function apply() {
    const range = readAmountRange(typed, numberStyle, currency ?? defaultCurrency);
    if (range instanceof Refusal) return setRefusal(range);
    onClose();
    onPick(range);
  }
  const field = (end: keyof AmountRange) => ({
    value: typed[end],
    onChange(text: string) {
      setTyped({ ...typed, [end]: text });
      setRefusal(undefined);
    },
    error: refusal?.field === end ? t(refusal.key, refusal.values) : undefined,
    onSubmitEditing: apply,
  });

  return (
    <Sheet title={t('common.amount')} onClose={onClose}>
      <TextField label={t('history.least')} inputMode="decimal" {...field('min')} />
      <TextField label={t('history.most')} inputMode="decimal" {...field('max')} />
      <Button label={t('history.apply')} onPress={apply} />
    </Sheet>
  );
}
