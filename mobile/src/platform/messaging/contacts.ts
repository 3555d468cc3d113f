import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';
import { Refusal } from '#/lib/refusal';

/** Gives null when the user picks nobody. It is itself null where there are no contacts to pick from. */
export type ContactPicker = (() => Promise<{ name: string; phone: string } | null>) | null;

export const pickContact: ContactPicker = async () => {
  // iOS hands over the chosen contact. Android gives only its id, and reading it takes the permission.
  if (Platform.OS === 'android' && !(await requestPermissionsAsync()).granted)
    throw new Refusal('ledger.contactsDenied');
  const contact = await presentContactPickerAsync();
  if (!contact) return null;
  const numbers = contact.phoneNumbers ?? [];
  return {
    name: contact.name || [contact.firstName, contact.lastName].filter(Boolean).join(' '),
    phone: (numbers.find(({ isPrimary }) => isPrimary) ?? numbers[0])?.number ?? '',
  };
};
