import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import layout from './scripts/layoutRule.mjs';

const TESTS = ['**/*.test.{ts,tsx}'];

/** Top first. A layer imports from the layers below it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'kit',
  'services',
  'stores',
  'theme',
  'i18n',
  'api',
  'platform',
  'db',
  'lib',
];
/** The kit draws what it is given. */
const DATA_LAYERS = ['services', 'stores', 'db', 'api'];
/** Message keys and route parameters are types that every layer may name. */
const TYPES_FOR_ALL = ['i18n', 'navigation'];

const WHOLE_LIBRARIES = {
  regex: '^(lucide-react-native|date-fns|date-fns/locale|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'This bundles the whole library. Import the one icon, function or weight by its own path.',
};
const REACT_AND_EXPO = {
  regex: '^(@?react|@?expo)',
  message: 'Rules and queries run in plain Node too. Reach the device through platform/.',
};
const SQL = { regex: '^drizzle-orm', message: 'SQL belongs in db/.' };

const CLIMBING = {
  regex: '^\\.\\./(?!.*\\.(png|ttf)$)',
  message: 'Name another folder from the top, as #/db/book.',
};

function importRules(layer, place) {
  const closed = [...LAYERS.slice(0, place), ...(layer === 'kit' ? DATA_LAYERS : [])].map((name) => ({
    regex: `^#/${name}(/|$)`,
    allowTypeImports: TYPES_FOR_ALL.includes(name),
    message: `Imports run one way: ${layer}/ may not use ${name}/.`,
  }));
  const patterns = [
    WHOLE_LIBRARIES,
    CLIMBING,
    ...closed,
    ...(['db', 'lib'].includes(layer) ? [REACT_AND_EXPO] : []),
    ...(layer === 'db' ? [] : [SQL]),
  ];
  return {
    files: [`mobile/src/${layer}/**`],
    ignores: TESTS,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const NOT_IN_HERMES = 'Browsers have this, but Hermes, the engine on phones, does not.';
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Iterator' },
  ...['PluralRules', 'Locale', 'DisplayNames', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  // Missing on iOS.
  { property: 'formatToParts' },
].map((missing) => ({ ...missing, message: NOT_IN_HERMES }));

const HELPERS = '/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/';
const ITERATOR_HELPERS = [
  '[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]',
  '[object.callee.property.name="matchAll"]',
].map((iterator) => ({
  selector: `MemberExpression[property.name=${HELPERS}]${iterator}`,
  message: `${NOT_IN_HERMES} Spread the iterator into an array first.`,
}));

const OTHER_WAYS_TO_WRITE = ['insert', 'update', 'delete'].map((property) => ({
  object: 'db',
  property,
  message: 'A record is written through db/records.ts, which checks it, dates it and counts the change.',
}));

const OTHER_WAYS_TO_READ = ['get', 'all', 'values'].map((property) => ({
  object: 'db',
  property,
  message: "Rows are read by name: use drizzle's builder, or db/select.ts.",
}));

const WORD = '/[A-Za-z]{2}/';
const VISIBLE_PROP = 'JSXAttribute[name.name=/(^label|Label|^title|^placeholder|^hint|Hint|^aria-label)$/]';
const SHOWN = `:matches(JSXElement, JSXFragment, ${VISIBLE_PROP}) > JSXExpressionContainer`;
const UNTRANSLATED = [
  `JSXText[value=${WORD}]`,
  `${VISIBLE_PROP} > Literal[value=${WORD}]`,
  `${SHOWN} > Literal[value=${WORD}]`,
  `${SHOWN} > :matches(ConditionalExpression, LogicalExpression) > Literal[value=${WORD}]`,
  `${SHOWN} > TemplateLiteral > TemplateElement[value.raw=${WORD}]`,
].map((selector) => ({ selector, message: 'Text that people see or hear goes through t().' }));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'mobile/android', 'mobile/ios', 'test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', caughtErrorsIgnorePattern: '^_' },
      ],
    },
  },
  {
    // Metro and Jest load these with `require`.
    files: ['**/*.{js,cjs}', '**/*.test.tsx', 'mobile/testing/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['mobile/{src,testing}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{mobile,shared}/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_PROPERTIES],
      'no-restricted-syntax': ['error', ...ITERATOR_HELPERS, ...UNTRANSLATED],
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [WHOLE_LIBRARIES] }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf|json)$'] }],
    },
  },
  {
    files: ['mobile/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'mobile/src/db/select.ts'],
    rules: { 'no-restricted-properties': ['error', ...MISSING_PROPERTIES, ...OTHER_WAYS_TO_READ] },
  },
  {
    files: ['mobile/src/db/{home,money,shop,history,stock,projects,budgets,reports,files}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES,
        ...OTHER_WAYS_TO_READ,
        ...OTHER_WAYS_TO_WRITE,
      ],
    },
  },
  LAYERS.map(importRules),
  {
    files: ['{mobile/src,e2e,bench}/**/*.{ts,tsx}'],
    plugins: { layout },
    rules: { 'layout/folders': 'error' },
  },
);
