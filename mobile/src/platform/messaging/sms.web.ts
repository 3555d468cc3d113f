import { Linking } from 'react-native';
import type * as Phone from './sms';

export const openSms: typeof Phone.openSms = async (number, text) => {
  await Linking.openURL(`sms:${number ?? ''}?body=${encodeURIComponent(text)}`);
  return true;
};
