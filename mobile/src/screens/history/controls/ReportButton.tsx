import { useNavigation } from '@react-navigation/native';
import { useLocale } from '#/i18n';
import { IconButton } from '#/kit/controls/Button';
import { activePicks } from '#/lib/history/filter';
import { ALL_TIME } from '#/lib/time/days';
import type { Choices } from '#/screens/history/useChoices';
import type { History } from '#/screens/history/useHistory';
import { readingText } from '#/screens/history/words';

const REPORTS = {
  personal: 'transactions',
  cash: 'shopTransactions',
  business: 'entries',
  suppliers: 'supplierEntries',
} as const;

/** Opens a PDF of exactly the records that are listed. */
export function ReportButton({ history: { asked, terms }, choices }: { history: History; choices: Choices }) {
  const locale = useLocale();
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

  return <IconButton once icon="report" label={locale.t('history.report')} onPress={report} />;
}
