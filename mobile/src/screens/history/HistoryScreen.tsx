import { useNavigation } from '@react-navigation/native';
import { listByDay } from '#/db/history/browse';
import type { ScreenProps } from '#/hooks/routes';
import { useShopWallets } from '#/hooks/shop/useShopWallets';
import { usePages } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { IconButton } from '#/kit/controls/Button';
import { useRoomAtFoot } from '#/kit/layout/AddButton';
import { Screen } from '#/kit/layout/Screen';
import { PARTY_OF } from '#/lib/history/filter';
import { inScope, isBrowsing } from '#/lib/history/view';
import { BookTabs, ShopTabs, type BookChoice } from './controls/BookTabs';
import { FindBar } from './controls/FindBar';
import { Folding } from './controls/Folding';
import { SelectionBar } from './controls/SelectionBar';
import { Results } from './results/Results';
import { useHistory, useWayBack } from './useHistory';
import { useSelection } from './useSelection';
import { SCOPE_WORDS } from './words';

export function HistoryScreen({ route }: ScreenProps<'History'>) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const history = useHistory(route.params ?? {});
  const { view, asked } = history;
  const pages = usePages(listByDay, asked);
  const selection = useSelection(view.scope);
  const shopWallet = useShopWallets()?.find(({ archived }) => !archived);
  useWayBack(history, selection.active && selection.end);

  // Where "+" is in the title bar, one more button would take a row from the records.
  const roomInBar = useRoomAtFoot();
  const books: BookChoice = { scope: view.scope, onChange: (scope) => history.change(inScope(view, scope)) };

  function add() {
    const preset = { date: isBrowsing(view) && view.mode === 'day' ? view.day : undefined };
    const party = PARTY_OF[view.scope];
    if (party) navigation.navigate('EntryForm', { ...preset, party });
    else
      navigation.navigate('TransactionForm', {
        ...preset,
        walletId: view.scope === 'cash' ? shopWallet?.id : undefined,
      });
  }

  return (
    <Screen
      list
      title={t('history.title')}
      actions={
        <>
          <BookTabs {...books} />
          {roomInBar && (
            <IconButton
              once
              icon="trends"
              label={t('trends.title')}
              onPress={() => navigation.navigate('Trends', { scope: view.scope })}
            />
          )}
        </>
      }
      add={selection.active ? undefined : { label: t(SCOPE_WORDS[view.scope].add), onPress: add }}
      footer={selection.active && <SelectionBar history={history} pages={pages} selection={selection} />}
    >
      <ShopTabs inset {...books} />
      <Folding
        bar={<FindBar history={history} onSelect={selection.start} />}
        listKey={String(view.mode === 'groups')}
      >
        {(fold) => <Results history={history} pages={pages} selection={selection} fold={fold} />}
      </Folding>
    </Screen>
  );
}
