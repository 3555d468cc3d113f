import { StyleSheet } from 'react-native';
import { useLocale } from '#/i18n';
import { Line, Stack } from '#/kit/layout/Layout';
import { ProgressBar } from '#/kit/layout/Status';
import { Text } from '#/kit/text/Text';
import { jobStore } from '#/stores/job';
import { space } from '#/theme';

/** What the running job is doing; nothing when there is none. */
export function JobProgress() {
  const { t, percent } = useLocale();
  const work = jobStore((state) => state.work);
  if (!work) return null;
  return (
    <Stack gap="sm" style={styles.progress}>
      <Line spread wrap>
        <Text variant="label">{t(work.label)}</Text>
        {work.done > 0 && <Text variant="label">{percent(Math.floor(work.done * 100))}</Text>}
      </Line>
      <ProgressBar label={t(work.label)} share={work.done} tone="actionFill" />
    </Stack>
  );
}

const styles = StyleSheet.create({ progress: { padding: space.lg } });
