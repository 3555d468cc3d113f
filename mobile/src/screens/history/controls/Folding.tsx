import { useMemo, useState, type ReactNode } from 'react';
import { Animated, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { size, themedStyles } from '#/theme';

export interface Fold {
  /** The room that the list leaves at its top. */
  height: number;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

interface Props {
  bar: ReactNode;
  /** A new list starts at its top, without a scroll that would bring the bar back. */
  listKey: string;
  children: (fold: Fold) => ReactNode;
}

/** A bar above a list, which slides away as the list moves on, and back as soon as it is pulled down. */
export function Folding({ bar, listKey, children }: Props) {
  const styles = useStyles();
  const [height, setHeight] = useState<number>(size.target);
  const { fold, translateY } = useMemo(() => {
    const [offset, translateY] = [{ last: 0, hidden: 0, listKey }, new Animated.Value(0)];
    const onScroll: Fold['onScroll'] = ({ nativeEvent: { contentOffset } }) => {
      // iOS scrolls past the top.
      const y = Math.max(0, contentOffset.y);
      offset.hidden = Math.max(0, Math.min(height, y, offset.hidden + y - offset.last));
      offset.last = y;
      translateY.setValue(-offset.hidden);
    };
    return { fold: { height, onScroll }, translateY };
  }, [height, listKey]);

  return (
    <View style={styles.frame}>
      <Animated.View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[styles.bar, { transform: [{ translateY }] }]}
      >
        {bar}
      </Animated.View>
      {children(fold)}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden' },
  bar: { position: 'absolute', top: 0, start: 0, end: 0, zIndex: 3, backgroundColor: colors.canvas },
}));
