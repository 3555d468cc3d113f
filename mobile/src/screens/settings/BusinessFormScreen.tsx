import { MAX_LENGTH } from '@ledger/shared';
import { useForm } from '#/hooks/useForm';
import { useLocale } from '#/i18n';
import { TextField } from '#/kit/forms/Field';
import { FormScreen } from '#/kit/forms/FormScreen';
import { Text } from '#/kit/text/Text';
import { accepted, readText } from '#/lib/refusal';
import { changeSettings, useSettings } from '#/stores/settings';

export function BusinessFormScreen() {
  const { t } = useLocale();
  const { businessName, businessPhone, businessAddress, howToPay = '' } = useSettings();
  const form = useForm({ businessName, businessPhone, businessAddress, howToPay });

  async function save() {
    const read = (name: keyof typeof form.values, length: number) =>
      accepted(name, readText(form.values[name], length));
    await changeSettings({
      businessName: read('businessName', MAX_LENGTH.name),
      businessPhone: read('businessPhone', MAX_LENGTH.phone),
      businessAddress: read('businessAddress', MAX_LENGTH.address),
      howToPay: read('howToPay', MAX_LENGTH.address),
    });
    form.close();
  }

  return (
    <FormScreen title={t('settings.business')} form={form} onSave={save}>
      <Text tone="inkSoft">{t('settings.businessHint')}</Text>
      <TextField label={t('settings.businessName')} {...form.field('businessName')} autoFocus />
      <TextField label={t('common.phone')} {...form.field('businessPhone')} inputMode="tel" />
      <TextField label={t('settings.businessAddress')} {...form.field('businessAddress')} multiline />
      <TextField
        label={t('messages.howToPay')}
        hint={t('messages.howToPayHint')}
        {...form.field('howToPay')}
        multiline
      />
    </FormScreen>
  );
}
