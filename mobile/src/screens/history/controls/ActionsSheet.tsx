import { useNavigation } from '@react-navigation/native';
import { useLocale } from '#/i18n';
import { Stack } from '#/kit/layout/Layout';
import { Disc, Row } from '#/kit/layout/Row';
import { Sheet } from '#/kit/overlays/Sheet';
import type { IconName } from '#/kit/text/Icon';
import { activePicks } from '#/lib/history/filter';
import { ALL_TIME } from '#/lib/time/days';
import type { Choices } from '#/screens/history/useChoices';
import type { History } from '#/screens/history/useHistory';
import { readingText } from '#/screens/history/words';

interface Props {
  history: History;
  choices: Choices;
  onSelect: () => void;
  onClose: () => void;
}

const REPORTS = {
  personal: 'transactions',
  cash: 'shopTransactions',
  business: 'entries',
  suppliers: 'supplierEntries',
} as const;

/** What can be done with the records that are listed. */
export function ActionsSheet({ history: { view, change, asked, terms }, choices, onSelect, onClose }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const { scope, filter } = asked;

  function report() {
    const searched = (filter.terms ?? []).map((reading, index) =>
      readingText(locale, reading, terms[index]?.typed),
    );
    const picked = activePicks(filter).filter((name) => name !== 'currency');
    // "All time" would mislabel a search for one month.
    const typed = filter.terms?.flatMap(({ dates }) => (dates && 'from' in dates ? dates : []))[0];
    navigation.navigate('ReportPreview', {
      type: REPORTS[scope],
      period: filter.period ?? typed ?? ALL_TIME,
      currency: filter.currency,
      filter,
      chips: [...searched, ...picked.flatMap((name) => choices[name].chosen)],
    });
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
        onClose();
        act();
      }}
    />
  );

  return (
    <Sheet title={t('history.actions')} onClose={onClose}>
      <Stack gap="none">
        {action('report', t('history.report'), report)}
        {action('export', t('history.export'), () => navigation.navigate('Export', asked))}
        {action('select', t('history.select'), select)}
        {action('trends', t('trends.title'), () => navigation.navigate('Trends', { scope }))}
      </Stack>
    </Sheet>
  );
}
