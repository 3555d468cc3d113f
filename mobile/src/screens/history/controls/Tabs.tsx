import { Radios, type Choice } from '#/kit/controls/Radios';
import type { Option } from '#/kit/overlays/PickerSheet';
import { Icon, type IconName } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { size, space, themedStyles } from '#/theme';

/** An icon takes the place of the word. */
export type Tab<Value> = Option<Value> & { icon?: IconName };

/** A choice as underlined words: quieter and narrower than segments, on a screen that has two of them. */
export function Tabs<Value>({ tight, ...choice }: Choice<Value, Tab<Value>> & { tight?: boolean }) {
  const styles = useStyles();
  return (
    <Radios
      {...choice}
      style={styles.tabs}
      styleOf={(selected) => [styles.tab, tight && styles.tight, selected && styles.selected]}
    >
      {({ label, icon }, selected) =>
        icon ? (
          <Icon name={icon} tone={selected ? 'ink' : 'inkSoft'} size={size.tabIcon} />
        ) : (
          <Text variant="label" tone={selected ? 'ink' : 'inkSoft'} align="center">
            {label}
          </Text>
        )
      }
    </Radios>
  );
}

const useStyles = themedStyles((colors) => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  tab: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  tight: { paddingHorizontal: space.xs },
  selected: { borderColor: colors.actionFill },
}));
