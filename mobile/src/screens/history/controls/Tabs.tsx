import { Radios, type Choice } from '#/kit/controls/Radios';
import { Text } from '#/kit/text/Text';
import { space, themedStyles } from '#/theme';

/** A choice as underlined words: quieter and narrower than segments, on a screen that has two of them. */
export function Tabs<Value>(choice: Choice<Value>) {
  const styles = useStyles();
  return (
    <Radios {...choice} style={styles.tabs} styleOf={(selected) => [styles.tab, selected && styles.selected]}>
      {({ label }, selected) => (
        <Text variant="label" tone={selected ? 'ink' : 'inkSoft'} align="center">
          {label}
        </Text>
      )}
    </Radios>
  );
}

const useStyles = themedStyles((colors) => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  tab: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderBottomWidth: 3,
    borderColor: colors.well,
  },
  selected: { borderColor: colors.actionFill },
}));
