import type { ContactPicker } from './contacts';

export const pickContact: ContactPicker = null;
