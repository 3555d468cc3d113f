import { useNavigation } from '@react-navigation/native';
import { listByDay } from '#/db/history/browse';
import { hasParties } from '#/db/shop/dues';
import type { ScreenProps } from '#/hooks/routes';
import { usePages, useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Screen } from '#/kit/layout/Screen';
import { PARTY_OF } from '#/lib/history/filter';
import { inScope, isBrowsing } from '#/lib/history/view';
import { FindBar } from './controls/FindBar';
import { Folding } from './controls/Folding';
import { SelectionBar } from './controls/SelectionBar';
import { Tabs } from './controls/Tabs';
import { Results } from './results/Results';
import { useHistory, useWayBack } from './useHistory';
import { useSelection } from './useSelection';
import { SCOPE_WORDS } from './words';

const SCOPES = ['personal', 'business', 'suppliers'] as const;

export function HistoryScreen({ route }: ScreenProps<'History'>) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const history = useHistory(route.params?.scope ?? 'personal');
  const { view, change, asked } = history;
  const pages = usePages(listByDay, asked);
  const selection = useSelection(view.scope);
  useWayBack(history, selection.active && selection.end);

  function add() {
    const preset = { date: isBrowsing(view) && view.mode === 'day' ? view.day : undefined };
    if (view.scope === 'personal') navigation.navigate('TransactionForm', preset);
    else navigation.navigate('EntryForm', { ...preset, party: PARTY_OF[view.scope] });
  }

  const hasSuppliers = useRead(hasParties, 'supplier') || route.params?.scope === 'suppliers';
  const books = (
    <Tabs
      label={t('history.book')}
      options={SCOPES.filter((scope) => scope !== 'suppliers' || hasSuppliers).map((scope) => ({
        value: scope,
        label: t(SCOPE_WORDS[scope].name),
      }))}
      value={view.scope}
      onChange={(scope) => change(inScope(view, scope))}
    />
  );

  return (
    <Screen
      list
      title={t('history.title')}
      actions={books}
      add={selection.active ? undefined : { label: t(SCOPE_WORDS[view.scope].add), onPress: add }}
      footer={selection.active && <SelectionBar history={history} pages={pages} selection={selection} />}
    >
      <Folding
        bar={<FindBar history={history} onSelect={selection.start} />}
        listKey={String(view.mode === 'groups')}
      >
        {(fold) => <Results history={history} pages={pages} selection={selection} fold={fold} />}
      </Folding>
    </Screen>
  );
}
