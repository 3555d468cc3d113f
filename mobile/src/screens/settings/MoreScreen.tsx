import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useLocale } from '#/i18n';
import { Card } from '#/kit/layout/Card';
import { Divider } from '#/kit/layout/Layout';
import { Disc, Row } from '#/kit/layout/Row';
import { Screen } from '#/kit/layout/Screen';
import { useInSample } from '#/stores/book';

const GROUPS = [
  [
    { route: 'Wallets', icon: 'wallet', label: 'wallet.title' },
    { route: 'Repeats', icon: 'repeat', label: 'repeat.title' },
    { route: 'Categories', icon: 'category', label: 'category.title' },
    { route: 'Budgets', icon: 'budget', label: 'budget.title' },
    { route: 'Reports', icon: 'report', label: 'reports.title' },
  ],
  [
    { route: 'Import', icon: 'import', label: 'import.title' },
    { route: 'Export', icon: 'export', label: 'export.title' },
    { route: 'RecentlyDeleted', icon: 'delete', label: 'deleted.title' },
  ],
  [
    { route: 'Settings', icon: 'settings', label: 'settings.title' },
    { route: 'Account', icon: 'account', label: 'account.title' },
  ],
] as const;

/** Her own records would be lost in the sample, which is never backed up. */
const OWN_BOOK_ONLY: string[] = ['Import', 'Account'];

export function MoreScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const inSample = useInSample();
  const groups = GROUPS.map((group) =>
    group.filter(({ route }) => !(inSample && OWN_BOOK_ONLY.includes(route))),
  );
  return (
    <Screen root title={t('tab.more')}>
      {groups.map((group) => (
        <Card rows key={group[0]?.route}>
          {group.map(({ route, icon, label }, index) => (
            <Fragment key={route}>
              {index > 0 && <Divider />}
              <Row
                leading={<Disc icon={icon} />}
                title={t(label)}
                end="next"
                onPress={() => navigation.navigate(route)}
              />
            </Fragment>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
