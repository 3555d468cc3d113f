import type { Repeat } from '@ledger/shared';
import { settleDay, unsettleDay } from '#/db/money/repeats/settle';
import type { RepeatStart } from '#/db/money/repeats/start';
import { offerUndo } from '#/hooks/actions';
import type { ScreenProps } from '#/hooks/routes';
import { useLeaveWhenGone } from '#/hooks/useLeaveWhenGone';
import { useLocale } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import { confirmationName } from '#/i18n/names/repeats';
import { FormScreen } from '#/kit/forms/FormScreen';
import { Text } from '#/kit/text/Text';
import { dayInTurn } from '#/lib/money/repeats';
import { today } from '#/lib/time/clock';
import { MoneyFields } from '#/screens/money/transactions/MoneyFields';
import { mainSide } from '#/screens/money/transactions/values';
import { writeBook } from '#/stores/book';
import { useRepeatForm, useRepeatStart } from './useRepeatForm';
import { useRepeatName } from './useRepeatName';

/** Saves a repeat's next day. What she changes here holds for this once. */
export function RepeatPayScreen({ route: { params } }: ScreenProps<'RepeatPay'>) {
  const start = useRepeatStart(params);
  useLeaveWhenGone(start?.repeat);
  return start?.repeat ? <RepeatPay start={start} repeat={start.repeat} /> : null;
}

function RepeatPay({ start, repeat }: { start: RepeatStart; repeat: Repeat }) {
  const locale = useLocale();
  const day = dayInTurn(repeat);
  const name = useRepeatName(repeat);
  // Paid ahead of its day, the money has gone today.
  const { form, choice, read } = useRepeatForm(start, { date: day < today() ? day : today() });

  async function save() {
    const booking = read();
    const settling = await writeBook(settleDay, repeat.id, day, booking);
    const { amount, currency } = mainSide(booking);
    form.close();
    offerUndo(
      locale.t('transaction.saved', { amount: locale.money(amount, currency) }),
      unsettleDay,
      settling,
    );
  }

  return (
    <FormScreen title={confirmationName(locale, repeat)} form={form} onSave={save}>
      <Text variant="heading">{joinFacts(locale, [name, locale.day(day)])}</Text>
      <MoneyFields form={form} wallets={start.wallets} choice={choice} onSubmit={() => void form.run(save)} />
    </FormScreen>
  );
}
