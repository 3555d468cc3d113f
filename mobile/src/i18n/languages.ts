/** Each language under its own name. Its messages are fetched only when it is used. */
export const LANGUAGES = [
  { code: 'en', name: 'English', messages: () => import('./locales/en') },
  { code: 'bn', name: 'বাংলা', messages: () => import('./locales/bn') },
  { code: 'ar', name: 'العربية', messages: () => import('./locales/ar') },
] as const;

export type Language = (typeof LANGUAGES)[number]['code'];
