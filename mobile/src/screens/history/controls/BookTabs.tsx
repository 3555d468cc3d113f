import { StyleSheet, View } from 'react-native';
import { hasParties } from '#/db/shop/dues';
import { useShopWallets } from '#/hooks/shop/useShopWallets';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { inScope } from '#/lib/history/view';
import type { History } from '#/screens/history/useHistory';
import { SCOPE_WORDS } from '#/screens/history/words';
import { space } from '#/theme';
import { Tabs } from './Tabs';

export function BookTabs({ history: { view, change } }: { history: History }) {
  const { t } = useLocale();
  const book = view.scope === 'personal' ? 'personal' : 'business';
  return (
    <Tabs<typeof book>
      label={t('history.book')}
      options={[
        { value: 'personal', label: t('history.personal') },
        { value: 'business', label: t('history.business') },
      ]}
      value={book}
      onChange={(chosen) => chosen !== book && change(inScope(view, chosen))}
    />
  );
}

/** The parts of the business book. Absent while the shop has only customers. */
export function ShopTabs({ history: { view, change } }: { history: History }) {
  const { t } = useLocale();
  const has = {
    business: true,
    suppliers: useRead(hasParties, 'supplier'),
    cash: !!useShopWallets()?.length,
  };
  const parts = (['business', 'suppliers', 'cash'] as const).filter(
    (part) => has[part] || part === view.scope,
  );
  if (view.scope === 'personal' || parts.length < 2) return null;
  return (
    <View style={styles.parts}>
      <Tabs
        label={t('history.business')}
        options={parts.map((value) => ({ value, label: t(SCOPE_WORDS[value].name) }))}
        value={view.scope}
        onChange={(part) => change(inScope(view, part))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ parts: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
