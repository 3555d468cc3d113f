import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '#/i18n';
import { IconButton } from '#/kit/controls/Button';
import { SearchField } from '#/kit/forms/Field';
import { Line, Stack } from '#/kit/layout/Layout';
import { Disc, Row } from '#/kit/layout/Row';
import { Sheet } from '#/kit/overlays/Sheet';
import type { IconName } from '#/kit/text/Icon';
import { periodOf } from '#/lib/history/view';
import type { History } from '#/screens/history/useHistory';
import { space } from '#/theme';

const LONGEST_SEARCH = 200;

/** The search field, and what can be done with the records that are listed. */
export const SearchBar = memo(function SearchBar({
  history,
  onSelect,
}: {
  history: History;
  onSelect: () => void;
}) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const { view, change, asked } = history;

  function report() {
    const type = view.scope === 'personal' ? 'transactions' : 'ledger';
    navigation.navigate('ReportPreview', { type, period: periodOf(view), currency: view.picks.currency });
  }
  function select() {
    onSelect();
    if (view.mode !== 'day') change({ mode: 'month' });
  }
  const action = (icon: IconName, title: string, act: () => void) => (
    <Row
      title={title}
      leading={<Disc icon={icon} />}
      onPress={() => {
        setOpen(false);
        act();
      }}
    />
  );

  return (
    <Line gap="none" style={styles.bar}>
      <Stack grow>
        <SearchField
          label={t('common.search')}
          value={view.search}
          onChange={(search) => change({ search })}
          maxLength={LONGEST_SEARCH}
        />
      </Stack>
      {/* A report holds a whole period, which is not what a search shows. */}
      {!view.search && <IconButton icon="report" label={t('history.report')} onPress={report} />}
      <IconButton icon="more" label={t('history.actions')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('history.actions')} onClose={() => setOpen(false)}>
          <Stack gap="none">
            {action('select', t('history.select'), select)}
            {action('export', t('history.export'), () => navigation.navigate('Export', asked))}
          </Stack>
        </Sheet>
      )}
    </Line>
  );
});

const styles = StyleSheet.create({ bar: { paddingStart: space.lg, paddingEnd: space.xs } });
