import { useState } from 'react';
import { CurrencyField } from '#/components/money/CurrencyField';
import { addCustomers, changeCustomer, getCustomer, type CustomerStanding } from '#/db/shop/customers';
import { lastCopied } from '#/db/shop/openings';
import { useFrontNavigation, type ScreenProps } from '#/hooks/routes';
import { useForm } from '#/hooks/useForm';
import { useRead } from '#/hooks/useRead';
import { useLanguageOptions } from '#/hooks/useLanguageOptions';
import { useLocale } from '#/i18n';
import { forParty } from '#/i18n/names/suppliers';
import { Button } from '#/kit/controls/Button';
import { AmountField } from '#/components/money/AmountField';
import { Field, TextField } from '#/kit/forms/Field';
import { FormScreen } from '#/kit/forms/FormScreen';
import { SelectField } from '#/kit/forms/SelectField';
import { Text } from '#/kit/text/Text';
import { useToday } from '#/platform/today';
import { writeBook } from '#/stores/book';
import { useSettings } from '#/stores/settings';
import { blankCustomer, customerValues, readCustomer, type CustomerValues } from './customerValues';
import { DeleteCustomerButton } from './DeleteCustomerButton';
import { IdentityFields } from './IdentityFields';
import { OpeningFields } from './OpeningFields';
import { TurnRoundButton } from './TurnRoundButton';

export function CustomerFormScreen({ route: { params = {} } }: ScreenProps<'CustomerForm'>) {
  const { id = '', party = 'customer', name = '', phone = '' } = params;
  const stored = useRead(getCustomer, id, useToday());
  const copied = useRead(lastCopied);
  if (stored === undefined || copied === undefined) return null;
  return <CustomerForm opened={stored} preset={{ ...copied, party, name, phone }} />;
}

interface Props {
  opened: CustomerStanding | null;
  preset: Partial<CustomerValues>;
}

function CustomerForm({ opened, preset }: Props) {
  const locale = forParty(useLocale(), opened?.party ?? preset.party);
  const { t, numberStyle } = locale;
  const front = useFrontNavigation();
  const { defaultCurrency } = useSettings();
  // As it was when the form opened, so that the form keeps its shape while it closes after a save.
  const [stored] = useState(opened);
  const form = useForm(
    stored ? customerValues(stored, locale) : { ...blankCustomer(defaultCurrency), ...preset },
  );
  const { values } = form;
  const [added, setAdded] = useState(0);

  async function save() {
    const details = readCustomer(values, numberStyle);
    if (stored) return writeBook(changeCustomer, stored.id, details).then(form.close);
    const [id = ''] = await writeBook(addCustomers, [details]);
    form.close();
    front.navigate('CustomerDetail', { id });
  }

  async function saveAndAddAnother() {
    const details = readCustomer(values, numberStyle);
    await writeBook(addCustomers, [details]);
    const { party, currency, openingDate, language } = values;
    form.reset(
      { ...blankCustomer(currency, party), openingDate, language },
      t('ledger.customerAdded', { name: details.name }),
    );
    setAdded(added + 1);
  }

  return (
    <FormScreen title={t(stored ? 'ledger.editCustomer' : 'ledger.addCustomer')} form={form} onSave={save}>
      <IdentityFields key={added} id={stored?.id} form={form} />
      {stored?.entryCount ? (
        <Field label={t('common.currency')} hint={t('ledger.currencyFixed')}>
          <Text>{locale.currencyName(values.currency)}</Text>
        </Field>
      ) : (
        <CurrencyField {...form.field('currency')} />
      )}
      {!stored?.hasOpening && <OpeningFields id={stored?.id} form={form} />}
      <AmountField
        label={t('ledger.creditLimit')}
        currency={values.currency}
        {...form.field('creditLimit')}
      />
      <SelectField
        label={t('ledger.language')}
        options={[{ value: null, label: t('ledger.appLanguage') }, ...useLanguageOptions()]}
        {...form.field('language')}
      />
      <TextField label={t('common.note')} multiline {...form.field('note')} />
      {stored ? (
        <>
          <TurnRoundButton customer={stored} form={form} />
          <DeleteCustomerButton customer={stored} form={form} />
        </>
      ) : (
        <Button
          look="secondary"
          icon="add"
          label={t('transaction.saveAndAdd')}
          onPress={() => void form.run(saveAndAddAnother)}
        />
      )}
    </FormScreen>
  );
}
