import { Linking, Share } from 'react-native';

// Each of these hands over to another app, and rejects when there is none.

export const openDialler = (number: string): Promise<void> => Linking.openURL(`tel:${number}`);

/** `number` is international. Without one, WhatsApp asks whom to write to. */
export async function openWhatsApp(number: string | null, text: string): Promise<void> {
  const phone = number ? `phone=${number.replace('+', '')}&` : '';
  return Linking.openURL(`whatsapp://send?${phone}text=${encodeURIComponent(text)}`);
}

/** False when the user is known to have cancelled: iOS says so, and a browser rejects. */
export async function shareText(message: string): Promise<boolean> {
  try {
    return (await Share.share({ message }))?.action !== Share.dismissedAction;
  } catch (error) {
    if ((error as Error).name === 'AbortError') return false;
    throw error;
  }
}
