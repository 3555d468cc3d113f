import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { attempt } from '#/hooks/actions';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { Line } from '#/kit/layout/Layout';
import { Text } from '#/kit/text/Text';
import { leaveSample } from '#/services/settings/sample/visit';
import { jobStore } from '#/stores/job';
import { size, space, themedStyles, tint } from '#/theme';

/** Says above every screen that this is the sample, with the way out. */
export function SampleFrame({ children }: { children: ReactNode }) {
  const { t } = useLocale();
  const { top } = useSafeAreaInsets();
  const styles = useStyles();
  // A job that was begun in the sample must not finish in her own book.
  const busy = jobStore((state) => state.busy);
  return (
    <View style={styles.fill}>
      <View role="banner" style={styles.ground}>
        <View style={[styles.band, { paddingTop: top }]}>
          <Line wrap gap="none" style={styles.line}>
            <View style={styles.words}>
              <Text variant="label">{t('sample.title')}</Text>
              <Text variant="caption">{t('sample.notKept')}</Text>
            </View>
            <Button
              look="secondary"
              label={t('sample.leave')}
              disabled={busy}
              onPress={() => void attempt(leaveSample)}
            />
          </Line>
        </View>
      </View>
      {/* The room that each screen leaves for the status bar goes under the band. */}
      <View style={[styles.fill, { marginTop: -top }]}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  ground: { zIndex: 1, backgroundColor: colors.canvas },
  band: { alignItems: 'center', backgroundColor: tint(colors.actionInk) },
  line: { width: '100%', maxWidth: size.page, paddingHorizontal: space.lg, paddingVertical: space.xs },
  words: { flexGrow: 1, flexShrink: 1 },
}));
