import { MAX_LENGTH, type Customer, type Party } from '@ledger/shared';
import type { CustomerDetails, Opening } from '#/db/shop/customers';
import type { Locale } from '#/i18n/locale';
import { readAmount, readOptionalAmount, type NumberStyle } from '#/lib/money/amount';
import { accepted, readName, readText } from '#/lib/refusal';
import { readPhone } from '#/lib/shop/phone';
import { today } from '#/lib/time/clock';

export const blankCustomer = (currency: string, party: Party = 'customer') => ({
  party,
  name: '',
  phone: '',
  currency,
  openingAmount: '',
  openingKind: 'credit' as Opening['kind'],
  openingDate: today(),
  creditLimit: '',
  language: null as string | null,
  note: '',
});

/** What the customer form holds. */
export type CustomerValues = ReturnType<typeof blankCustomer>;

export const customerValues = (customer: Customer, { amountText }: Locale): CustomerValues => ({
  ...blankCustomer(customer.currency, customer.party),
  name: customer.name,
  phone: customer.phone ?? '',
  creditLimit: customer.creditLimit ? amountText(customer.creditLimit) : '',
  language: customer.language,
  note: customer.note ?? '',
});

/** Throws the refusal of the first field that cannot be read. */
export function readCustomer(
  values: CustomerValues,
  style: NumberStyle,
): CustomerDetails & { opening: Opening | null } {
  const { party, currency, language, openingKind: kind, openingDate: date } = values;
  const name = accepted('name', readName(values.name, MAX_LENGTH.name));
  const phone = accepted('phone', readPhone(values.phone));
  const amount = accepted('openingAmount', readOptionalAmount(values.openingAmount, style, currency));
  // A limit of 0 would mean "no credit", so it must not pass for no limit.
  const limit = values.creditLimit.trim() ? readAmount(values.creditLimit, style, currency) : null;
  return {
    party,
    name,
    phone,
    currency,
    language,
    opening: amount ? { kind, amount, date } : null,
    creditLimit: accepted('creditLimit', limit),
    note: accepted('note', readText(values.note, MAX_LENGTH.note)) || null,
  };
}
