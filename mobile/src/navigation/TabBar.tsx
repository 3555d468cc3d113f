import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '#/i18n';
import { Touch } from '#/kit/controls/Touch';
import { Icon } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { radius, size, space, themedStyles } from '#/theme';

export const TABS = [
  { root: 'Home', icon: 'home', label: 'tab.home' },
  { root: 'Ledger', icon: 'ledger', label: 'tab.ledger' },
  { root: 'Stock', icon: 'stock', label: 'tab.stock' },
  { root: 'Projects', icon: 'projects', label: 'tab.projects' },
  { root: 'More', icon: 'more', label: 'tab.more' },
] as const;

/** Our own bar, because the library's has a fixed height that clips tall scripts and long labels. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { icon, label } = TABS[index] ?? TABS[0];
        const selected = state.index === index;
        const tone = selected ? 'actionFill' : 'tabInk';
        function open() {
          // The tab's stack hears this, and returns to its first screen when it is already in front.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!selected) navigation.navigate(route.name);
        }
        return (
          <Touch
            key={route.key}
            role="tab"
            aria-selected={selected}
            label={t(label)}
            onPress={open}
            style={styles.tab}
          >
            <View style={[styles.marker, selected && styles.selected]} />
            <Icon name={icon} tone={tone} size={size.tabIcon} />
            <Text variant="tab" tone={tone} align="center" style={styles.label}>
              {t(label)}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.tabBar,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.tabRule,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '17%',
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'flex-start',
    minHeight: size.tabBar,
  },
  marker: { width: size.disc, height: 3, marginBottom: space.sm, borderRadius: radius.round },
  selected: { backgroundColor: colors.actionFill },
  label: { maxWidth: '100%', paddingVertical: 2 },
}));
