import { Screen } from '../../components/Screen';
import { useLocale } from '../../i18n';

export function LedgerScreen() {
  return <Screen root title={useLocale().t('tab.ledger')} />;
}
