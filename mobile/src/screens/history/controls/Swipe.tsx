import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useLocale } from '#/i18n';
import { size, space } from '#/theme';

interface Props {
  enabled: boolean;
  onStep: (step: -1 | 1) => void;
  children: ReactNode;
}

/** A sideways swipe turns the page: against the line of writing, it moves on. */
export function Swipe({ enabled, onStep, children }: Props) {
  const navigation = useNavigation();
  // From iOS 26 a swipe anywhere would go back. One from the screen's edge still does.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);
  const onward = useLocale().direction === 'rtl' ? 1 : -1;
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .enabled(enabled)
    .activeOffsetX([-space.xl, space.xl])
    .failOffsetY([-space.lg, space.lg])
    .onEnd(({ translationX }, finished) => {
      if (finished && Math.abs(translationX) > size.target) onStep(translationX * onward > 0 ? 1 : -1);
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.fill}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
