import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '#/i18n';
import { IconButton } from '#/kit/controls/Button';
import { SearchField } from '#/kit/forms/Field';
import { Line, Stack } from '#/kit/layout/Layout';
import { isTextLarge } from '#/kit/text/largeText';
import { activePicks } from '#/lib/history/filter';
import { isBrowsing } from '#/lib/history/view';
import { useChoices } from '#/screens/history/useChoices';
import type { History } from '#/screens/history/useHistory';
import { space } from '#/theme';
import { ActionsSheet } from './ActionsSheet';
import { FilterChips, type ChipName } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { ReportButton } from './ReportButton';

const LONGEST_SEARCH = 200;
/** The letters of its hint that the narrow field holds. */
const SHORT_HINT = 8;

interface Props {
  history: History;
  onSelect: () => void;
}

/** The search field and the chips share a line, until one of them is in use and needs the room. */
export const FindBar = memo(function FindBar({ history, onSelect }: Props) {
  const { t } = useLocale();
  const choices = useChoices(history);
  const [open, setOpen] = useState<ChipName | 'actions' | null>(null);
  const close = () => setOpen(null);
  const { view, change } = history;
  const shared = isBrowsing(view) && activePicks(view.picks).length === 0 && !isTextLarge();
  const chips = <FilterChips history={history} choices={choices} onOpen={setOpen} />;

  return (
    <View style={styles.bar}>
      <Line gap="none">
        <View
          style={
            shared ? [styles.narrow, t('common.search').length > SHORT_HINT && styles.roomier] : styles.wide
          }
        >
          <SearchField
            label={t('common.search')}
            value={view.search}
            onChange={(search) => change(search ? { search } : { search, readings: {} })}
            maxLength={LONGEST_SEARCH}
          />
        </View>
        {shared && <Stack grow>{chips}</Stack>}
        <ReportButton history={history} choices={choices} />
        <IconButton icon="more" label={t('history.actions')} onPress={() => setOpen('actions')} />
      </Line>
      {!shared && chips}
      {open === 'actions' ? (
        <ActionsSheet history={history} onSelect={onSelect} onClose={close} />
      ) : (
        open && <FilterSheet name={open} history={history} choices={choices} onClose={close} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { paddingStart: space.lg },
  narrow: { width: '34%', minWidth: 108, marginEnd: space.sm },
  roomier: { minWidth: 128 },
  wide: { flex: 1 },
});
