import { MAX_LENGTH } from '@ledger/shared';
import { adjustStock, getProduct } from '#/db/stock/products';
import type { ScreenProps } from '#/hooks/routes';
import { useForm } from '#/hooks/useForm';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Segments } from '#/kit/controls/Segments';
import { TextField } from '#/kit/forms/Field';
import { FormScreen } from '#/kit/forms/FormScreen';
import { Row } from '#/kit/layout/Row';
import { Text } from '#/kit/text/Text';
import { readQuantity } from '#/lib/money/amount';
import { accepted, readText } from '#/lib/refusal';
import { writeBook } from '#/stores/book';
import { quantityIn } from './quantityIn';

export function AdjustStockScreen({ route: { params } }: ScreenProps<'AdjustStock'>) {
  const locale = useLocale();
  const { t, numberStyle } = locale;
  const product = useRead(getProduct, params.id);
  const form = useForm({ sign: 1, quantity: '', reason: '' });
  const { values } = form;

  // A typed sign sets the choice above, so the two can never disagree.
  function typeQuantity(text: string) {
    const [typed, mark] = /^\s*([+\-−])/.exec(text) ?? [''];
    form.set({ quantity: text.slice(typed.length), sign: mark ? (mark === '+' ? 1 : -1) : values.sign });
  }

  async function save() {
    const quantity = accepted('quantity', readQuantity(values.quantity, numberStyle));
    const reason = accepted('reason', readText(values.reason, MAX_LENGTH.note));
    await writeBook(adjustStock, params.id, values.sign * quantity, reason);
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
        {...form.field('sign')}
      />
      <TextField
        label={t('stock.quantity')}
        {...form.field('quantity')}
        onChange={typeQuantity}
        inputMode="decimal"
        autoFocus
      />
      <TextField label={t('stock.reason')} {...form.field('reason')} />
    </FormScreen>
  );
}
