import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLocale } from '#/i18n';
import { Touch, type TouchProps } from '#/kit/controls/Touch';
import { Icon, type IconName } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { tallestScript } from '#/lib/text/scripts';
import { textRoom } from '#/platform/host';
import { radius, size, space, tint, useColors, type ColorName } from '#/theme';
import { isTall } from '#/theme/type';
import { useCardStyles } from './Card';
import { Line } from './Layout';

interface Props extends Pick<TouchProps, 'role' | 'aria-checked' | 'onLongPress'> {
  title: ReactNode;
  caption?: ReactNode;
  /** What a screen reader says: all that the row shows. A row with only a title and caption in text needs none. */
  label?: string;
  leading?: ReactNode;
  /** An amount or a badge. It drops beneath the title when both do not fit. */
  trailing?: ReactNode;
  /** An icon at the very end. */
  end?: IconName;
  /** Stands alone as a card, as customers, products and projects do. */
  card?: boolean;
  onPress?: () => void;
}

/** The tall scripts bring their own air, so on a short screen their rows do without padding. */
function useTight(): boolean {
  const short = useWindowDimensions().height < size.tall;
  return isTall(tallestScript(useLocale().t('common.save'))) && short;
}

/** Words as short as these need no room kept for them, which would only push the amount to the next line. */
const FEW_LETTERS = 12;
const isShort = (words: ReactNode) => !words || (typeof words === 'string' && words.length <= FEW_LETTERS);

export function Row({ title, caption, label, leading, trailing, end, card, onPress, ...touch }: Props) {
  const cardStyles = useCardStyles();
  const style = [styles.row, useTight() && styles.tight, card && [cardStyles.card, styles.card]];
  const long = !isShort(title) || !isShort(caption);
  const content = (
    <>
      {leading}
      <Line grow wrap style={styles.middle}>
        <View style={[styles.words, long && (card ? styles.longInCard : styles.long)]}>
          <Text numberOfLines={4}>{title}</Text>
          {caption ? (
            <Text variant="caption" tone="inkSoft">
              {caption}
            </Text>
          ) : null}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </Line>
      {end && <Icon name={end} tone={end === 'check' ? 'actionInk' : 'inkSoft'} />}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touch
      once
      {...touch}
      label={label ?? [title, caption].filter(Boolean).join(', ')}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touch>
  );
}

interface DiscProps {
  icon: IconName;
  tone?: ColorName;
  /** Filled with its colour, as a chosen one is. */
  solid?: boolean;
}

/** The tinted circle that leads a row. */
export function Disc({ icon, tone = 'actionInk', solid }: DiscProps) {
  const color = useColors()[tone];
  return (
    <View style={[styles.disc, { backgroundColor: solid ? color : tint(color) }]}>
      <Icon name={icon} tone={solid ? 'onMoney' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingVertical: space.sm,
  },
  tight: { minHeight: size.target, paddingVertical: 0 },
  card: { paddingVertical: space.md },
  middle: { rowGap: 0, justifyContent: 'flex-end' },
  words: { flexGrow: 1, flexShrink: 1 },
  long: { flexBasis: textRoom(104) },
  longInCard: { flexBasis: textRoom(96) },
  trailing: { alignItems: 'flex-end', maxWidth: '100%' },
  disc: {
    minWidth: size.disc,
    minHeight: size.disc,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
