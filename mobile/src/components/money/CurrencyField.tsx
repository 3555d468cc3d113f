import { useMemo } from 'react';
import { currenciesInUse } from '#/db/money/totals';
import type { FieldProps } from '#/kit/forms/form';
import { useRead } from '#/hooks/useRead';
import { useLocale, type Locale } from '#/i18n';
import { SelectField } from '#/kit/forms/SelectField';
import type { Option } from '#/kit/overlays/PickerSheet';
import { CURRENCIES } from '#/lib/money/currencies';
import { useSettings } from '#/stores/settings';

const optionFor = (locale: Locale, code: string) => ({
  value: code,
  label: `${locale.currencyName(code)} (${code})`,
});

// Sorting by the language's order is slow on a phone, and a form must open at once.
const sortedOptions = new WeakMap<Locale, Option<string>[]>();

function allCurrencies(locale: Locale): Option<string>[] {
  const options =
    sortedOptions.get(locale) ??
    CURRENCIES.map((code) => optionFor(locale, code)).sort((a, b) => locale.compare(a.label, b.label));
  sortedOptions.set(locale, options);
  return options;
}

/** Every currency, led by the default one, those in use and the chosen one. */
export function useCurrencyOptions(chosen: string): Option<string>[] {
  const locale = useLocale();
  const { defaultCurrency } = useSettings();
  const inUse = useRead(currenciesInUse);
  return useMemo(() => {
    const first = new Set([defaultCurrency, ...(inUse ?? []), chosen]);
    const others = allCurrencies(locale).filter(({ value }) => !first.has(value));
    return [...[...first].map((code) => optionFor(locale, code)), ...others];
  }, [locale, defaultCurrency, inUse, chosen]);
}

export function CurrencyField({ label, ...field }: FieldProps<string> & { label?: string; hint?: string }) {
  const { t } = useLocale();
  return (
    <SelectField label={label ?? t('common.currency')} options={useCurrencyOptions(field.value)} {...field} />
  );
}
