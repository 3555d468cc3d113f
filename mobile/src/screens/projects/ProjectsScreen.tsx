import { Screen } from '../../components/Screen';
import { useLocale } from '../../i18n';

export function ProjectsScreen() {
  return <Screen root title={useLocale().t('tab.projects')} />;
}
