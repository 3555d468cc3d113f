import { MAX_LENGTH, type Product } from '@ledger/shared';
import { CurrencyField } from '#/components/money/CurrencyField';
import { saveProduct } from '#/db/stock/products';
import type { ScreenProps } from '#/hooks/routes';
import { useForm } from '#/hooks/useForm';
import { useRecord } from '#/hooks/useRecord';
import { useLocale } from '#/i18n';
import { AmountField } from '#/components/money/AmountField';
import { Segments } from '#/kit/controls/Segments';
import { TextField } from '#/kit/forms/Field';
import { FormScreen } from '#/kit/forms/FormScreen';
import { readOptionalAmount, readQuantity } from '#/lib/money/amount';
import { accepted, readName, readText } from '#/lib/refusal';
import { today } from '#/lib/time/clock';
import { dayOf } from '#/lib/time/days';
import { writeBook } from '#/stores/book';
import { useSettings } from '#/stores/settings';
import { StoredProductActions } from './StoredProductActions';

export function ProductFormScreen({ route }: ScreenProps<'ProductForm'>) {
  const stored = useRecord('products', route.params?.id);
  return stored === undefined ? null : <ProductForm stored={stored} />;
}

function ProductForm({ stored }: { stored: Product | null }) {
  const { t, amountText, quantityText, numberStyle } = useLocale();
  const { defaultCurrency } = useSettings();
  const form = useForm({
    name: stored?.name ?? '',
    quantity: '',
    unit: stored?.unit ?? '',
    price: stored?.price ? amountText(stored.price) : '',
    cost: stored?.cost ? amountText(stored.cost) : '',
    correctsCost: false,
    currency: stored?.currency ?? defaultCurrency,
    lowStockAt: typeof stored?.lowStockAt === 'number' ? quantityText(stored.lowStockAt) : '',
    sku: stored?.sku ?? '',
  });
  const { values } = form;
  const hasOlderCost = !!stored?.cost && dayOf(stored.createdAt) < today();
  const costChanges = hasOlderCost && !!values.cost.trim() && values.cost !== amountText(stored.cost!);

  async function store() {
    const quantityAt = (name: 'quantity' | 'lowStockAt') =>
      values[name].trim() ? accepted(name, readQuantity(values[name], numberStyle)) : null;
    const amountAt = (name: 'price' | 'cost') =>
      accepted(name, readOptionalAmount(values[name], numberStyle, values.currency));
    const draft = {
      name: accepted('name', readName(values.name, MAX_LENGTH.name)),
      quantity: quantityAt('quantity') ?? 0,
      unit: accepted('unit', readText(values.unit, MAX_LENGTH.code)),
      price: amountAt('price'),
      cost: amountAt('cost'),
      currency: values.currency,
      lowStockAt: quantityAt('lowStockAt'),
      sku: accepted('sku', readText(values.sku, MAX_LENGTH.code)) || null,
    };
    await writeBook(saveProduct, stored?.id, draft, values.correctsCost);
  }

  return (
    <FormScreen
      title={t(stored ? 'stock.edit' : 'stock.add')}
      form={form}
      onSave={() => store().then(form.close)}
    >
      <TextField label={t('common.name')} {...form.field('name')} autoFocus={!stored} />
      {!stored && <TextField label={t('stock.starting')} {...form.field('quantity')} inputMode="decimal" />}
      <TextField
        label={t('stock.unit')}
        hint={t('stock.unitHint')}
        {...form.field('unit')}
        autoCapitalize="none"
      />
      <AmountField label={t('stock.price')} currency={values.currency} {...form.field('price')} />
      <AmountField label={t('stock.cost')} currency={values.currency} {...form.field('cost')} />
      {costChanges && (
        <Segments
          label={t('stock.cost')}
          options={[
            { value: false, label: t('stock.costFromToday') },
            { value: true, label: t('stock.costWasWrong') },
          ]}
          {...form.field('correctsCost')}
        />
      )}
      <CurrencyField {...form.field('currency')} />
      <TextField label={t('stock.lowAt')} {...form.field('lowStockAt')} inputMode="decimal" />
      <TextField label={t('stock.sku')} {...form.field('sku')} autoCorrect={false} />
      {stored && <StoredProductActions product={stored} form={form} onSave={store} />}
    </FormScreen>
  );
}
