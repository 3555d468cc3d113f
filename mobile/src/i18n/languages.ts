/** Each language under its own name. Its messages are fetched only when it is used. */
export const LANGUAGES = [
  { code: 'en', name: 'English', messages: () => import('./locales/en.json') },
  { code: 'bn', name: 'বাংলা', messages: () => import('./locales/bn.json') },
  { code: 'hi', name: 'हिन्दी', messages: () => import('./locales/hi.json') },
  { code: 'mr', name: 'मराठी', messages: () => import('./locales/mr.json') },
  { code: 'ta', name: 'தமிழ்', messages: () => import('./locales/ta.json') },
  { code: 'ur', name: 'اردو', messages: () => import('./locales/ur.json') },
  { code: 'ar', name: 'العربية', messages: () => import('./locales/ar.json') },
  { code: 'es', name: 'Español', messages: () => import('./locales/es.json') },
  { code: 'pt', name: 'Português (Brasil)', messages: () => import('./locales/pt.json') },
  { code: 'fr', name: 'Français', messages: () => import('./locales/fr.json') },
  { code: 'de', name: 'Deutsch', messages: () => import('./locales/de.json') },
  { code: 'id', name: 'Bahasa Indonesia', messages: () => import('./locales/id.json') },
  { code: 'vi', name: 'Tiếng Việt', messages: () => import('./locales/vi.json') },
  { code: 'tr', name: 'Türkçe', messages: () => import('./locales/tr.json') },
  { code: 'ru', name: 'Русский', messages: () => import('./locales/ru.json') },
  { code: 'sw', name: 'Kiswahili', messages: () => import('./locales/sw.json') },
] as const;

export type Language = (typeof LANGUAGES)[number]['code'];
