import { sendSMSAsync } from 'expo-sms';

/**
 * Opens the phone's SMS app with the text. False when the user is known to have cancelled.
 * An `sms:` link would not do: Android's own SMS app decodes its text twice, and cuts it off at an `&`.
 */
export async function openSms(number: string | null, text: string): Promise<boolean> {
  const { result } = await sendSMSAsync(number ? [number] : [], text);
  return result !== 'cancelled';
}
