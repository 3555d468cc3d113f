// Written by `npm run cldr` from the Unicode CLDR, © Unicode, Inc., under the licence in this folder.
export const CONVENTIONS = {
  ar: () => import('./ar.json'),
  bn: () => import('./bn.json'),
  de: () => import('./de.json'),
  en: () => import('./en.json'),
  es: () => import('./es.json'),
  fr: () => import('./fr.json'),
  hi: () => import('./hi.json'),
  id: () => import('./id.json'),
  mr: () => import('./mr.json'),
  pt: () => import('./pt.json'),
  ru: () => import('./ru.json'),
  sw: () => import('./sw.json'),
  ta: () => import('./ta.json'),
  tr: () => import('./tr.json'),
  ur: () => import('./ur.json'),
  vi: () => import('./vi.json'),
};
