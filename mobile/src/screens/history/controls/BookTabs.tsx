import { StyleSheet, View } from 'react-native';
import { hasParties } from '#/db/shop/dues';
import { useShopWallets } from '#/hooks/shop/useShopWallets';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import type { Scope } from '#/lib/history/filter';
import { SCOPE_WORDS } from '#/screens/history/words';
import { space } from '#/theme';
import { Tabs } from './Tabs';

export interface BookChoice {
  scope: Scope;
  onChange: (scope: Scope) => void;
}

export function BookTabs({ scope, onChange }: BookChoice) {
  const { t } = useLocale();
  const book = scope === 'personal' ? 'personal' : 'business';
  return (
    <Tabs<typeof book>
      label={t('history.book')}
      options={[
        { value: 'personal', label: t('history.personal') },
        { value: 'business', label: t('history.business') },
      ]}
      value={book}
      onChange={(chosen) => chosen !== book && onChange(chosen)}
    />
  );
}

/** The parts of the business book. Absent while the shop has only customers. */
export function ShopTabs({ scope, onChange, inset }: BookChoice & { inset?: boolean }) {
  const { t } = useLocale();
  const has = {
    business: true,
    suppliers: useRead(hasParties, 'supplier'),
    cash: !!useShopWallets()?.length,
  };
  const parts = (['business', 'suppliers', 'cash'] as const).filter((part) => has[part] || part === scope);
  if (scope === 'personal' || parts.length < 2) return null;
  return (
    <View style={inset && styles.parts}>
      <Tabs
        label={t('history.business')}
        options={parts.map((value) => ({ value, label: t(SCOPE_WORDS[value].name) }))}
        value={scope}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ parts: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
