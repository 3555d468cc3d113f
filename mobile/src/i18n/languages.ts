/** Each language under its own name, and in English for a search. Its messages are fetched only when it is used. */
export const LANGUAGES = [
  { code: 'en', name: 'English', english: 'English', messages: () => import('./locales/en.json') },
  { code: 'bn', name: 'বাংলা', english: 'Bengali, Bangla', messages: () => import('./locales/bn.json') },
  { code: 'hi', name: 'हिन्दी', english: 'Hindi', messages: () => import('./locales/hi.json') },
  { code: 'mr', name: 'मराठी', english: 'Marathi', messages: () => import('./locales/mr.json') },
  { code: 'ta', name: 'தமிழ்', english: 'Tamil', messages: () => import('./locales/ta.json') },
  { code: 'ur', name: 'اردو', english: 'Urdu', messages: () => import('./locales/ur.json') },
  { code: 'ar', name: 'العربية', english: 'Arabic', messages: () => import('./locales/ar.json') },
  { code: 'es', name: 'Español', english: 'Spanish', messages: () => import('./locales/es.json') },
  {
    code: 'pt',
    name: 'Português (Brasil)',
    english: 'Portuguese',
    messages: () => import('./locales/pt.json'),
  },
  { code: 'fr', name: 'Français', english: 'French', messages: () => import('./locales/fr.json') },
  { code: 'de', name: 'Deutsch', english: 'German', messages: () => import('./locales/de.json') },
  {
    code: 'id',
    name: 'Bahasa Indonesia',
    english: 'Indonesian',
    messages: () => import('./locales/id.json'),
  },
  { code: 'vi', name: 'Tiếng Việt', english: 'Vietnamese', messages: () => import('./locales/vi.json') },
  { code: 'tr', name: 'Türkçe', english: 'Turkish', messages: () => import('./locales/tr.json') },
  { code: 'ru', name: 'Русский', english: 'Russian', messages: () => import('./locales/ru.json') },
  { code: 'sw', name: 'Kiswahili', english: 'Swahili', messages: () => import('./locales/sw.json') },
] as const;

export type Language = (typeof LANGUAGES)[number]['code'];
