import { useCallback } from 'react';
import { AmountCard } from '#/components/money/AmountField';
import type { Db } from '#/db/book';
import { closeDay, dayToClose, reopenDay, type DayToClose } from '#/db/shop/cash/closings';
import { offerUndo, restore } from '#/hooks/actions';
import { useWallets } from '#/hooks/money/useWallets';
import type { ScreenProps } from '#/hooks/routes';
import { useForm } from '#/hooks/useForm';
import { useStored } from '#/hooks/useRecord';
import { useLocale } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import { dayFlows, differenceText } from '#/i18n/names/cash';
import { Button } from '#/kit/controls/Button';
import { Chip, Chips } from '#/kit/controls/Chip';
import { Field } from '#/kit/forms/Field';
import { FormScreen } from '#/kit/forms/FormScreen';
import { Card } from '#/kit/layout/Card';
import { Divider } from '#/kit/layout/Layout';
import { Figure } from '#/kit/text/Amount';
import { Text } from '#/kit/text/Text';
import { readAmountOrZero } from '#/lib/money/amount';
import { accepted, Refusal } from '#/lib/refusal';
import { CASH_MOVES, explanationOf, explanationsOf } from '#/lib/shop/cash';
import { writeBook } from '#/stores/book';

export function CloseDayScreen({ route: { params } }: ScreenProps<'CloseDay'>) {
  const { date, currency } = params;
  const read = useCallback(
    (db: Db, walletId: string) => dayToClose(db, { walletId, date, currency }),
    [date, currency],
  );
  const day = useStored(read, params.walletId);
  return day ? <CloseDay walletId={params.walletId} day={day} /> : null;
}

function CloseDay({ walletId, day }: { walletId: string; day: DayToClose }) {
  const locale = useLocale();
  const { t, amountText, numberStyle } = locale;
  const { date, currency, expected } = day;
  const form = useForm({
    counted: day.counted === null ? '' : amountText(day.counted),
    kind: day.explained,
  });
  const counted = readAmountOrZero(form.values.counted, numberStyle, currency);
  const difference = counted instanceof Refusal ? null : counted - expected;

  async function save() {
    await writeBook(
      closeDay,
      { walletId, date, currency, counted: accepted('counted', counted) },
      form.values.kind,
    );
    form.close();
  }

  async function reopen() {
    const deletion = await writeBook(reopenDay, { walletId, date, currency });
    form.close();
    offerUndo(t('cash.reopened'), restore, deletion);
  }

  const outcome = (
    <Text variant="button" align="center" aria-live="polite">
      {difference === null
        ? t('cash.summaryLine', { label: t('cash.expected'), amount: locale.money(expected, currency) })
        : differenceText(locale, difference, currency)}
    </Text>
  );
  return (
    <FormScreen title={t('cash.close')} form={form} onSave={save} footer={outcome}>
      <Text tone="inkSoft">{joinFacts(locale, [useWallets()?.nameOf(walletId), locale.day(date)])}</Text>
      <AmountCard
        label={t('cash.counted')}
        {...form.field('counted')}
        currency={currency}
        autoFocus
        onSubmit={() => void form.run(save)}
      />
      {!!difference && (
        <Field label={t('cash.saveDifferenceAs')}>
          <Chips>
            {explanationsOf(difference).map((kind) => (
              <Chip
                key={kind}
                text={t(kind === 'sale' ? 'cash.unrecordedSales' : CASH_MOVES[kind].name)}
                selected={kind === explanationOf(difference, form.values.kind)}
                onPress={() => form.set({ kind })}
              />
            ))}
          </Chips>
        </Field>
      )}
      <Card>
        {dayFlows(day).map(([label, value]) => (
          <Figure key={label} label={t(label)} value={value} currency={currency} variant="label" />
        ))}
        <Divider />
        <Figure label={t('cash.expected')} value={expected} currency={currency} />
      </Card>
      {day.counted !== null && (
        <Button look="danger" icon="undo" label={t('cash.reopen')} onPress={() => void form.run(reopen)} />
      )}
    </FormScreen>
  );
}
