import { useIsFocused } from '@react-navigation/native';
import { findLookalikes } from '#/db/shop/customers';
import { forParty } from '#/i18n/names/suppliers';
import type { Form } from '#/kit/forms/form';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { TextField } from '#/kit/forms/Field';
import { Notice } from '#/kit/layout/Status';
import { pickContact } from '#/platform/messaging/contacts';
import { useSettings } from '#/stores/settings';
import type { CustomerValues } from './customerValues';

/** Name and phone, with a warning when another customer has either. */
export function IdentityFields({ id, form }: { id?: string; form: Form<CustomerValues> }) {
  const { t } = forParty(useLocale(), form.values.party);
  const { party, name, phone } = form.values;
  const found = useRead(findLookalikes, { id, party, name, phone }, useSettings().country);
  // While the form closes after a save, the customer who was just added would be found.
  const lookalikes = useIsFocused() ? found : undefined;

  async function fillFromContacts() {
    const contact = await pickContact?.();
    if (contact) form.set({ name: contact.name || name, phone: contact.phone || phone });
  }

  return (
    <>
      {pickContact && (
        <Button
          look="secondary"
          icon="contacts"
          label={t('ledger.fromContacts')}
          onPress={() => void form.run(fillFromContacts)}
        />
      )}
      <TextField
        label={t('ledger.name')}
        autoFocus={!id && !name}
        autoCapitalize="words"
        autoCorrect={false}
        {...form.field('name')}
      />
      {lookalikes?.sameName && (
        <Notice kind="warning" text={t('ledger.sameName', { name: lookalikes.sameName })} />
      )}
      <TextField label={t('common.phone')} inputMode="tel" {...form.field('phone')} />
      {lookalikes?.samePhone && (
        <Notice kind="warning" text={t('ledger.samePhone', { name: lookalikes.samePhone })} />
      )}
    </>
  );
}
