import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type { FormStart } from '#/db/money/formStart';
import { useFormStart } from '#/hooks/money/useFormStart';
import type { ScreenProps } from '#/hooks/routes';
import { useForm } from '#/hooks/useForm';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { FormScreen } from '#/kit/forms/FormScreen';
import { Notice } from '#/kit/layout/Status';
import { RefundForm } from '#/screens/money/refunds/RefundForm';
import { CashTradeForm } from '#/screens/shop/lines/CashTradeForm';
import { readPlan } from '#/screens/money/repeats/plan';
import { PlanFields } from '#/screens/money/repeats/PlanFields';
import { writeBook } from '#/stores/book';
import { useSettings } from '#/stores/settings';
import { ModeField } from './ModeField';
import { MoneyFields } from './MoneyFields';
import { StoredActions } from './StoredActions';
import { useWalletChoice } from './useWalletChoice';
import { mainSide, NEXT_ENTRY, readBooking, saveBooking, startValues, type Preset } from './values';

export function TransactionFormScreen({ route: { params = {} } }: ScreenProps<'TransactionForm'>) {
  const start = useFormStart(params.id);
  if (!start) return null;
  const { stored, refunded, wallets } = start;
  if (stored?.mark === 'refund' && refunded)
    return <RefundForm stored={stored} refunded={refunded} wallets={wallets} />;
  if (start.trade) return <CashTradeForm stored={start.trade} />;
  return <TransactionForm start={start} preset={params} />;
}

function TransactionForm({ start, preset }: { start: FormStart; preset: Preset }) {
  const locale = useLocale();
  const { t } = locale;
  const { stored, wallets } = start;
  const opening = stored?.opening ?? preset.opening ?? false;
  const form = useForm(startValues(start, preset, locale, useSettings().defaultCurrency));
  const { values } = form;
  const choice = useWalletChoice(form, wallets, Boolean(stored ?? preset.currency));
  const [id, setId] = useState(start.transfer ? stored!.linkId! : stored?.id);
  // Once it has been used, "Save and add another" stays above the keyboard.
  const [repeating, setRepeating] = useState(false);
  const amountInput = useRef<TextInput>(null);

  async function store() {
    const booking = readBooking(values, opening, wallets, locale.numberStyle);
    await writeBook(saveBooking, id, booking, readPlan(values));
    return mainSide(booking);
  }

  const save = () => store().then(form.close);

  async function saveAndAddAnother() {
    const { amount, currency } = await store();
    form.reset(
      { ...values, ...NEXT_ENTRY },
      t('transaction.saved', { amount: locale.money(amount, currency) }),
    );
    setRepeating(true);
    amountInput.current?.focus();
  }

  const kindTitle = values.mode === 'transfer' ? 'transfer.one' : stored?.mark === 'refund' && 'refund.one';
  const addAnother = !id && !opening && (
    <Button
      look="secondary"
      icon="add"
      label={t('transaction.saveAndAdd')}
      onPress={() => void form.run(saveAndAddAnother)}
    />
  );
  return (
    <FormScreen
      title={t(opening ? 'transaction.opening' : kindTitle || (id ? 'transaction.edit' : 'transaction.add'))}
      form={form}
      onSave={save}
      footer={
        <>
          {stored && !id && !repeating && <Notice kind="done" text={t('transaction.copying')} />}
          {repeating && addAnother}
        </>
      }
    >
      <ModeField form={form} start={start} preset={preset} isNew={!id} />
      <MoneyFields
        form={form}
        wallets={wallets}
        choice={choice}
        opening={opening}
        keptProject={id && stored?.projectId}
        autoFocus
        onSubmit={() => void form.run(save)}
        inputRef={amountInput}
      />
      {!id && !opening && <PlanFields form={form} optional />}
      {!repeating && addAnother}
      {id && stored && (
        <StoredActions form={form} start={start} stored={stored} onCopy={() => setId(undefined)} />
      )}
    </FormScreen>
  );
}
