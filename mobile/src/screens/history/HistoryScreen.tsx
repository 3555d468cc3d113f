import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { SearchField } from '../../components/Field';
import { Stack } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../hooks/routes';
import { useLocale } from '../../i18n';
import { stepFrom } from '../../lib/history/periods';
import { isBrowsing } from '../../lib/history/view';
import { space } from '../../theme';
import { ActivityCalendar } from './ActivityCalendar';
import { FilterChips } from './FilterChips';
import { GroupList } from './GroupList';
import { PeriodBar } from './PeriodBar';
import { RecordList } from './RecordList';
import { SelectionBar } from './SelectionBar';
import { SummaryCard } from './SummaryCard';
import { Swipe } from './Swipe';
import { useHistory } from './useHistory';
import { useSelection } from './useSelection';
import { BOOK_WORDS } from './words';

const LONGEST_SEARCH = 200;

export function HistoryScreen({ route }: ScreenProps<'History'>) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const history = useHistory(route.params?.book ?? 'personal');
  const { view, change, pages } = history;
  const selection = useSelection(pages);
  const browsing = isBrowsing(view);
  const personal = view.book === 'personal';

  function add() {
    const preset = { date: browsing && view.unit === 'day' ? view.day : undefined };
    if (personal) navigation.navigate('TransactionForm', preset);
    else navigation.navigate('EntryForm', preset);
  }
  function select() {
    selection.start();
    change({ layout: 'rows' });
  }

  const actions = (
    <>
      <IconButton icon="select" label={t('history.select')} onPress={select} disabled={!pages.rows?.length} />
    </>
  );
  const header = (
    <>
      <PeriodBar history={history} />
      {browsing && view.unit === 'month' && view.layout === 'calendar' && (
        <ActivityCalendar history={history} />
      )}
      <SummaryCard listing={pages.filter} counted={!browsing} />
    </>
  );

  return (
    <Screen
      list
      title={t('history.title')}
      actions={actions}
      add={selection.active ? undefined : { label: t(BOOK_WORDS[view.book].add), onPress: add }}
      footer={selection.active && <SelectionBar history={history} selection={selection} />}
    >
      <Stack gap="none" style={styles.search}>
        <SearchField
          label={t('common.search')}
          value={view.search}
          onChange={(search) => change({ search })}
          maxLength={LONGEST_SEARCH}
        />
        <FilterChips history={history} />
      </Stack>
      <Swipe
        enabled={browsing && !selection.active}
        onStep={(step) => change({ day: stepFrom(view.day, view.unit, step) })}
      >
        {view.layout === 'groups' ? (
          <GroupList history={history} header={header} />
        ) : (
          <RecordList history={history} header={header} selection={selection} />
        )}
      </Swipe>
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg } });
