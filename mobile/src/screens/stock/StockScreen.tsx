import { Screen } from '../../components/Screen';
import { useLocale } from '../../i18n';

export function StockScreen() {
  return <Screen root title={useLocale().t('tab.stock')} />;
}
