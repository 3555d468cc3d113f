import { useNavigation } from '@react-navigation/native';
import { listByDay } from '#/db/history/browse';
import type { ScreenProps } from '#/hooks/routes';
import { usePages } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Screen } from '#/kit/layout/Screen';
import { inBook, isBrowsing } from '#/lib/history/view';
import { FilterChips } from './controls/FilterChips';
import { SearchBar } from './controls/SearchBar';
import { SelectionBar } from './controls/SelectionBar';
import { Tabs } from './controls/Tabs';
import { Results } from './results/Results';
import { useHistory } from './useHistory';
import { useSelection } from './useSelection';
import { BOOK_WORDS } from './words';

const BOOKS = ['personal', 'business'] as const;

export function HistoryScreen({ route }: ScreenProps<'History'>) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const history = useHistory(route.params?.book ?? 'personal');
  const { view, change, asked } = history;
  const pages = usePages(listByDay, asked);
  const selection = useSelection(pages);

  function add() {
    const preset = { date: isBrowsing(view) && view.mode === 'day' ? view.day : undefined };
    if (view.book === 'personal') navigation.navigate('TransactionForm', preset);
    else navigation.navigate('EntryForm', preset);
  }

  const books = (
    <Tabs
      label={t('history.book')}
      options={BOOKS.map((book) => ({ value: book, label: t(BOOK_WORDS[book].name) }))}
      value={view.book}
      onChange={(book) => change(inBook(view, book))}
    />
  );

  return (
    <Screen
      list
      title={t('history.title')}
      actions={books}
      add={selection.active ? undefined : { label: t(BOOK_WORDS[view.book].add), onPress: add }}
      footer={selection.active && <SelectionBar history={history} pages={pages} selection={selection} />}
    >
      <SearchBar history={history} onSelect={selection.start} />
      <FilterChips history={history} />
      <Results history={history} pages={pages} selection={selection} />
    </Screen>
  );
}
