import { MAX_LENGTH, type StockMove } from '@ledger/shared';
import { saveMove } from '#/db/stock/moves';
import { getProduct } from '#/db/stock/products';
import { deleteWithUndo } from '#/hooks/actions';
import type { ScreenProps } from '#/hooks/routes';
import { useForm } from '#/hooks/useForm';
import { useRead } from '#/hooks/useRead';
import { useRecord } from '#/hooks/useRecord';
import { useLocale } from '#/i18n';
import { Segments } from '#/kit/controls/Segments';
import { CalendarField } from '#/kit/forms/DateField';
import { DeleteButton } from '#/kit/forms/DeleteButton';
import { TextField } from '#/kit/forms/Field';
import { FormScreen } from '#/kit/forms/FormScreen';
import { Row } from '#/kit/layout/Row';
import { Text } from '#/kit/text/Text';
import { accepted, readText, Refusal } from '#/lib/refusal';
import { readAdjustment, typedSign } from '#/lib/stock/adjustment';
import { today } from '#/lib/time/clock';
import { writeBook } from '#/stores/book';
import { quantityIn } from '#/i18n/names/stock';

export function AdjustStockScreen({ route: { params } }: ScreenProps<'AdjustStock'>) {
  const stored = useRecord('stockMoves', params.moveId);
  return stored === undefined ? null : <Adjustment productId={params.id} stored={stored} />;
}

function Adjustment({ productId, stored }: { productId: string; stored: StockMove | null }) {
  const locale = useLocale();
  const { t, numberStyle, quantityText } = locale;
  const product = useRead(getProduct, productId);
  const form = useForm({
    sign: Math.sign(stored?.delta ?? 1),
    quantity: stored ? quantityText(Math.abs(stored.delta)) : '',
    reason: stored?.reason ?? '',
    date: stored?.date ?? today(),
  });
  const { values } = form;
  const reading = readAdjustment(values.quantity, values.sign, numberStyle);
  const signed = (delta: number) => locale.quantity(delta, { signed: true });

  // A typed sign sets the choice above, and a choice takes away a typed sign, so the two can never disagree.
  const typeQuantity = (quantity: string) => form.set({ quantity, sign: typedSign(quantity) ?? values.sign });
  function choose(sign: number) {
    if (sign === values.sign) return;
    const isSigned = typedSign(values.quantity) && !(reading instanceof Refusal);
    form.set({ sign, quantity: isSigned ? quantityText(Math.abs(reading)) : values.quantity });
  }

  async function save() {
    const delta = accepted('quantity', reading);
    const reason = accepted('reason', readText(values.reason, MAX_LENGTH.note));
    await writeBook(saveMove, stored?.id, { productId, delta, reason, date: values.date });
    form.close();
  }

  return (
    <FormScreen title={t('stock.adjust')} form={form} onSave={save}>
      {product && (
        <Row
          card
          title={product.name}
          caption={t('stock.inStock')}
          trailing={<Text variant="heading">{quantityIn(locale, product.inStock, product.unit)}</Text>}
        />
      )}
      <Segments
        label={t('stock.adjust')}
        options={[
          { value: 1, label: t('stock.addTo'), fill: 'gainInk' },
          { value: -1, label: t('stock.removeFrom'), fill: 'lossInk' },
        ]}
        value={values.sign}
        onChange={choose}
      />
      <TextField
        label={t('stock.quantity')}
        {...form.field('quantity')}
        onChange={typeQuantity}
        hint={reading instanceof Refusal ? undefined : t('common.readsAs', { amount: signed(reading) })}
        inputMode="decimal"
        autoFocus={!stored}
      />
      <TextField label={t('stock.reason')} {...form.field('reason')} />
      <CalendarField label={t('common.date')} {...form.field('date')} />
      {stored && (
        <DeleteButton
          form={form}
          question={t('common.deleteQuestion', { name: signed(stored.delta) })}
          onDelete={() => deleteWithUndo('stockMoves', [stored.id])}
        />
      )}
    </FormScreen>
  );
}
